import {CANNED_WEATHER} from '../../dev/fake-api/cannedResults';
import {createPhoneFixture} from '../../dev/headless-phone/phoneFixture';
import {createPlainJpeg} from '../../dev/server/testAngler';

const SECOND_MS = 1000;
const HOUR_MS = 3_600_000;
const UPLOAD = 'POST /catches';

const fixture = createPhoneFixture();

const getStatus = async (catchId: string) =>
  (await fixture.phone.findCatch(catchId))?.status;

/** Leaves one catch whose next attempt is an hour away, on a network that works again. */
const captureUntilHourlyBackoff = async () => {
  const {phone} = fixture;
  phone.setOnline(false);
  const catchId = await fixture.capture();
  for (const delaySeconds of [30, 120, 600]) {
    await phone.advanceTime(delaySeconds * SECOND_MS);
  }
  phone.network.isOffline = false;
  return catchId;
};

test('a sync with nothing new is one request', async () => {
  const {phone} = fixture;
  await fixture.capture();
  phone.network.requestLog.length = 0;

  await phone.syncNow();

  expect(phone.network.requestLog).toEqual(['GET /sync']);
});

test.each(['drop_request', 'captive_portal', 408, 429, 500, 503] as const)(
  'after %s an upload is retried at 30 s, 2 min, 10 min and then hourly',
  async fault => {
    const {phone} = fixture;
    phone.network.chooseFault = () => fault;
    const catchId = await fixture.capture();

    for (const [index, delaySeconds] of [30, 120, 600, 3600, 3600].entries()) {
      await phone.advanceTime(delaySeconds * SECOND_MS - 1);
      expect(fixture.countRequests(UPLOAD)).toBe(index + 1);
      await phone.advanceTime(1);
      expect(fixture.countRequests(UPLOAD)).toBe(index + 2);
    }
    expect(await phone.findCatch(catchId)).toMatchObject({syncState: 'queued'});
  },
);

test('the status reports a failed upload until it succeeds, although downloads work', async () => {
  const {phone} = fixture;
  const {status} = phone.context.sync;
  phone.network.chooseFault = route => route === UPLOAD && 503;
  await fixture.capture();
  phone.network.chooseFault = undefined;

  await fixture.capture();
  expect(status.value.lastFailure).toMatchObject({statusCode: 503});

  await phone.advanceTime(30 * SECOND_MS);
  expect(status.value.lastFailure).toBeNull();
});

test('the backoff survives a restart', async () => {
  const {phone} = fixture;
  const catchId = await captureUntilHourlyBackoff();
  phone.setForeground(false);

  await phone.restart();

  await phone.advanceTime(HOUR_MS - 1);
  expect(await getStatus(catchId)).toBe('pending');
  await phone.advanceTime(1);
  expect(await getStatus(catchId)).toBe('measured');
});

test.each([
  ['reconnecting', () => fixture.phone.setOnline(true)],
  ['coming to the foreground', () => fixture.phone.setForeground(true)],
  ['pull-to-refresh', () => fixture.phone.syncNow()],
  ['a launch', () => fixture.phone.restart()],
])('%s syncs at once during an hourly backoff', async (_, triggerSync) => {
  const catchId = await captureUntilHourlyBackoff();

  await triggerSync();
  await fixture.phone.waitUntilIdle();

  expect(await getStatus(catchId)).toBe('measured');
});

test('a failure just after reconnecting is retried in 30 s', async () => {
  const {phone} = fixture;
  const catchId = await captureUntilHourlyBackoff();
  phone.network.chooseFault = () => 'drop_request';
  phone.setOnline(true);
  await phone.waitUntilIdle();
  phone.network.chooseFault = undefined;

  await phone.advanceTime(30 * SECOND_MS);

  expect(await getStatus(catchId)).toBe('measured');
});

test('a failed pull-to-refresh does not lengthen the backoff', async () => {
  const {phone} = fixture;
  phone.setOnline(false);
  const catchId = await fixture.capture();
  await phone.syncNow();
  await phone.syncNow();
  phone.network.isOffline = false;

  await phone.advanceTime(30 * SECOND_MS);

  expect(await getStatus(catchId)).toBe('measured');
});

test('syncs although the phone reports itself offline', async () => {
  jest
    .spyOn(fixture.phone.context.device.connectivity, 'isOnline')
    .mockReturnValue(false);
  expect(await getStatus(await fixture.capture())).toBe('measured');
});

