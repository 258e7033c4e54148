import fc from 'fast-check';
import {parseInput} from '../api/parseInput';
import {createInviteCode} from './inviteCode';
import {contestSettingsSchema, joinRequestSchema} from './schemas';

const settings = {
  name: 'Spring Open',
  visibility: 'private',
  startAt: '2027-05-01T06:00:00Z',
  endAt: '2027-05-01T18:00:00Z',
  scoring: 'length',
  maxCounted: 3,
};

test('a contest defaults to all species and no late uploads', () => {
  expect(parseInput(contestSettingsSchema, settings)).toMatchObject({
    speciesCodes: [],
    lateUploadHours: 0,
  });
});

test('white space in a contest name is collapsed', () => {
  const input = {...settings, name: ' Spring \n Open '};
  expect(parseInput(contestSettingsSchema, input).name).toBe('Spring Open');
});

test.each([
  [{name: '  '}, 'name: required'],
  [{name: 'x'.repeat(61)}, 'name: too_long'],
  [{endAt: settings.startAt}, 'endAt: end_before_start'],
  [{startAt: 'tomorrow'}, 'startAt: invalid_time'],
  [{maxCounted: 0}, 'maxCounted: out_of_range'],
  [{maxCounted: 11}, 'maxCounted: out_of_range'],
  [{maxCounted: 1.5}, 'maxCounted: out_of_range'],
  [{lateUploadHours: 13}, 'lateUploadHours: out_of_range'],
  [{scoring: 'weight'}, 'scoring: invalid_choice'],
])('the setting %j fails with "%s"', (overrides, expected) => {
  expect(() =>
    parseInput(contestSettingsSchema, {...settings, ...overrides}),
  ).toThrow(expected);
});

test('every generated invite code is accepted in lower case with spaces', () => {
  fc.assert(
    fc.property(fc.gen(), generate => {
      const code = createInviteCode(upperBound =>
        generate(fc.nat, upperBound - 1),
      );
      const inviteCode =
        ` ${code.slice(0, 3)} ${code.slice(3)}\n`.toLowerCase();
      expect(parseInput(joinRequestSchema, {inviteCode}).inviteCode).toBe(code);
    }),
  );
});

test.each(['ACDEF', 'ACDEFGH', 'ACDEF0', 'ACDEFI'])(
  'the invite code %s is malformed',
  inviteCode => {
    expect(() => parseInput(joinRequestSchema, {inviteCode})).toThrow(
      'invalid_invite_code',
    );
  },
);
