import type {Post} from '@tailspan/core/posts/post';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Text} from '../../components/Text';
import {createStylesHook, PAGE_MARGIN} from '../../helpers/theme';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {AnglerLine} from '../follows/AnglerLine';
import {AnglerMenuButton} from '../follows/AnglerMenuButton';
import {Carousel} from './Carousel';
import {DeletePostButton} from './DeletePostButton';
import {messages} from './messages';
import type {AutoplayConditions} from './useAutoplay';

const useStyles = createStylesHook(colors => ({
  post: {borderBottomWidth: 8, borderColor: colors.tableHeader},
  caption: {paddingHorizontal: PAGE_MARGIN, paddingBottom: 12},
}));

interface PostItemProps extends AutoplayConditions {
  post: Post;
}

/** Memoized: scrolling changes isInView for only a post or two. */
export const PostItem = memo(({post, ...autoplayConditions}: PostItemProps) => {
  const intl = useIntl();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {formatDateTime} = useDateFormat();
  const {accountId} = useAccountContext();
  const {id: postId, author, caption, catches, takedownReason} = post;

  return (
    <View style={styles.post} testID="post">
      <AnglerLine
        displayName={author.displayName}
        description={formatDateTime(post.createdAt)}>
        {author.anglerId === accountId ? (
          <DeletePostButton postId={postId} />
        ) : (
          <AnglerMenuButton angler={author} postId={postId} />
        )}
      </AnglerLine>
      {caption ? <Text style={styles.caption}>{caption}</Text> : null}
      {takedownReason !== null && (
        <Banner
          tone="warning"
          icon="eye-invisible"
          message={intl.formatMessage(messages.takenDown, {
            reason: takedownReason,
          })}
        />
      )}
      <Carousel
        {...autoplayConditions}
        catches={catches}
        onOpenCatch={catchId =>
          navigation.navigate('PostedCatch', {postId, catchId})
        }
      />
    </View>
  );
});
