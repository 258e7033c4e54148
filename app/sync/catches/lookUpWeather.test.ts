import {CANNED_WEATHER} from '../../../dev/fake-api/cannedResults';
import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {setCatchLocation} from './editCatch';
import {lookUpWeather} from './lookUpWeather';

const LAKE = {lat: 46.123, lon: -94.456};

const fixture = createPhoneFixture();

const getWeather = async (catchId: string) =>
  (await fixture.phone.findCatch(catchId))?.weather;

test('a catch synced over an hour late has no weather until it is looked up', async () => {
  const {phone} = fixture;
  phone.setOnline(false);
  const catchId = await fixture.capture({location: LAKE});
  await phone.advanceTime(3_600_001);
  phone.setOnline(true);
  await phone.waitUntilIdle();
  expect(await getWeather(catchId)).toBeNull();

  await lookUpWeather(phone.context, catchId);

  expect(await getWeather(catchId)).toEqual(CANNED_WEATHER);
});

test('sends a pin that was just placed before the look-up', async () => {
  const {context} = fixture.phone;
  const catchId = await fixture.capture();
  await setCatchLocation(context, catchId, LAKE);

  await lookUpWeather(context, catchId);

  expect(await getWeather(catchId)).toEqual(CANNED_WEATHER);
});

test('rejects with a network error offline', async () => {
  const catchId = await fixture.capture({location: LAKE});
  fixture.phone.setOnline(false);

  await expect(
    lookUpWeather(fixture.phone.context, catchId),
  ).rejects.toMatchObject({kind: 'network'});
});
