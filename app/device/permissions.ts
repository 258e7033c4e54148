/** Request `location` before `backgroundLocation`: both platforms require that order. */
export type PermissionName =
  'camera' | 'location' | 'backgroundLocation' | 'notifications';

/**
 * `denied` can still be requested, and includes a permission never requested.
 * `blocked` can be changed only in the system settings. Android reports
 * `blocked` from a request but never from a check.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the permission is already granted or blocked. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
