import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  followers: {id: 'follows.followers', defaultMessage: 'Followers'},
  following: {id: 'follows.following', defaultMessage: 'Following'},
  blocked: {id: 'follows.blocked', defaultMessage: 'Blocked'},
  requestsTitle: {
    id: 'follows.requestsTitle',
    defaultMessage: 'Follow requests',
  },
  requestCount: {
    id: 'follows.requestCount',
    defaultMessage:
      '{count, plural, one {# angler asks} other {# anglers ask}} to follow you',
  },
  awaitingAcceptance: {
    id: 'follows.awaitingAcceptance',
    defaultMessage: 'Hasn’t accepted yet',
  },
  sharedContest: {
    id: 'follows.sharedContest',
    defaultMessage: 'With you in {name}',
  },
  noSharedContest: {
    id: 'follows.noSharedContest',
    defaultMessage: 'No longer in a contest with you',
  },
  requested: {id: 'follows.requested', defaultMessage: 'Requested'},
  requestsHint: {
    id: 'follows.requestsHint',
    defaultMessage:
      'A follower sees all your posts, old and new, but never your journal or where you fish.',
  },
  options: {id: 'follows.options', defaultMessage: 'Options for {name}'},
  reportAngler: {id: 'follows.reportAngler', defaultMessage: 'Report angler'},
  reportPost: {id: 'follows.reportPost', defaultMessage: 'Report post'},
  actionLabel: {id: 'follows.actionLabel', defaultMessage: '{action}: {name}'},
  follow: {id: 'follows.follow', defaultMessage: 'Follow'},
  cancelRequest: {
    id: 'follows.cancelRequest',
    defaultMessage: 'Cancel request',
  },
  unfollow: {id: 'follows.unfollow', defaultMessage: 'Unfollow'},
  accept: {id: 'follows.accept', defaultMessage: 'Accept'},
  decline: {id: 'follows.decline', defaultMessage: 'Decline'},
  removeFollower: {
    id: 'follows.removeFollower',
    defaultMessage: 'Remove follower',
  },
  block: {id: 'follows.block', defaultMessage: 'Block'},
  unblock: {id: 'follows.unblock', defaultMessage: 'Unblock'},
  followDone: {
    id: 'follows.followDone',
    defaultMessage: 'Request sent. You’ll see their posts once they accept.',
  },
  acceptDone: {
    id: 'follows.acceptDone',
    defaultMessage: '{name} can now see your posts.',
  },
  blockDone: {id: 'follows.blockDone', defaultMessage: '{name} is blocked.'},
  unfollowTitle: {
    id: 'follows.unfollowTitle',
    defaultMessage: 'Unfollow {name}?',
  },
  unfollowMessage: {
    id: 'follows.unfollowMessage',
    defaultMessage: 'To see their posts again, you’d have to ask again.',
  },
  removeFollowerTitle: {
    id: 'follows.removeFollowerTitle',
    defaultMessage: 'Remove {name}?',
  },
  removeFollowerMessage: {
    id: 'follows.removeFollowerMessage',
    defaultMessage:
      'They’ll stop seeing your posts. They aren’t notified, and can ask again.',
  },
  blockTitle: {id: 'follows.blockTitle', defaultMessage: 'Block {name}?'},
  blockMessage: {
    id: 'follows.blockMessage',
    defaultMessage:
      'You won’t see each other’s posts, and their requests won’t reach you. They aren’t notified. You both stay on the leaderboards you share.',
  },
  noRequestsTitle: {
    id: 'follows.noRequestsTitle',
    defaultMessage: 'No requests waiting',
  },
  noRequestsMessage: {
    id: 'follows.noRequestsMessage',
    defaultMessage: 'When a contest mate asks to follow you, you decide here.',
  },
  noFollowersTitle: {
    id: 'follows.noFollowersTitle',
    defaultMessage: 'No followers yet',
  },
  noFollowersMessage: {
    id: 'follows.noFollowersMessage',
    defaultMessage:
      'Only you can see your posts. Anglers from your contests can ask to follow you.',
  },
  noFollowingTitle: {
    id: 'follows.noFollowingTitle',
    defaultMessage: 'You don’t follow anyone yet',
  },
  noFollowingMessage: {
    id: 'follows.noFollowingMessage',
    defaultMessage:
      'Tap an angler on one of your leaderboards, then tap Follow.',
  },
  noBlockedTitle: {
    id: 'follows.noBlockedTitle',
    defaultMessage: 'Nobody is blocked',
  },
  noBlockedMessage: {
    id: 'follows.noBlockedMessage',
    defaultMessage: 'To block an angler, open the options beside their name.',
  },
});
