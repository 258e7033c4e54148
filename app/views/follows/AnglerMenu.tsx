import type {AnglerProfile} from '@tailspan/core/posts/post';
import type {Relationship} from '@tailspan/core/posts/relationship';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {postsApi, type RelationshipAction} from '../../api/postsApi';
import type {IconName} from '../../components/Icon';
import {MenuRow} from '../../components/rows/MenuRow';
import {UnloadedState} from '../../components/states/UnloadedState';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useAppNavigation} from '../../navigation/hooks';
import {getFollowAction} from './followAction';
import {messages} from './messages';
import {useChangeRelationship} from './useChangeRelationship';

const styles = StyleSheet.create({
  rows: {marginTop: -PAGE_MARGIN, marginHorizontal: -PAGE_MARGIN},
});

interface MenuItem {
  action: RelationshipAction;
  icon: IconName;
}

const getMenuItems = ({
  outgoingStatus,
  incomingStatus,
  isBlocked,
}: Relationship): MenuItem[] => {
  if (isBlocked) {
    return [{action: 'unblock', icon: 'unlock'}];
  }
  const items: MenuItem[] = [
    {
      action: getFollowAction(outgoingStatus),
      icon: outgoingStatus ? 'minus-circle' : 'user-add',
    },
  ];
  if (incomingStatus === 'accepted') {
    items.push({action: 'removeFollower', icon: 'user-delete'});
  }
  return [...items, {action: 'block', icon: 'stop'}];
};

export interface AnglerMenuProps {
  angler: AnglerProfile;
  /** The post that Report refers to; without it, Report refers to the angler. */
  postId?: string;
  onClose: () => void;
}

export const AnglerMenu = ({angler, postId, onClose}: AnglerMenuProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const query = postsApi.useGetRelationshipQuery(angler.anglerId);
  const [changeRelationship, isChanging] = useChangeRelationship(
    angler,
    onClose,
  );

  const openReport = () => {
    onClose();
    navigation.navigate('Report', {angler, postId});
  };

  if (!query.data) {
    return <UnloadedState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <View style={styles.rows}>
      {getMenuItems(query.data).map(({action, icon}) => (
        <MenuRow
          key={action}
          icon={icon}
          label={intl.formatMessage(messages[action])}
          disabled={isChanging}
          onPress={() => changeRelationship(action)}
        />
      ))}
      <MenuRow
        icon="flag"
        color="danger"
        label={intl.formatMessage(
          postId ? messages.reportPost : messages.reportAngler,
        )}
        disabled={isChanging}
        onPress={openReport}
      />
    </View>
  );
};
