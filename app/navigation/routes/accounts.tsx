import {About} from '../../views/about/About';
import {messages as aboutMessages} from '../../views/about/messages';
import {DeleteAccount} from '../../views/delete-account/DeleteAccount';
import {messages as deletionMessages} from '../../views/delete-account/messages';
import {ExportData} from '../../views/export-data/ExportData';
import {messages as exportMessages} from '../../views/export-data/messages';
import {Licenses} from '../../views/licenses/Licenses';
import {messages as licenseMessages} from '../../views/licenses/messages';
import {ManageProducts} from '../../views/manage-products/ManageProducts';
import {messages as productMessages} from '../../views/manage-products/messages';
import {PhoneSignIn} from '../../views/phone-sign-in/PhoneSignIn';
import {messages as policyMessages} from '../../views/privacy-policy/messages';
import {PrivacyPolicy} from '../../views/privacy-policy/PrivacyPolicy';
import {messages as profileMessages} from '../../views/profile/messages';
import {Profile} from '../../views/profile/Profile';
import {Settings} from '../../views/settings/Settings';
import {messages as signInMessages} from '../../views/sign-in/messages';
import {AddEmail} from '../../views/sign-in-methods/AddEmail';
import {AddPhone} from '../../views/sign-in-methods/AddPhone';
import {messages as methodMessages} from '../../views/sign-in-methods/messages';
import {SignInMethods} from '../../views/sign-in-methods/SignInMethods';
import {messages as unitMessages} from '../../views/units/messages';
import {Units} from '../../views/units/Units';
import {messages} from '../messages';
import type {StackRoute} from '../stackRoute';

export type AccountsParamList = {
  PhoneSignIn: undefined;
  SignInPrivacyPolicy: undefined;
  Settings: undefined;
  Profile: undefined;
  SignInMethods: undefined;
  AddEmail: undefined;
  AddPhone: undefined;
  ManageProducts: undefined;
  Units: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  About: undefined;
  PrivacyPolicy: undefined;
  Licenses: undefined;
};

export const accountsRoutes: StackRoute<AccountsParamList>[] = [
  {
    name: 'PhoneSignIn',
    component: PhoneSignIn,
    title: signInMessages.usePhone,
    phase: 'signedOut',
  },
  // A route name that both phases share would stay on the stack after a sign-in.
  {
    name: 'SignInPrivacyPolicy',
    component: PrivacyPolicy,
    title: policyMessages.title,
    phase: 'signedOut',
  },
  {name: 'Settings', component: Settings, title: messages.settings},
  {name: 'Profile', component: Profile, title: profileMessages.title},
  {
    name: 'SignInMethods',
    component: SignInMethods,
    title: methodMessages.title,
  },
  {name: 'AddEmail', component: AddEmail, title: methodMessages.addEmail},
  {name: 'AddPhone', component: AddPhone, title: methodMessages.phone},
  {
    name: 'ManageProducts',
    component: ManageProducts,
    title: productMessages.title,
  },
  {name: 'Units', component: Units, title: unitMessages.title},
  {name: 'ExportData', component: ExportData, title: exportMessages.title},
  {
    name: 'DeleteAccount',
    component: DeleteAccount,
    title: deletionMessages.title,
  },
  {name: 'About', component: About, title: aboutMessages.title},
  {
    name: 'PrivacyPolicy',
    component: PrivacyPolicy,
    title: policyMessages.title,
  },
  {name: 'Licenses', component: Licenses, title: licenseMessages.title},
];
