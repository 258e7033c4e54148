import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAppNavigation} from '../../navigation/hooks';
import {messages} from './messages';
import {useTripTracker} from './TripProvider';

interface TripControlsProps {
  isPaused: boolean;
}

export const TripControls = ({isPaused}: TripControlsProps) => {
  const intl = useIntl();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const tracker = useTripTracker();

  const [togglePause] = useAsyncAction(() =>
    isPaused ? tracker.resumeTrip() : tracker.pauseTrip(),
  );
  const [stopTrip] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.stopTitle),
      message: intl.formatMessage(messages.stopMessage),
      confirmLabel: intl.formatMessage(messages.stopConfirm),
    });
    const trip = isConfirmed && (await tracker.stopTrip());
    if (trip) {
      navigation.navigate('TripSummary', {tripId: trip.id});
    }
  });

  return (
    <ButtonRow>
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'caret-right' : 'pause'}
        label={intl.formatMessage(isPaused ? messages.resume : messages.pause)}
        onPress={togglePause}
      />
      <Button
        variant="danger"
        icon="border"
        label={intl.formatMessage(messages.stop)}
        onPress={stopTrip}
      />
    </ButtonRow>
  );
};
