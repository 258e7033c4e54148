import {
  deriveSecret,
  deriveSecretHash,
  formatRecoveryCode,
  generateWithdrawalToken,
  parseRecoveryCode,
} from './withdrawalToken';

const TOKEN = '0123456789ABCDEFGHJKMBNG';
const CODE = '0123-4567-89AB-CDEF-GHJK-MBNG';

test('a recovery code is the token in groups of four', () => {
  expect(formatRecoveryCode(TOKEN)).toBe(CODE);
});

test('generated tokens are distinct', () => {
  const tokens = Array.from({length: 100}, generateWithdrawalToken);

  expect(new Set(tokens).size).toBe(100);
});

test('a generated token is parsed back from its code', () => {
  const token = generateWithdrawalToken();

  expect(parseRecoveryCode(formatRecoveryCode(token))).toBe(token);
});

test.each([
  ['in lower case', CODE.toLowerCase()],
  ['with spaces', ` ${CODE.replaceAll('-', ' ')}\n`],
  ['with O for 0 and l for 1', CODE.replace('01', 'Ol')],
  ['after a label', `Tailspan recovery code: ${CODE}`],
])('a code is accepted %s', (_name, text) => {
  expect(parseRecoveryCode(text)).toBe(TOKEN);
});

test.each([
  ['empty', ''],
  ['with a wrong character', CODE.replace('A', 'B')],
  ['with two characters swapped', CODE.replace('45', '54')],
  ['with a character missing', CODE.slice(0, -1)],
  ['with an extra character', `${CODE}0`],
])('a code is refused %s', (_name, text) => {
  expect(parseRecoveryCode(text)).toBeNull();
});

// The expected values come from Python's hmac and hashlib. A change here would invalidate saved codes.
test('the derivation of secrets and hashes is stable', () => {
  expect(deriveSecret(TOKEN, 7)).toBe(
    'd7ad11433e302b2fe9fdf5ced92fc3c7aae59f739fde298ad6c462cbcf14efad',
  );
  expect(deriveSecretHash(TOKEN, 7)).toBe(
    '49256754c63fc38bac55c3a3d71741813e1c65ff64f78ea8bf0f6cf75da3ef19',
  );
});
