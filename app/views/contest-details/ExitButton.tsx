import type {ContestRole} from '@tailspan/core/contests/contest';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {deleteContest, leaveContest} from '../../sync/contests/contestActions';
import {contestErrorMessages} from '../contests/errorMessages';
import {messages} from './messages';

const EXITS = {
  organizer: {
    label: messages.delete,
    message: messages.deleteMessage,
    confirmLabel: commonMessages.delete,
    sendRequest: deleteContest,
  },
  member: {
    label: messages.leave,
    message: messages.leaveMessage,
    confirmLabel: messages.leaveConfirm,
    sendRequest: leaveContest,
  },
};

interface ExitButtonProps {
  contestId: string;
  contestRole: ContestRole;
}

/** Deletes the contest for its organizer, and leaves it for any other member. */
export const ExitButton = ({contestId, contestRole}: ExitButtonProps) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const context = useAccountContext();
  const navigation = useAppNavigation();
  const {label, message, confirmLabel, sendRequest} = EXITS[contestRole];

  const [exitContest, isExiting] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(label),
      message: intl.formatMessage(message),
      confirmLabel: intl.formatMessage(confirmLabel),
      destructive: true,
    });
    if (isConfirmed) {
      await sendRequest(context, contestId);
      navigation.popTo('Tabs', {screen: 'Contests'});
    }
  }, contestErrorMessages);

  return (
    <Button
      variant="danger"
      label={intl.formatMessage(label)}
      disabled={isExiting}
      onPress={exitContest}
    />
  );
};
