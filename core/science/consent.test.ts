import {
  applyConsentChoice,
  DEFAULT_CONSENT,
  getLastChangeMs,
  isGrantedSince,
} from './consent';

const granted = applyConsentChoice(DEFAULT_CONSENT, {granted: true}, 1000);
const withdrawn = applyConsentChoice(granted, {granted: false}, 2000);
const grantedAgain = applyConsentChoice(withdrawn, {granted: true}, 3000);

test.each([
  ['by default', DEFAULT_CONSENT, 1500, false],
  ['before the grant', granted, 999, false],
  ['at the grant', granted, 1000, true],
  ['after a withdrawal', withdrawn, 1500, false],
  ['between a withdrawal and a new grant', grantedAgain, 2500, false],
  ['after a new grant', grantedAgain, 3500, true],
])('isGrantedSince %s', (_name, consent, epochMs, expected) => {
  expect(isGrantedSince(consent, epochMs)).toBe(expected);
});

test('a change is ordered after the previous one even if the clock is behind', () => {
  const consent = applyConsentChoice(granted, {granted: false}, 500);

  expect(getLastChangeMs(consent)).toBeGreaterThan(getLastChangeMs(granted));
});
