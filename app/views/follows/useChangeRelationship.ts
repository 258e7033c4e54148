import type {AnglerProfile} from '@tailspan/core/posts/post';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {postsApi, type RelationshipAction} from '../../api/postsApi';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useToast} from '../../components/dialogs/ToastProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {postErrorMessages} from '../posts/errorMessages';
import {messages} from './messages';

type ByAction<Value> = Partial<Record<RelationshipAction, Value>>;

/** These actions end a follow, which takes both anglers to restore. */
const CONFIRMATIONS: ByAction<{
  title: MessageDescriptor;
  message: MessageDescriptor;
}> = {
  unfollow: {title: messages.unfollowTitle, message: messages.unfollowMessage},
  removeFollower: {
    title: messages.removeFollowerTitle,
    message: messages.removeFollowerMessage,
  },
  block: {title: messages.blockTitle, message: messages.blockMessage},
};

const SUCCESS_MESSAGES: ByAction<MessageDescriptor> = {
  follow: messages.followDone,
  accept: messages.acceptDone,
  block: messages.blockDone,
};

export const useChangeRelationship = (
  {anglerId, displayName}: AnglerProfile,
  onChanged?: () => void,
) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const showToast = useToast();
  const [requestChange] = postsApi.useChangeRelationshipMutation();
  const formatText = (message: MessageDescriptor) =>
    intl.formatMessage(message, {name: displayName});

  const confirmAction = async (action: RelationshipAction) => {
    const confirmation = CONFIRMATIONS[action];
    if (!confirmation) {
      return true;
    }
    return confirm({
      title: formatText(confirmation.title),
      message: formatText(confirmation.message),
      confirmLabel: formatText(messages[action]),
      destructive: true,
    });
  };

  return useAsyncAction(async (action: RelationshipAction) => {
    if (!(await confirmAction(action))) {
      return;
    }
    await requestChange({anglerId, action}).unwrap();
    const successMessage = SUCCESS_MESSAGES[action];
    if (successMessage) {
      showToast(formatText(successMessage));
    }
    onChanged?.();
  }, postErrorMessages);
};
