import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'report.title', defaultMessage: 'Report'},
  postQuestion: {
    id: 'report.postQuestion',
    defaultMessage: 'What’s wrong with {name}’s post?',
  },
  anglerQuestion: {
    id: 'report.anglerQuestion',
    defaultMessage: 'Why are you reporting {name}?',
  },
  confidentiality: {
    id: 'report.confidentiality',
    defaultMessage: 'Only Tailspan’s moderators see your report.',
  },
  reasonRequired: {
    id: 'report.reasonRequired',
    defaultMessage: 'Choose a reason.',
  },
  details: {id: 'report.details', defaultMessage: 'Anything to add?'},
  send: {id: 'report.send', defaultMessage: 'Send report'},
  sent: {id: 'report.sent', defaultMessage: 'Report sent. Thank you.'},
});

/** Keyed by ReportReason. */
export const reasonMessages = defineMessages({
  privacy: {
    id: 'reportReason.privacy',
    defaultMessage: 'Gives away a spot or someone’s private details',
  },
  harassment: {
    id: 'reportReason.harassment',
    defaultMessage: 'Harassment or threats',
  },
  offensive: {
    id: 'reportReason.offensive',
    defaultMessage: 'Offensive name, words or picture',
  },
  cruelty: {
    id: 'reportReason.cruelty',
    defaultMessage: 'Cruelty or illegal fishing',
  },
  spam: {id: 'reportReason.spam', defaultMessage: 'Spam or a scam'},
  other: {id: 'reportReason.other', defaultMessage: 'Something else'},
});
