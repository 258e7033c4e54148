import type {RegisterRoutes} from '../fakeStore';

export const registerAccountRoutes: RegisterRoutes = () => {};
