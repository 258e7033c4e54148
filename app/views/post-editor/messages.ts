import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  caption: {id: 'postEditor.caption', defaultMessage: 'Caption'},
  captionPlaceholder: {
    id: 'postEditor.captionPlaceholder',
    defaultMessage: 'How did it go?',
  },
  audience: {
    id: 'postEditor.audience',
    defaultMessage:
      '{count, plural, =0 {For you and any followers you accept} one {For you and your # follower} other {For you and your # followers}}',
  },
  privacy: {
    id: 'postEditor.privacy',
    defaultMessage:
      'Place, time and notes stay private. Check your pictures for landmarks.',
  },
  catches: {id: 'postEditor.catches', defaultMessage: 'Choose catches'},
  chosenCount: {
    id: 'postEditor.chosenCount',
    defaultMessage: '{count} of {max} chosen',
  },
  limitReached: {
    id: 'postEditor.limitReached',
    defaultMessage: 'A post holds up to {max} catches.',
  },
  catchRequired: {
    id: 'postEditor.catchRequired',
    defaultMessage: 'Choose at least one catch.',
  },
  filterBySpecies: {
    id: 'postEditor.filterBySpecies',
    defaultMessage: 'Filter by species',
  },
  noCatchesTitle: {
    id: 'postEditor.noCatchesTitle',
    defaultMessage: 'No measured catches yet',
  },
  noCatchesMessage: {
    id: 'postEditor.noCatchesMessage',
    defaultMessage: 'Capture a fish, and post it once it’s measured.',
  },
  noMatchesTitle: {
    id: 'postEditor.noMatchesTitle',
    defaultMessage: 'No catches of this species',
  },
  noMatchesMessage: {
    id: 'postEditor.noMatchesMessage',
    defaultMessage: 'Change the filter to see more.',
  },
  publish: {id: 'postEditor.publish', defaultMessage: 'Publish'},
  published: {id: 'postEditor.published', defaultMessage: 'Post published'},
});
