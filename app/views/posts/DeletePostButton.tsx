import {useIntl} from 'react-intl';
import {postsApi} from '../../api/postsApi';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {IconButton} from '../../components/IconButton';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

interface DeletePostButtonProps {
  postId: string;
}

export const DeletePostButton = ({postId}: DeletePostButtonProps) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const [requestDeletion] = postsApi.useDeletePostMutation();

  const [deletePost, isDeleting] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.deleteTitle),
      message: intl.formatMessage(messages.deleteMessage),
      confirmLabel: intl.formatMessage(commonMessages.delete),
      destructive: true,
    });
    if (isConfirmed) {
      await requestDeletion(postId).unwrap();
    }
  });

  return (
    <IconButton
      icon="delete"
      color="secondaryText"
      label={intl.formatMessage(messages.deletePost)}
      disabled={isDeleting}
      onPress={deletePost}
    />
  );
};
