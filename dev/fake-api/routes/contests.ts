import type {RegisterRoutes} from '../fakeStore';

export const registerContestRoutes: RegisterRoutes = () => {};
