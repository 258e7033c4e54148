import {memo} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {TableHeader} from '../../components/Table';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {messages} from './messages';
import {TripList} from './TripList';
import {useTripTracker} from './TripProvider';
import {useLocationRequest} from './useLocationRequest';

export const StartTripView = memo(() => {
  const intl = useIntl();
  const tracker = useTripTracker();
  const {requestForNewTrip} = useLocationRequest();
  const [startTrip, isStarting] = useAsyncAction(async () => {
    await requestForNewTrip();
    await tracker.startTrip();
  });

  return (
    <Screen
      scrollable={false}
      footer={
        <Button
          icon="caret-right"
          label={intl.formatMessage(messages.start)}
          loading={isStarting}
          onPress={startTrip}
        />
      }>
      <TripList
        header={
          <TableHeader
            columns={[{title: intl.formatMessage(messages.pastTrips)}]}
          />
        }
      />
    </Screen>
  );
});
