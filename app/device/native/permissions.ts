import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

const {ANDROID, IOS} = PERMISSIONS;

const getNativePermissions = (
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] => {
  const isAndroid = Platform.OS === 'android';
  switch (name) {
    case 'camera':
      return [isAndroid ? ANDROID.CAMERA : IOS.CAMERA];
    case 'location':
      // Android 12 ignores a request for fine location alone.
      return isAndroid
        ? [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
        : [IOS.LOCATION_WHEN_IN_USE];
    case 'backgroundLocation':
      return [
        isAndroid ? ANDROID.ACCESS_BACKGROUND_LOCATION : IOS.LOCATION_ALWAYS,
      ];
  }
};

const combineStatuses = (statuses: NativeStatus[]): PermissionStatus => {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
};

const queryPermission = async (
  name: PermissionName,
  queryMultiple: typeof checkMultiple,
  queryNotifications: typeof checkNotifications,
): Promise<PermissionStatus> => {
  if (name !== 'notifications') {
    const statuses = await queryMultiple(getNativePermissions(name));
    return combineStatuses(Object.values(statuses));
  }
  // Only Android's foreground service posts a notification.
  return Platform.OS === 'android'
    ? combineStatuses([(await queryNotifications()).status])
    : 'granted';
};

export const nativePermissions: Permissions = {
  checkPermission: name =>
    queryPermission(name, checkMultiple, checkNotifications),
  requestPermission: name =>
    queryPermission(name, requestMultiple, requestNotifications),
  openSettings: () => openSettings('application'),
};
