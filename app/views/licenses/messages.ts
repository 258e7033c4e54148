import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'licenses.title', defaultMessage: 'Open-source licences'},
  noText: {
    id: 'licenses.noText',
    defaultMessage:
      'This package is under the {license} licence. It comes without a copy of the text.',
  },
});
