import {useIntl} from 'react-intl';
import {MenuRow} from '../../components/rows/MenuRow';
import {useAppNavigation} from '../../navigation/hooks';
import {messages} from './messages';
import {useAnglerCount} from './useAnglerCount';

/** Links to the follow requests while any are waiting. */
export const RequestsRow = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const count = useAnglerCount('requests');

  return (
    count > 0 && (
      <MenuRow
        icon="user-add"
        color="accent"
        label={intl.formatMessage(messages.requestCount, {count})}
        onPress={() => navigation.navigate('FollowRequests')}
      />
    )
  );
};
