import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'contestDetails.title', defaultMessage: 'Rules and options'},
  rules: {id: 'contestDetails.rules', defaultMessage: 'Rules'},
  organizer: {id: 'contestDetails.organizer', defaultMessage: 'Organizer'},
  tieBreak: {id: 'contestDetails.tieBreak', defaultMessage: 'Ties'},
  tieBreakValue: {
    id: 'contestDetails.tieBreakValue',
    defaultMessage: 'The best single fish wins, then the earlier catch.',
  },
  audience: {
    id: 'contestDetails.audience',
    defaultMessage: 'Who sees your entries',
  },
  privateAudience: {
    id: 'contestDetails.privateAudience',
    defaultMessage: 'Only the anglers in this contest',
  },
  publicAudience: {
    id: 'contestDetails.publicAudience',
    defaultMessage: 'Any angler on Tailspan',
  },
  manage: {id: 'contestDetails.manage', defaultMessage: 'Manage'},
  exportResults: {
    id: 'contestDetails.exportResults',
    defaultMessage: 'Export results',
  },
  exportDescription: {
    id: 'contestDetails.exportDescription',
    defaultMessage: 'A CSV file for your spreadsheet',
  },
  replaceCode: {
    id: 'contestDetails.replaceCode',
    defaultMessage: 'Replace invite code',
  },
  replaceCodeMessage: {
    id: 'contestDetails.replaceCodeMessage',
    defaultMessage:
      'The old code stops working. Anglers who have joined stay in.',
  },
  replace: {id: 'contestDetails.replace', defaultMessage: 'Replace'},
  codeReplaced: {
    id: 'contestDetails.codeReplaced',
    defaultMessage: 'The new code is {code}',
  },
  delete: {id: 'contestDetails.delete', defaultMessage: 'Delete contest'},
  deleteMessage: {
    id: 'contestDetails.deleteMessage',
    defaultMessage:
      'Its leaderboard and entries are deleted for everyone. Catches stay in each angler’s journal.',
  },
  leave: {id: 'contestDetails.leave', defaultMessage: 'Leave contest'},
  leaveConfirm: {id: 'contestDetails.leaveConfirm', defaultMessage: 'Leave'},
  leaveMessage: {
    id: 'contestDetails.leaveMessage',
    defaultMessage:
      'Your entries come off the leaderboard. The catches stay in your journal.',
  },
});
