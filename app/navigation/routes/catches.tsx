import {Capture} from '../../views/capture/Capture';
import {messages as captureMessages} from '../../views/capture/messages';
import {CatchDetail} from '../../views/catch-detail/CatchDetail';
import {CatchNotes} from '../../views/catch-detail/CatchNotes';
import {messages as detailMessages} from '../../views/catch-detail/messages';
import {CatchReview} from '../../views/catch-review/CatchReview';
import {messages as reviewMessages} from '../../views/catch-review/messages';
import {messages as registrationMessages} from '../../views/product-registration/messages';
import {Onboarding} from '../../views/product-registration/Onboarding';
import {ProductRegistration} from '../../views/product-registration/ProductRegistration';
import {messages as statisticsMessages} from '../../views/statistics/messages';
import {Statistics} from '../../views/statistics/Statistics';
import type {StackRoute} from '../stackRoute';

export type CatchesParamList = {
  Onboarding: undefined;
  ProductRegistration: undefined;
  Capture: {replacedCatchId: string} | undefined;
  CatchReview: {catchId: string};
  CatchDetail: {catchId: string};
  CatchNotes: {catchId: string};
  Statistics: undefined;
};

export const catchesRoutes: StackRoute<CatchesParamList>[] = [
  {
    name: 'Onboarding',
    component: Onboarding,
    title: registrationMessages.title,
    phase: 'onboarding',
  },
  {
    name: 'ProductRegistration',
    component: ProductRegistration,
    title: registrationMessages.title,
  },
  {
    name: 'Capture',
    component: Capture,
    title: captureMessages.title,
    options: {headerShown: false, animation: 'fade', gestureEnabled: false},
  },
  {
    name: 'CatchReview',
    component: CatchReview,
    title: reviewMessages.title,
    options: {animation: 'fade'},
  },
  {name: 'CatchDetail', component: CatchDetail, title: detailMessages.title},
  {name: 'CatchNotes', component: CatchNotes, title: detailMessages.editNotes},
  {name: 'Statistics', component: Statistics, title: statisticsMessages.title},
];
