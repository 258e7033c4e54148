import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'deleteAccount.title', defaultMessage: 'Delete Account'},
  heading: {
    id: 'deleteAccount.heading',
    defaultMessage: 'This can’t be undone',
  },
  journal: {
    id: 'deleteAccount.journal',
    defaultMessage: 'Your journal is erased',
  },
  journalDetail: {
    id: 'deleteAccount.journalDetail',
    defaultMessage:
      'Every catch, picture and trip, on our server and on this phone',
  },
  social: {
    id: 'deleteAccount.social',
    defaultMessage: 'Your posts and entries go too',
  },
  socialDetail: {
    id: 'deleteAccount.socialDetail',
    defaultMessage:
      'A contest of yours passes to the angler who joined it first',
  },
  sessions: {
    id: 'deleteAccount.sessions',
    defaultMessage: 'You’re signed out everywhere',
  },
  sessionsDetail: {
    id: 'deleteAccount.sessionsDetail',
    defaultMessage:
      'Uninstall Tailspan from your other phones to clear their copies',
  },
  exportFirst: {
    id: 'deleteAccount.exportFirst',
    defaultMessage: 'Export my data first',
  },
  deleteShared: {
    id: 'deleteAccount.deleteShared',
    defaultMessage: 'Also delete what I’ve shared with science',
  },
  deleteSharedOn: {
    id: 'deleteAccount.deleteSharedOn',
    defaultMessage:
      'Any anonymous records that this phone can trace are deleted first.',
  },
  deleteSharedOff: {
    id: 'deleteAccount.deleteSharedOff',
    defaultMessage:
      'They stay, anonymously. Note your recovery code in Data Sharing if you may want them deleted later.',
  },
  delete: {id: 'deleteAccount.delete', defaultMessage: 'Delete my account'},
  confirmTitle: {
    id: 'deleteAccount.confirmTitle',
    defaultMessage: 'Delete your account?',
  },
  confirmMessage: {
    id: 'deleteAccount.confirmMessage',
    defaultMessage:
      'Your catches, pictures and trips will be gone for good. Nobody can bring them back.',
  },
  confirm: {id: 'deleteAccount.confirm', defaultMessage: 'Delete for good'},
  deleted: {
    id: 'deleteAccount.deleted',
    defaultMessage: 'Your account has been deleted.',
  },
});
