import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {ownAccountTable} from '../../database/tables/ownAccount';
import {editAccount, sendDisplayName} from './editAccount';

const fixture = createPhoneFixture();

const findAccount = () => {
  const {database, accountId} = fixture.phone.context;
  return ownAccountTable.find(database, accountId);
};

describe('an unsent change of units', () => {
  beforeEach(async () => {
    fixture.phone.network.chooseFault = route =>
      route === 'PATCH /account' && 503;
    await editAccount(fixture.phone.context, {units: 'imperial'});
    await fixture.phone.waitUntilIdle();
  });

  test('survives setting the display name', async () => {
    fixture.phone.network.chooseFault = undefined;

    await sendDisplayName(fixture.phone.context, 'Ann');

    expect(await findAccount()).toMatchObject({
      displayName: 'Ann',
      units: 'imperial',
    });
  });

  test('survives signing in again', async () => {
    await fixture.signIn(fixture.phone);

    expect(await findAccount()).toMatchObject({units: 'imperial'});
  });
});
