import {Platform} from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {nativePermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('requests fine and coarse location together', async () => {
    await nativePermissions.requestPermission('location');

    expect(requestMultiple).toHaveBeenCalledWith([
      FINE_LOCATION,
      COARSE_LOCATION,
    ]);
  });

  test('counts approximate location as granted', async () => {
    jest.mocked(checkMultiple).mockResolvedValueOnce({
      [FINE_LOCATION]: 'denied',
      [COARSE_LOCATION]: 'granted',
    } as any);

    expect(await nativePermissions.checkPermission('location')).toBe('granted');
  });

  test('reports the answer to the notification prompt', async () => {
    jest
      .mocked(requestNotifications)
      .mockResolvedValueOnce({status: 'blocked', settings: {}});

    expect(await nativePermissions.requestPermission('notifications')).toBe(
      'blocked',
    );
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('reports the status %s as %s', async (nativeStatus, expectedStatus) => {
    jest
      .mocked(checkMultiple)
      .mockResolvedValueOnce({'ios.permission.CAMERA': nativeStatus} as any);

    expect(await nativePermissions.checkPermission('camera')).toBe(
      expectedStatus,
    );
  });

  test('shows no notification prompt', async () => {
    await nativePermissions.requestPermission('notifications');

    expect(requestNotifications).not.toHaveBeenCalled();
  });
});
