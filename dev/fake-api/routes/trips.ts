import type {RegisterRoutes} from '../fakeStore';

export const registerTripRoutes: RegisterRoutes = () => {};
