import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useIntl} from 'react-intl';
import {useConfirm} from '../dialogs/ConfirmProvider';
import {messages} from '../messages';

/**
 * Asks for confirmation before the screen is removed while hasUnsavedChanges is true.
 * Call the returned function before navigating away after a successful save.
 */
export const useDiscardGuard = (hasUnsavedChanges: boolean): (() => void) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: intl.formatMessage(messages.discardTitle),
      message: intl.formatMessage(messages.discardMessage),
      confirmLabel: intl.formatMessage(messages.discard),
      cancelLabel: intl.formatMessage(messages.keepEditing),
      destructive: true,
    });

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
};
