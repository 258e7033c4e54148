import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  newPost: {id: 'posts.newPost', defaultMessage: 'New post'},
  emptyTitle: {id: 'posts.emptyTitle', defaultMessage: 'No posts yet'},
  emptyMessage: {
    id: 'posts.emptyMessage',
    defaultMessage:
      'Post your catches, or follow anglers from your leaderboards. A post never says where a fish was caught.',
  },
  deletePost: {id: 'posts.deletePost', defaultMessage: 'Delete post'},
  deleteTitle: {id: 'posts.deleteTitle', defaultMessage: 'Delete this post?'},
  deleteMessage: {
    id: 'posts.deleteMessage',
    defaultMessage: 'Its catches stay in your journal.',
  },
  takenDown: {
    id: 'posts.takenDown',
    defaultMessage: 'Taken down, so only you can see it. Reason: {reason}',
  },
  estimatedWeight: {
    id: 'posts.estimatedWeight',
    defaultMessage: 'Estimated {weight}',
  },
  slideLabel: {
    id: 'posts.slideLabel',
    defaultMessage: 'Catch {number} of {count}: {description}',
  },
  slideCounter: {
    id: 'posts.slideCounter',
    defaultMessage: '{number} of {count}',
  },
  pause: {id: 'posts.pause', defaultMessage: 'Pause slides'},
  play: {id: 'posts.play', defaultMessage: 'Play slides'},
  previous: {id: 'posts.previous', defaultMessage: 'Previous catch'},
  next: {id: 'posts.next', defaultMessage: 'Next catch'},
});
