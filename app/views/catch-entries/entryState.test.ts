import {
  createContestRequest,
  getInstantFromNow,
} from '../../../dev/contests/testContest';
import {getEntryState, isContestRelevant} from './entryState';

const serverEntry = {speciesCode: 'walleye', score: 500, rejectionReason: null};

const getStatus = ({candidate, entry}: any) =>
  getEntryState(
    createContestRequest() as any,
    {
      status: 'measured',
      capturedAt: getInstantFromNow(-1),
      speciesCode: 'walleye',
      ...candidate,
    },
    entry,
    Date.now(),
  ).status;

test.each([
  ['an unmeasured catch', 'eligible', {candidate: {status: 'pending'}}],
  [
    'an unmeasured catch from before the start',
    'ineligible',
    {candidate: {status: 'pending', capturedAt: getInstantFromNow(-100)}},
  ],
  ['an accepted entry', 'entered', {entry: {serverEntry}}],
  [
    'an entry with an unsent species edit',
    'eligible',
    {entry: {serverEntry}, candidate: {speciesCode: 'zander'}},
  ],
  [
    'an unsent withdrawal',
    'withdrawing',
    {entry: {serverEntry, pendingAction: 'withdraw'}},
  ],
  [
    'a submission withdrawn before it was sent',
    'eligible',
    {entry: {pendingAction: 'withdraw'}},
  ],
  [
    'a rejected entry after a species edit',
    'rejected',
    {
      entry: {serverEntry: {...serverEntry, rejectionReason: 'Blurred'}},
      candidate: {speciesCode: 'zander'},
    },
  ],
  [
    'a refused submission',
    'refused',
    {entry: {refusal: {code: 'duplicate_picture'}}},
  ],
])('%s is %s', (_description, expected, input) => {
  expect(getStatus(input)).toBe(expected);
});

test.each([
  ['during', -250, true],
  ['after', -1, false],
])(
  'a contest that closed over a week ago, for a capture %s it (%d h), is relevant: %s',
  (_description, hourCount, expected) => {
    const contest = createContestRequest({
      startAt: getInstantFromNow(-300),
      endAt: getInstantFromNow(-200),
    });

    expect(
      isContestRelevant(
        contest as any,
        getInstantFromNow(hourCount),
        Date.now(),
      ),
    ).toBe(expected);
  },
);
