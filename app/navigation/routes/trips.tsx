import {messages as pinMessages} from '../../views/pin-editor/messages';
import {PinEditor} from '../../views/pin-editor/PinEditor';
import {messages as summaryMessages} from '../../views/trip-summary/messages';
import {TripSummary} from '../../views/trip-summary/TripSummary';
import {messages as tripMessages} from '../../views/trip/messages';
import {PastTrips} from '../../views/trip/PastTrips';
import type {StackRoute} from '../stackRoute';

export type TripsParamList = {
  TripSummary: {tripId: string};
  PastTrips: undefined;
  PinEditor: {catchId: string};
};

export const tripsRoutes: StackRoute<TripsParamList>[] = [
  {name: 'TripSummary', component: TripSummary, title: summaryMessages.title},
  {name: 'PastTrips', component: PastTrips, title: tripMessages.pastTrips},
  {name: 'PinEditor', component: PinEditor, title: pinMessages.title},
];
