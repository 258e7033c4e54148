import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {nativeKeychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

test('resolves to null for an absent secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await nativeKeychain.getSecret('session')).toBeNull();
});

test('rejects when the keychain is unreadable', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

  await expect(nativeKeychain.getSecret('session')).rejects.toThrow('locked');
});

test('stores each key under its own service', async () => {
  await nativeKeychain.setSecret('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({service: 'app.tailspan.session'}),
  );
});

test('rejects when the library reports that it stored nothing', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(nativeKeychain.setSecret('session', 'token')).rejects.toThrow(
    'did not store',
  );
});
