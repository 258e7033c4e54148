import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {createNativeLocation} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  isRunning: jest.fn(),
}));

const NOTIFICATION = {title: 'Recording', description: 'Open to stop'};

const startWatch = (platform: 'ios' | 'android') => {
  jest.replaceProperty(Platform, 'OS', platform);
  const location = createNativeLocation();
  const listener = jest.fn();
  location.watchFixes(listener);
  return {location, listener};
};

const getWatchArguments = () =>
  (Geolocation.watchPosition as jest.Mock).mock.lastCall;

const emitPosition = (coords = {}) =>
  getWatchArguments()[0]({
    timestamp: Date.now() + 0.25,
    coords: {
      latitude: 45,
      longitude: -111,
      altitude: 1500,
      accuracy: 5,
      ...coords,
    },
  });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

test('asks for every fix at high accuracy', () => {
  startWatch('android');

  expect(getWatchArguments()[2]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
  });
});

test('converts a position to a fix with a whole timestamp', () => {
  const {listener} = startWatch('ios');
  emitPosition();

  expect(listener).toHaveBeenCalledWith({
    t: Date.now(),
    lat: 45,
    lon: -111,
    altM: 1500,
    accuracyM: 5,
  });
});

test.each([
  ['android', {altitude: 0}],
  ['ios', {altitudeAccuracy: -1}],
] as const)('a missing altitude on %s is null', (platform, coords) => {
  const {listener} = startWatch(platform);
  emitPosition(coords);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({altM: null}));
});

test('reading the current fix leaves a running watch alone', async () => {
  const {location} = startWatch('ios');
  const currentFix = location.getCurrentFix();
  emitPosition();
  await currentFix;

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test('a watch never prompts for permission', () => {
  startWatch('ios');

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

test('iOS restarts the watch with the configuration that allows background updates', async () => {
  await startWatch('ios').location.startBackgroundUpdates(NOTIFICATION);

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({
      authorizationLevel: 'always',
      skipPermissionRequests: false,
    }),
  );
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('iOS keeps its watch through a lost signal', () => {
  startWatch('ios');
  getWatchArguments()[1]({code: 2});
  jest.advanceTimersByTime(600_000);

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test('Android restarts a watch that stays silent', () => {
  startWatch('android');
  jest.advanceTimersByTime(65_000);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('Android records in a foreground service of type location', async () => {
  await startWatch('android').location.startBackgroundUpdates(NOTIFICATION);

  expect(BackgroundService.start).toHaveBeenCalledWith(
    expect.any(Function),
    expect.objectContaining({
      taskTitle: 'Recording',
      foregroundServiceType: ['location'],
    }),
  );
});

test('Android does not restart a running service', async () => {
  jest.mocked(BackgroundService.isRunning).mockReturnValueOnce(true);
  await startWatch('android').location.startBackgroundUpdates(NOTIFICATION);

  expect(BackgroundService.start).not.toHaveBeenCalled();
});

test('Android stops the service with the background updates', async () => {
  await startWatch('android').location.stopBackgroundUpdates();

  expect(BackgroundService.stop).toHaveBeenCalled();
});
