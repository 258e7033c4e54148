import type {StackRoute} from '../stackRoute';

export type ContestsParamList = {};

export const contestsRoutes: StackRoute<ContestsParamList>[] = [];
