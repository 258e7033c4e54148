import type {StackRoute} from '../stackRoute';

export type ScienceParamList = {};

export const scienceRoutes: StackRoute<ScienceParamList>[] = [];
