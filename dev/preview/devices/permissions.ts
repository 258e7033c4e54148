import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../app/device/permissions';
import {getPreviewSettings, updatePreviewSettings} from '../previewSettings';
import {showSystemDialog} from './systemDialog';

const getStatus = (name: PermissionName): PermissionStatus => {
  const {requestedPermissions, refusedPermissions} = getPreviewSettings();
  if (!requestedPermissions.includes(name)) {
    return 'denied';
  }
  return refusedPermissions.includes(name) ? 'blocked' : 'granted';
};

export const browserPermissions: Permissions = {
  checkPermission: async name => getStatus(name),
  requestPermission: async name => {
    const {requestedPermissions} = getPreviewSettings();
    updatePreviewSettings({
      requestedPermissions: [...new Set([...requestedPermissions, name])],
    });
    return getStatus(name);
  },
  openSettings: async () =>
    showSystemDialog({
      title: 'System settings',
      text: 'A phone opens its settings page for Tailspan here.',
      action: {
        label: 'Allow all permissions',
        onPress: () => updatePreviewSettings({refusedPermissions: []}),
      },
    }),
};
