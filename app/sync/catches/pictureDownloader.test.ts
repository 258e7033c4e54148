import type {HeadlessPhone} from '../../../dev/headless-phone/headlessPhone';
import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {downloadCatchVideo} from './downloadCatchFile';
import {RESERVED_BYTES} from './pictureDownloader';

const fixture = createPhoneFixture();

/** Lists the files that the catch's row names and that exist on the phone. */
const listStoredKinds = async (phone: HeadlessPhone, catchId: string) => {
  const localCatch = await phone.findCatch(catchId);
  return ['thumbnail', 'picture', 'video'].filter(kind =>
    phone.storage.files.has(localCatch?.[`${kind}FileName`]),
  );
};

const listMediaRequests = ({network}: HeadlessPhone) =>
  network.requestLog.filter(route => route.startsWith('GET /media/'));

test('a second phone keeps the pictures on disk', async () => {
  const catchId = await fixture.capture();
  const secondPhone = await fixture.startPhone();

  secondPhone.setOnline(false);
  await secondPhone.restart();

  expect(await listStoredKinds(secondPhone, catchId)).toEqual([
    'thumbnail',
    'picture',
  ]);
});

test('the phone that took a photo downloads nothing', async () => {
  await fixture.capture();
  expect(listMediaRequests(fixture.phone)).toEqual([]);
});

test('downloads every thumbnail before any picture', async () => {
  await fixture.capture();
  await fixture.capture();

  const variants = listMediaRequests(await fixture.startPhone()).map(route =>
    route.split('/').pop(),
  );

  expect(variants).toEqual(['thumbnail', 'thumbnail', 'picture', 'picture']);
});

test('newly signed URLs cause no second download', async () => {
  const catchId = await fixture.capture();
  const secondPhone = await fixture.startPhone();
  const [record] = fixture.listServerCatches();
  const media = {
    ...record.media,
    pictureUrl: `${record.media!.pictureUrl}?signature=new`,
  };
  fixture.api.store.putRecord(secondPhone.context.accountId, 'catch', catchId, {
    ...record,
    media,
  });

  await secondPhone.syncNow();

  expect(listMediaRequests(secondPhone)).toHaveLength(2);
});

test('an expired URL is renewed', async () => {
  const catchId = await fixture.capture();
  const secondPhone = await fixture.startSignedOutPhone();
  const {network} = secondPhone;
  network.chooseFault = route =>
    route.startsWith('GET /media/') &&
    network.requestLog.at(-2) !== `GET /catches/${catchId}` &&
    403;

  await fixture.signIn(secondPhone);

  expect(await listStoredKinds(secondPhone, catchId)).toEqual([
    'thumbnail',
    'picture',
  ]);
});

test('a failed download blocks no other, and is retried after the backoff', async () => {
  const otherId = await fixture.capture();
  const failingId = await fixture.capture();
  const secondPhone = await fixture.startSignedOutPhone();
  secondPhone.network.chooseFault = route => route.includes(failingId) && 500;
  await fixture.signIn(secondPhone);
  expect(await listStoredKinds(secondPhone, otherId)).toEqual([
    'thumbnail',
    'picture',
  ]);
  expect(await listStoredKinds(secondPhone, failingId)).toEqual([]);
  secondPhone.network.chooseFault = undefined;

  await secondPhone.advanceTime(30_000);

  expect(await listStoredKinds(secondPhone, failingId)).toEqual([
    'thumbnail',
    'picture',
  ]);
});

test('with little free space, only a picture that the angler opens is downloaded', async () => {
  const catchId = await fixture.capture();
  const secondPhone = await fixture.startSignedOutPhone();
  secondPhone.storage.freeBytes = RESERVED_BYTES;
  await fixture.signIn(secondPhone);
  expect(listMediaRequests(secondPhone)).toEqual([]);

  secondPhone.context.sync.prioritizePicture(catchId);
  await secondPhone.waitUntilIdle();

  expect(await listStoredKinds(secondPhone, catchId)).toEqual(['picture']);
});

test('a video is downloaded on request only', async () => {
  const catchId = await fixture.capture({mediaType: 'video'});
  const secondPhone = await fixture.startPhone();
  expect(await listStoredKinds(secondPhone, catchId)).toEqual([
    'thumbnail',
    'picture',
  ]);

  await downloadCatchVideo(secondPhone.context, catchId);

  expect(await listStoredKinds(secondPhone, catchId)).toContain('video');
});
