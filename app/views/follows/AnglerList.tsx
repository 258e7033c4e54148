import type {
  RelatedAngler,
  RelationshipList,
} from '@tailspan/core/posts/relationship';
import type {ReactNode} from 'react';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {View} from 'react-native';
import {postsApi} from '../../api/postsApi';
import type {IconName} from '../../components/Icon';
import {PagedList} from '../../components/PagedList';
import {EmptyState} from '../../components/states/EmptyState';
import {createStylesHook} from '../../helpers/theme';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {AnglerLine} from './AnglerLine';
import {AnglerMenuButton} from './AnglerMenuButton';
import {messages} from './messages';
import {RequestActions} from './RequestActions';

const EMPTY_STATES: Record<
  RelationshipList,
  {icon: IconName; title: MessageDescriptor; message: MessageDescriptor}
> = {
  requests: {
    icon: 'inbox',
    title: messages.noRequestsTitle,
    message: messages.noRequestsMessage,
  },
  followers: {
    icon: 'team',
    title: messages.noFollowersTitle,
    message: messages.noFollowersMessage,
  },
  following: {
    icon: 'user-add',
    title: messages.noFollowingTitle,
    message: messages.noFollowingMessage,
  },
  blocked: {
    icon: 'stop',
    title: messages.noBlockedTitle,
    message: messages.noBlockedMessage,
  },
};

const useStyles = createStylesHook(colors => ({
  row: {borderBottomWidth: 1, borderColor: colors.divider},
}));

const getAnglerId = ({anglerId}: RelatedAngler) => anglerId;

interface AnglerListProps {
  list: RelationshipList;
  header?: ReactNode;
}

export const AnglerList = ({list, header}: AnglerListProps) => {
  const intl = useIntl();
  const styles = useStyles();
  const query = postsApi.useListRelatedAnglersInfiniteQuery(list);
  useRefetchWhenVisible(query.refetch);
  const {icon, title, message} = EMPTY_STATES[list];

  const getDescription = ({status, sharedContestName}: RelatedAngler) => {
    if (list === 'following' && status === 'requested') {
      return intl.formatMessage(messages.awaitingAcceptance);
    }
    return sharedContestName === null
      ? intl.formatMessage(messages.noSharedContest)
      : intl.formatMessage(messages.sharedContest, {name: sharedContestName});
  };

  const renderAngler = (angler: RelatedAngler) => (
    <View style={styles.row}>
      <AnglerLine
        displayName={angler.displayName}
        description={getDescription(angler)}>
        <AnglerMenuButton angler={angler} />
      </AnglerLine>
      {list === 'requests' && <RequestActions angler={angler} />}
    </View>
  );

  return (
    <PagedList
      query={query}
      getKey={getAnglerId}
      renderItem={renderAngler}
      initialItemCount={12}
      header={header}
      emptyState={
        <EmptyState
          icon={icon}
          title={intl.formatMessage(title)}
          message={intl.formatMessage(message)}
        />
      }
    />
  );
};
