import {useIntl} from 'react-intl';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useAppNavigation} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {messages as followMessages} from '../follows/messages';
import {Feed} from './Feed';
import {CarouselIllustration} from './CarouselIllustration';
import {messages} from './messages';
import {usePublishMutation} from './usePublishMutation';

export const Posts = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const [, {data: lastPublishedPost}] = usePublishMutation();
  const newPostAction = {
    icon: 'plus',
    label: intl.formatMessage(messages.newPost),
    onPress: () => navigation.navigate('PostEditor'),
  } as const;

  const emptyState = (
    <EmptyState
      illustration={<CarouselIllustration />}
      title={intl.formatMessage(messages.emptyTitle)}
      message={intl.formatMessage(messages.emptyMessage)}
      action={newPostAction}
    />
  );

  return (
    <Screen scrollable={false}>
      <TopBar>
        <IconButton {...newPostAction} color="white" />
        <IconButton
          icon="user"
          color="white"
          label={intl.formatMessage(followMessages.followers)}
          onPress={() => navigation.navigate('Followers')}
        />
      </TopBar>
      {/* The key returns a scrolled feed to the top, where the new post is. */}
      <Feed key={lastPublishedPost?.id} emptyState={emptyState} />
    </Screen>
  );
};
