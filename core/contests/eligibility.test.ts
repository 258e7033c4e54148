import {getIneligibilityReason} from './eligibility';

const HOUR_MS = 3_600_000;
const START_MS = Date.parse('2027-05-01T06:00:00Z');
const END_MS = Date.parse('2027-05-01T18:00:00Z');

const toInstant = (timeMs: number) => new Date(timeMs).toISOString();

const getReason = ({contest = {}, candidate = {}, nowMs = END_MS}) =>
  getIneligibilityReason(
    {
      name: 'Spring Open',
      visibility: 'private',
      startAt: toInstant(START_MS),
      endAt: toInstant(END_MS),
      speciesCodes: [],
      scoring: 'percentRecord',
      maxCounted: 3,
      lateUploadHours: 0,
      ...contest,
    },
    {
      status: 'measured',
      capturedAt: toInstant(START_MS + HOUR_MS),
      speciesCode: 'walleye',
      speciesEditedByUser: false,
      recordLengthMm: 1070,
      ...candidate,
    },
    nowMs,
  );

const unknownSpecies = {
  speciesCode: null,
  speciesEditedByUser: true,
  recordLengthMm: null,
};

test.each([
  ['a capture at startAt', {candidate: {capturedAt: toInstant(START_MS)}}],
  ['a capture at endAt', {candidate: {capturedAt: toInstant(END_MS)}}],
  [
    'a capture written with a UTC offset',
    {candidate: {capturedAt: '2027-05-02T03:00:00+10:00'}},
  ],
  [
    'a late upload inside the window',
    {contest: {lateUploadHours: 2}, nowMs: END_MS + 2 * HOUR_MS},
  ],
  ['a listed species', {contest: {speciesCodes: ['bluegill', 'walleye']}}],
  [
    '"Unknown" in length mode',
    {contest: {scoring: 'length'}, candidate: unknownSpecies},
  ],
])('accepts %s', (_description, input) => {
  expect(getReason(input)).toBeNull();
});

test.each([
  ['an entry after endAt', 'contest_closed', {nowMs: END_MS + 1}],
  [
    'an entry after the late-upload window',
    'contest_closed',
    {contest: {lateUploadHours: 2}, nowMs: END_MS + 2 * HOUR_MS + 1},
  ],
  ['an entry before startAt', 'contest_not_started', {nowMs: START_MS - 1}],
  [
    'a capture before startAt',
    'capture_outside_contest',
    {candidate: {capturedAt: toInstant(START_MS - 1)}},
  ],
  [
    'a capture during the late-upload window',
    'capture_outside_contest',
    {
      contest: {lateUploadHours: 2},
      candidate: {capturedAt: toInstant(END_MS + 1)},
      nowMs: END_MS + HOUR_MS,
    },
  ],
  ['a pending catch', 'catch_not_measured', {candidate: {status: 'pending'}}],
  ['a failed catch', 'catch_not_measured', {candidate: {status: 'failed'}}],
  [
    'a catch that needs a species',
    'species_required',
    {candidate: {speciesCode: null}},
  ],
  [
    'an unlisted species',
    'species_not_allowed',
    {contest: {speciesCodes: ['bluegill']}},
  ],
  [
    'a species without a record',
    'species_without_record',
    {candidate: {recordLengthMm: null}},
  ],
  [
    '"Unknown" in percent mode',
    'species_without_record',
    {candidate: unknownSpecies},
  ],
])('refuses %s as %s', (_description, expected, input) => {
  expect(getReason(input)).toBe(expected);
});