test('a clock that is set back does not postpone a retry', async () => {
  const {phone} = fixture;
  const catchId = await captureUntilHourlyBackoff();
  phone.setForeground(false);

  phone.clock.timeMs -= 365 * 24 * HOUR_MS;
  await phone.restart();
  await phone.waitUntilIdle();

  expect(await getStatus(catchId)).toBe('measured');
});

test('an upload that always fails blocks no other catch', async () => {
  const {phone} = fixture;
  phone.setOnline(false);
  const failingId = await fixture.capture();
  const laterId = await fixture.capture();
  const {transfers} = phone.context.device;
  const {uploadFile} = transfers;
  transfers.uploadFile = request =>
    request.fileName.includes(failingId)
      ? Promise.reject(new Error('reset'))
      : uploadFile(request);

  phone.setOnline(true);
  await phone.waitUntilIdle();

  expect(await getStatus(failingId)).toBe('pending');
  expect(await getStatus(laterId)).toBe('measured');
});

describe('with ten queued catches', () => {
  beforeEach(async () => {
    fixture.phone.setOnline(false);
    for (let index = 0; index < 10; index++) {
      await fixture.capture();
    }
    fixture.phone.network.requestLog.length = 0;
  });

  test('uploads one file at a time', async () => {
    const {phone} = fixture;
    const startedCounts: number[] = [];
    phone.network.beforeResponse = route =>
      route === UPLOAD && startedCounts.push(fixture.countRequests(UPLOAD));

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(startedCounts).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('a sync without a connection ends after three requests', async () => {
    const {phone} = fixture;

    await phone.syncNow();

    expect(phone.network.requestLog).toHaveLength(3);
    expect(phone.context.sync.status.value.lastFailure?.kind).toBe('network');
  });

  test('a new capture is uploaded before the rest of the backlog', async () => {
    const {phone} = fixture;
    let newCatchId: string | undefined;
    phone.network.beforeResponse = async () => {
      newCatchId ??= await phone.capture(await createPlainJpeg());
    };

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(fixture.listServerCatches()).toHaveLength(11);
    expect(fixture.listServerCatches()[1].id).toBe(newCatchId);
  });
});

describe('while the server is measuring', () => {
  beforeEach(() => fixture.api.store.setSwitches({isMeasuringPaused: true}));

  test('polls for the result without sending the file again', async () => {
    const {phone, api} = fixture;
    const catchId = await fixture.capture();
    await phone.advanceTime(2 * SECOND_MS);
    expect(await getStatus(catchId)).toBe('measuring');

    api.store.setSwitches({isMeasuringPaused: false});
    await phone.advanceTime(2 * SECOND_MS);

    expect(await getStatus(catchId)).toBe('measured');
    expect(fixture.countRequests(UPLOAD)).toBe(1);
  });

  test('stops polling after the result', async () => {
    const {phone, api} = fixture;
    await fixture.capture();
    api.store.setSwitches({isMeasuringPaused: false});
    await phone.advanceTime(2 * SECOND_MS);
    phone.network.requestLog.length = 0;

    await phone.advanceTime(HOUR_MS);

    expect(phone.network.requestLog).toEqual([]);
  });
});

describe('when the weather comes after the measurement', () => {
  const setServerWeather = weather => {
    const [record] = fixture.listServerCatches();
    fixture.api.store.putRecord(
      fixture.phone.context.accountId,
      'catch',
      record.id,
      {...record, weather},
    );
  };

  const captureWithoutWeather = () => {
    fixture.phone.network.beforeResponse = route =>
      route === UPLOAD && setServerWeather(null);
    return fixture.capture({location: {lat: 46, lon: -94}});
  };

  test('a poll fetches it', async () => {
    const {phone} = fixture;
    const catchId = await captureWithoutWeather();
    expect((await phone.findCatch(catchId))?.weather).toBeNull();

    setServerWeather(CANNED_WEATHER);
    await phone.advanceTime(2 * SECOND_MS);

    expect((await phone.findCatch(catchId))?.weather).toEqual(CANNED_WEATHER);
  });

  test('polling ends after three tries', async () => {
    const {phone} = fixture;
    await captureWithoutWeather();
    phone.network.requestLog.length = 0;

    for (let index = 0; index < 6; index++) {
      await phone.advanceTime(2 * SECOND_MS);
    }

    expect(phone.network.requestLog).toHaveLength(3);
  });
});
