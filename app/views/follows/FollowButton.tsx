import type {AnglerProfile} from '@tailspan/core/posts/post';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {postsApi} from '../../api/postsApi';
import {Button} from '../../components/Button';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {AnglerMenuButton} from './AnglerMenuButton';
import {getFollowAction} from './followAction';
import {messages} from './messages';
import {useChangeRelationship} from './useChangeRelationship';

/** Keyed by the action that a press takes. */
const APPEARANCES = {
  follow: {label: messages.follow, icon: 'user-add'},
  cancelRequest: {label: messages.requested, icon: 'clock-circle'},
  unfollow: {label: messages.following, icon: 'check'},
  unblock: {label: messages.unblock, icon: 'unlock'},
} as const;

const styles = StyleSheet.create({
  row: {width: '100%', flexDirection: 'row', alignItems: 'center', gap: 4},
  button: {flex: 1},
});

/** Follows a member of a shared contest, with a menu beside it to block or report them. */
export const FollowButton = (angler: AnglerProfile) => {
  const intl = useIntl();
  const {
    data: relationship,
    isFetching,
    refetch,
  } = postsApi.useGetRelationshipQuery(angler.anglerId);
  useRefetchWhenVisible(refetch);
  const [changeRelationship, isChanging] = useChangeRelationship(angler);
  const action = relationship?.isBlocked
    ? 'unblock'
    : getFollowAction(relationship?.outgoingStatus ?? null);
  const {label, icon} = APPEARANCES[action];

  return (
    <View style={styles.row}>
      <Button
        variant={action === 'follow' ? 'primary' : 'secondary'}
        icon={icon}
        label={intl.formatMessage(label)}
        loading={isFetching || isChanging}
        onPress={() => changeRelationship(action)}
        style={styles.button}
      />
      <AnglerMenuButton angler={angler} />
    </View>
  );
};
