import {type EditableContest, getEditRefusal} from './editRules';

const DURING_CONTEST_MS = Date.parse('2027-05-01T12:00:00Z');
const AFTER_CONTEST_MS = Date.parse('2027-05-01T19:00:00Z');

const contest: EditableContest = {
  name: 'Spring Open',
  visibility: 'private',
  startAt: '2027-05-01T06:00:00Z',
  endAt: '2027-05-01T18:00:00Z',
  speciesCodes: ['bluegill', 'walleye'],
  scoring: 'length',
  maxCounted: 3,
  lateUploadHours: 2,
  areRulesLocked: true,
  memberCount: 2,
};

const getRefusal = (edit, current = {}, nowMs = DURING_CONTEST_MS) =>
  getEditRefusal({...contest, ...current}, {...contest, ...edit}, nowMs);

test.each([
  [{name: 'Renamed'}, null],
  [{speciesCodes: ['walleye', 'bluegill']}, null],
  [{startAt: '2027-05-01T08:00:00+02:00'}, null],
  [{endAt: '2027-05-02T18:00:00Z'}, null],
  [{lateUploadHours: 12}, null],
  [{scoring: 'percentRecord'}, 'rules_locked'],
  [{maxCounted: 1}, 'rules_locked'],
  [{speciesCodes: []}, 'rules_locked'],
  [{startAt: '2027-04-01T06:00:00Z'}, 'rules_locked'],
  [{endAt: '2027-05-01T13:00:00Z'}, 'deadline_locked'],
  [{lateUploadHours: 0}, 'deadline_locked'],
  [{visibility: 'public'}, 'visibility_locked'],
])('after the first entry, the edit %j gives %s', (edit, expected) => {
  expect(getRefusal(edit)).toBe(expected);
});

test('rules and dates can change before the first entry', () => {
  const edit = {maxCounted: 1, endAt: '2027-05-01T13:00:00Z'};
  expect(getRefusal(edit, {areRulesLocked: false})).toBeNull();
});

test('a private contest can become public before anyone joins', () => {
  expect(getRefusal({visibility: 'public'}, {memberCount: 1})).toBeNull();
});

test('an ended contest with entries cannot be reopened', () => {
  const edit = {endAt: '2027-05-02T18:00:00Z'};
  expect(getRefusal(edit, {}, AFTER_CONTEST_MS)).toBe('deadline_locked');
});

test('an ended contest can be renamed', () => {
  expect(getRefusal({name: 'Renamed'}, {}, AFTER_CONTEST_MS)).toBeNull();
});
