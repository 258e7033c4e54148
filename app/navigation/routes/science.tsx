import {DataSharing} from '../../views/data-sharing/DataSharing';
import {messages as sharingMessages} from '../../views/data-sharing/messages';
import {messages as recoveryMessages} from '../../views/recovery-code/messages';
import {RecoveryCodeEntry} from '../../views/recovery-code/RecoveryCodeEntry';
import type {StackRoute} from '../stackRoute';

export type ScienceParamList = {
  DataSharing: undefined;
  RecoveryCodeEntry: undefined;
};

export const scienceRoutes: StackRoute<ScienceParamList>[] = [
  {name: 'DataSharing', component: DataSharing, title: sharingMessages.title},
  {
    name: 'RecoveryCodeEntry',
    component: RecoveryCodeEntry,
    title: recoveryMessages.title,
  },
];
