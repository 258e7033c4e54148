import type {RegisterRoutes} from '../fakeStore';

export const registerPostRoutes: RegisterRoutes = () => {};
