import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {RemovableRow} from '../../components/rows/RemovableRow';
import type {RowLabelProps} from '../../components/rows/RowLabel';
import {useColors} from '../../helpers/theme';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {emailErrorMessages, messages} from './messages';

interface MethodRowProps extends RowLabelProps {
  /** Called after the angler has confirmed. */
  onRemove: () => Promise<unknown>;
}

export const MethodRow = ({onRemove, ...labelProps}: MethodRowProps) => {
  const intl = useIntl();
  const colors = useColors();
  const confirm = useConfirm();
  const [removeMethod, isRemoving] = useAsyncAction(
    onRemove,
    emailErrorMessages,
  );

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.removeTitle),
      message: intl.formatMessage(messages.removeMessage, {
        method: labelProps.label,
      }),
      confirmLabel: intl.formatMessage(commonMessages.remove),
      destructive: true,
    });
    if (isConfirmed) {
      await removeMethod();
    }
  };

  return (
    <RemovableRow
      {...labelProps}
      accessory={
        isRemoving && <ActivityIndicator color={colors.secondaryText} />
      }
      onRemove={confirmRemoval}
    />
  );
};
