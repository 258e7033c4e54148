import {PhoneSignIn} from '../../views/phone-sign-in/PhoneSignIn';
import {Settings} from '../../views/settings/Settings';
import {messages as signInMessages} from '../../views/sign-in/messages';
import {messages} from '../messages';
import type {StackRoute} from '../stackRoute';

export type AccountsParamList = {
  PhoneSignIn: undefined;
  Settings: undefined;
};

export const accountsRoutes: StackRoute<AccountsParamList>[] = [
  {
    name: 'PhoneSignIn',
    component: PhoneSignIn,
    title: signInMessages.usePhone,
    phase: 'signedOut',
  },
  {name: 'Settings', component: Settings, title: messages.settings},
];
