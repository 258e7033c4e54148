import {getEntryFlags, isCaptureInFuture} from './flags';

const ordinaryEvidence = {
  speciesCode: 'walleye',
  suggestedSpeciesCodes: ['sauger', 'walleye', 'yellow-perch'],
  lengthMm: 500,
  recordLengthMm: 1070,
  hasLookAlike: false,
  clockOffsetMs: 0,
};

test.each([
  [{}, []],
  [{speciesCode: null, recordLengthMm: null}, []],
  [{lengthMm: 1070}, []],
  [{clockOffsetMs: 300_000}, []],
  [{speciesCode: 'bluegill'}, ['species_not_suggested']],
  [{lengthMm: 1070.1}, ['over_record']],
  [{hasLookAlike: true}, ['look_alike']],
  [{clockOffsetMs: 300_001}, ['clock_offset']],
  [{clockOffsetMs: -300_001}, ['clock_offset']],
  [{lengthMm: 2000, hasLookAlike: true}, ['over_record', 'look_alike']],
])('evidence %j raises %j', (evidence, expected) => {
  expect(getEntryFlags({...ordinaryEvidence, ...evidence})).toEqual(expected);
});

test.each([
  [300_000, false],
  [300_001, true],
])(
  'a capture %d ms after its upload is in the future: %s',
  (delayMs, expected) => {
    expect(isCaptureInFuture(1000 + delayMs, 1000)).toBe(expected);
  },
);
