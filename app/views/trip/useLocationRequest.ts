import {useIntl} from 'react-intl';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import type {PermissionStatus} from '../../device/permissions';
import {useDevice} from '../../device/useDevice';
import {messages} from './messages';

const BACKGROUND_REQUESTED_KEY = 'backgroundLocationRequested';

export const useLocationRequest = () => {
  const intl = useIntl();
  const confirm = useConfirm();
  const {permissions, keyValueStorage} = useDevice();

  const requestBackgroundLocation = async (): Promise<PermissionStatus> => {
    const status = await permissions.checkPermission('backgroundLocation');
    if (status !== 'denied') {
      return status;
    }
    // Google Play requires this disclosure before the system's prompt.
    const isAccepted = await confirm({
      title: intl.formatMessage(messages.backgroundTitle),
      message: intl.formatMessage(messages.backgroundMessage),
      confirmLabel: intl.formatMessage(messages.backgroundConfirm),
      cancelLabel: intl.formatMessage(messages.backgroundCancel),
    });
    await keyValueStorage.setItem(BACKGROUND_REQUESTED_KEY, 'true');
    return isAccepted
      ? permissions.requestPermission('backgroundLocation')
      : status;
  };

  /** Resolves to the status of the last permission that it reached. */
  const requestPermissions = async (
    includesBackground: boolean,
  ): Promise<PermissionStatus> => {
    const status = await permissions.requestPermission('location');
    if (status !== 'granted' || !includesBackground) {
      return status;
    }
    const backgroundStatus = await requestBackgroundLocation();
    if (backgroundStatus === 'granted') {
      await permissions.requestPermission('notifications');
    }
    return backgroundStatus;
  };

  return {
    /** Asks for background location before the first trip only. */
    requestForNewTrip: async () => {
      await requestPermissions(
        !(await keyValueStorage.getItem(BACKGROUND_REQUESTED_KEY)),
      );
    },
    /** Opens the system settings when the system no longer prompts. */
    requestAgain: async () => {
      if ((await requestPermissions(true)) === 'blocked') {
        await permissions.openSettings();
      }
    },
  };
};
