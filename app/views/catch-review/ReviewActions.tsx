import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useToast} from '../../components/dialogs/ToastProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {saveCatch} from '../../sync/catches/editCatch';
import type {CatchProps} from './CatchLoader';
import {messages} from './messages';
import {useDeleteCatch} from './useDeleteCatch';

interface ReviewActionsProps extends CatchProps {
  onSaved?: () => void;
}

export const ReviewActions = ({fish, onSaved}: ReviewActionsProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const context = useAccountContext();
  const navigation = useAppNavigation();
  const deleteCatch = useDeleteCatch(fish.id, navigation.goBack);
  const hasFailed = fish.status === 'failed';

  const [confirmCatch, isSaving] = useAsyncAction(async () => {
    await saveCatch(context, fish.id);
    showToast(intl.formatMessage(messages.saved));
    onSaved?.();
  });

  return (
    <ButtonRow>
      <Button
        variant="danger"
        label={intl.formatMessage(commonMessages.delete)}
        onPress={deleteCatch}
      />
      <Button
        variant={hasFailed ? 'primary' : 'secondary'}
        label={intl.formatMessage(messages.retake)}
        onPress={() =>
          navigation.replace('Capture', {replacedCatchId: fish.id})
        }
      />
      {!hasFailed && (
        <Button
          label={intl.formatMessage(commonMessages.save)}
          disabled={fish.needsSpecies}
          loading={isSaving}
          onPress={confirmCatch}
        />
      )}
    </ButtonRow>
  );
};
