import {createPhoneFixture} from '../../dev/headless-phone/phoneFixture';
import {HeadlessTracker} from '../../dev/replay/headlessTracker';
import {fetchTripPoints, openTripTable} from '../database/tables/trips';

const fixture = createPhoneFixture();
let receiver: HeadlessTracker;

beforeEach(() => {
  fixture.phone.setOnline(false);
  receiver = new HeadlessTracker(fixture.phone);
});

const startAndWalk = async () => {
  await receiver.tracker.startTrip();
  await receiver.travelNorth(0, 200);
};

const restartApp = async () => {
  await fixture.phone.restart();
  receiver = new HeadlessTracker(fixture.phone);
  await receiver.tracker.restoreTrip();
};

const setForeground = async (isForeground: boolean) => {
  fixture.phone.setForeground(isForeground);
  await new Promise(resolve => setImmediate(resolve));
};

describe('controls', () => {
  test('stopping saves the distance and duration', async () => {
    await startAndWalk();

    expect(await receiver.tracker.stopTrip()).toMatchObject({
      distanceM: expect.closeTo(200, -1),
      durationMs: 101_000,
    });
  });

  test('two taps on Start open one trip', async () => {
    await Promise.all([
      receiver.tracker.startTrip(),
      receiver.tracker.startTrip(),
    ]);

    expect(await openTripTable.count(fixture.phone.context.database)).toBe(1);
  });

  test('travel during a pause adds no line, distance or duration', async () => {
    await startAndWalk();
    await receiver.tracker.pauseTrip();
    await receiver.travelNorth(200, 400);
    await receiver.tracker.resumeTrip();
    await receiver.travelNorth(400, 600);

    expect(await receiver.tracker.stopTrip()).toMatchObject({
      route: [expect.any(String), expect.any(String)],
      distanceM: expect.closeTo(400, -1),
      durationMs: 202_000,
    });
  });

  test.each(['pauseTrip', 'stopTrip'] as const)(
    '%s releases the receiver and the service',
    async action => {
      await startAndWalk();
      await receiver.tracker[action]();

      expect([receiver.listener, receiver.isServiceRunning]).toEqual([
        undefined,
        false,
      ]);
    },
  );

  test('signing out releases the receiver and the service', async () => {
    await startAndWalk();
    await fixture.phone.session.signOut();
    await new Promise(resolve => setImmediate(resolve));

    expect([receiver.listener, receiver.isServiceRunning]).toEqual([
      undefined,
      false,
    ]);
  });
});

describe('catches', () => {
  const captureAndGetTripId = async () =>
    (await fixture.phone.findCatch(await fixture.capture()))!.tripId;

  test('a catch joins the active trip', async () => {
    await receiver.tracker.startTrip();

    expect(await captureAndGetTripId()).toBe(receiver.getLiveTrip().trip.id);
  });

  test('a catch joins a paused trip', async () => {
    await receiver.tracker.startTrip();
    await receiver.tracker.pauseTrip();

    expect(await captureAndGetTripId()).toBe(receiver.getLiveTrip().trip.id);
  });

  test('a catch after Stop joins no trip', async () => {
    await receiver.tracker.startTrip();
    await receiver.tracker.stopTrip();

    expect(await captureAndGetTripId()).toBeNull();
  });
});

describe('after the app is killed', () => {
  test('an active trip continues its line', async () => {
    await startAndWalk();
    await restartApp();
    await receiver.travelNorth(200, 400);

    expect(await receiver.tracker.stopTrip()).toMatchObject({
      route: [expect.any(String)],
      distanceM: expect.closeTo(400, -1),
    });
  });

  test('a paused trip stays paused', async () => {
    await startAndWalk();
    await receiver.tracker.pauseTrip();
    await restartApp();

    expect([receiver.getLiveTrip().trip.state, receiver.listener]).toEqual([
      'paused',
      undefined,
    ]);
  });

  test('a pause that had just ended is not bridged', async () => {
    await startAndWalk();
    await receiver.tracker.pauseTrip();
    await receiver.travelNorth(200, 400);
    await receiver.tracker.resumeTrip();
    await restartApp();
    await receiver.travelNorth(400, 600);

    expect((await receiver.tracker.stopTrip())!.distanceM).toBeCloseTo(400, -1);
  });

  test('a trip from the day before is paused at its last point', async () => {
    await startAndWalk();
    fixture.phone.clock.timeMs += 24 * 3_600_000;
    await restartApp();

    expect(receiver.getLiveTrip().trip.state).toBe('paused');
    expect(receiver.getLiveTrip().trip.previousDurationMs).toBeLessThanOrEqual(
      101_000,
    );
  });
});

describe('after the app is suspended', () => {
  test('a trip from the day before is paused at its last use', async () => {
    receiver.deniedPermissions = ['backgroundLocation'];
    await startAndWalk();
    await setForeground(false);
    fixture.phone.clock.timeMs += 24 * 3_600_000;

    await setForeground(true);
    await receiver.tracker.refreshAccess();

    expect(receiver.getLiveTrip().trip).toMatchObject({
      state: 'paused',
      previousDurationMs: 101_000,
    });
  });

  test('a long trip without location stays active while the app is in use', async () => {
    receiver.deniedPermissions = ['location'];
    await receiver.tracker.startTrip();
    fixture.phone.clock.timeMs += 13 * 3_600_000;
    await setForeground(false);

    await setForeground(true);
    await receiver.tracker.refreshAccess();

    expect(receiver.getLiveTrip().trip.state).toBe('active');
  });
});

describe('permissions', () => {
  test('with background location, a locked phone records in the service', async () => {
    await receiver.tracker.startTrip();
    await setForeground(false);
    await receiver.travelNorth(0, 200);

    expect(receiver.isServiceRunning).toBe(true);
    expect(receiver.getLiveTrip().distanceM).toBeGreaterThan(180);
  });

  test('without background location, a locked phone records nothing', async () => {
    receiver.deniedPermissions = ['backgroundLocation'];
    await receiver.tracker.startTrip();
    await setForeground(false);
    await receiver.travelNorth(0, 200);

    expect(receiver.getLiveTrip()).toMatchObject({
      access: 'foreground',
      distanceM: 0,
    });
  });

  test('a permission granted in the settings applies on return', async () => {
    receiver.deniedPermissions = ['location'];
    await receiver.tracker.startTrip();
    expect(receiver.getLiveTrip().access).toBe('denied');

    await setForeground(false);
    receiver.deniedPermissions = [];
    await setForeground(true);

    expect(receiver.getLiveTrip().access).toBe('background');
  });
});

test('points that a full disk refused are stored once there is space', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await receiver.tracker.startTrip();
  fixture.phone.storage.freeBytes = 0;
  await receiver.travelNorth(0, 100);
  expect(receiver.getLiveTrip().hasUnstoredPoints).toBe(true);

  fixture.phone.storage.freeBytes = 1e9;
  await receiver.travelNorth(100, 200);

  const {trip, route} = receiver.getLiveTrip();
  expect(
    await fetchTripPoints(fixture.phone.context.database, trip.id),
  ).toEqual(route);
  warn.mockRestore();
});
