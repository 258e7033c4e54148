import {memo} from 'react';
import {useIntl} from 'react-intl';
import {IconButton} from '../../components/IconButton';
import {useAppNavigation} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {messages} from './messages';

interface TripTopBarProps {
  isTripOpen: boolean;
}

export const TripTopBar = memo(({isTripOpen}: TripTopBarProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  return (
    <TopBar>
      {isTripOpen && (
        <IconButton
          icon="history"
          color="white"
          label={intl.formatMessage(messages.pastTrips)}
          onPress={() => navigation.navigate('PastTrips')}
        />
      )}
    </TopBar>
  );
});
