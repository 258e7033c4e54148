import {GPX_MIME_TYPE} from '@tailspan/core/trips/gpx';
import type {Trip} from '@tailspan/core/trips/trip';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useDevice} from '../../device/useDevice';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {deleteTrip} from '../../sync/trips/deleteTrip';
import {writeGpxFile} from '../../sync/trips/writeGpxFile';
import {errorMessages, messages} from './messages';

interface TripActionsProps {
  trip: Trip;
}

export const TripActions = ({trip}: TripActionsProps) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const context = useAccountContext();
  const {share} = useDevice();

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.deleteTitle),
      message: intl.formatMessage(messages.deleteMessage),
      confirmLabel: intl.formatMessage(messages.deleteConfirm),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteTrip(context, trip.id);
      navigation.goBack();
    }
  });

  const [exportGpx, isExporting] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.exportTitle),
      message: intl.formatMessage(messages.exportMessage),
      confirmLabel: intl.formatMessage(messages.exportConfirm),
    });
    if (isConfirmed) {
      await share.shareFile(await writeGpxFile(context, trip), GPX_MIME_TYPE);
    }
  }, errorMessages);

  return (
    <ButtonRow>
      <Button
        variant="danger"
        icon="delete"
        label={intl.formatMessage(commonMessages.delete)}
        onPress={confirmDeletion}
      />
      <Button
        variant="secondary"
        icon="export"
        label={intl.formatMessage(messages.exportGpx)}
        disabled={trip.pointCount === 0}
        loading={isExporting}
        onPress={exportGpx}
      />
    </ButtonRow>
  );
};
