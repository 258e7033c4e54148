import type {StackRoute} from '../stackRoute';

export type TripsParamList = {};

export const tripsRoutes: StackRoute<TripsParamList>[] = [];
