import {getLastChangeMs} from '@tailspan/core/science/consent';
import {fetchSharingState} from '../../app/database/tables/science';
import {saveCatch} from '../../app/sync/catches/editCatch';
import {grantConsent} from '../../app/sync/science/consentActions';
import {getFakeScienceRecords} from '../fake-api/routes/science';
import type {HeadlessPhone} from '../headless-phone/headlessPhone';
import {createPhoneFixture} from '../headless-phone/phoneFixture';
import {TEST_LOCATION} from './testSharing';

/** The phone fixture, with the steps that tests of sharing have in common. */
export const createSharingFixture = () => {
  const fixture = createPhoneFixture();

  const fetchState = (phone: HeadlessPhone = fixture.phone) =>
    fetchSharingState(phone.context.database);

  /** Also moves the phone's manual clock to the time of the grant. */
  const enableSharing = async (phone: HeadlessPhone = fixture.phone) => {
    await grantConsent(phone.context);
    phone.clock.timeMs = getLastChangeMs(
      (await fetchState(phone)).serverConsent,
    );
  };

  const captureAndSave = async (phone: HeadlessPhone = fixture.phone) => {
    const catchId = await fixture.capture({location: TEST_LOCATION}, phone);
    await saveCatch(phone.context, catchId);
    await phone.waitUntilIdle();
    return catchId;
  };

  const getRecords = () => getFakeScienceRecords(fixture.api.store);

  return {fixture, fetchState, enableSharing, captureAndSave, getRecords};
};
