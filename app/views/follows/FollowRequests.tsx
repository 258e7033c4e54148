import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {AnglerList} from './AnglerList';
import {messages} from './messages';

export const FollowRequests = () => {
  const intl = useIntl();
  return (
    <Screen scrollable={false}>
      <AnglerList
        list="requests"
        header={
          <Banner
            icon="lock"
            message={intl.formatMessage(messages.requestsHint)}
          />
        }
      />
    </Screen>
  );
};
