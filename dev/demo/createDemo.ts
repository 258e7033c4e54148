import type {Account} from '@tailspan/core/accounts/account';
import type {DevServices} from '../server/devServices';
import {
  getSuccessBody,
  signInAngler,
  type TestAngler,
} from '../server/testAngler';
import {createDemoCommunity, type DemoMember} from './createDemoCommunity';
import {DEMO_ANGLER, DEMO_RIVALS, type DemoAngler} from './demoCatches';
import {uploadDemoCatch, uploadDemoTrip} from './uploadDemoJournal';

export const DEMO_EMAIL = 'demo@tailspan.test';

/** Creates the demo angler and its rivals through the API. A second run adds only what is missing. */
export const createDemo = async (
  server: Pick<DevServices, 'url' | 'inbox'>,
  onCatchMeasured?: () => void,
): Promise<TestAngler> => {
  const demoAngler = await signInAngler(server, {email: DEMO_EMAIL});
  const account = getSuccessBody<Account>(
    await demoAngler.api.patch('/account', {
      displayName: DEMO_ANGLER.displayName,
      units: 'imperial',
    }),
  );

  const uploadCatches = async (
    angler: TestAngler,
    {catches, caption}: DemoAngler,
  ): Promise<DemoMember> => {
    const member: DemoMember = {angler, caption, catches: []};
    for (const demoCatch of catches) {
      const id = await uploadDemoCatch(account, angler, demoCatch);
      member.catches.push({...demoCatch, id});
      onCatchMeasured?.();
    }
    return member;
  };

  await uploadDemoTrip(account, demoAngler);
  const demoMember = await uploadCatches(demoAngler, DEMO_ANGLER);
  const rivals: DemoMember[] = [];
  for (const [index, rival] of DEMO_RIVALS.entries()) {
    // A demo account that is deleted and created again gets new rivals.
    const email = `rival-${index}-${account.id}@tailspan.test`;
    const angler = await signInAngler(server, {
      email,
      displayName: rival.displayName,
    });
    rivals.push(await uploadCatches(angler, rival));
  }
  await createDemoCommunity(account, demoMember, rivals);
  return demoAngler;
};
