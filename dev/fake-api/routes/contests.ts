import {ContestRegistry} from '../contests/contestRegistry';
import {registerEntryRoutes} from '../contests/entryRoutes';
import {registerLeaderboardRoutes} from '../contests/leaderboardRoutes';
import {registerMemberRoutes} from '../contests/memberRoutes';
import {registerSettingsRoutes} from '../contests/settingsRoutes';
import type {RegisterRoutes} from '../fakeStore';

export const registerContestRoutes: RegisterRoutes = (router, store) => {
  const registry = new ContestRegistry(store);
  registerSettingsRoutes(router, registry);
  registerMemberRoutes(router, registry);
  registerEntryRoutes(router, registry);
  registerLeaderboardRoutes(router, registry);
};
