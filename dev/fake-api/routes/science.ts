import type {RegisterRoutes} from '../fakeStore';

export const registerScienceRoutes: RegisterRoutes = () => {};
