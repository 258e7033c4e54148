import {
  act,
  cleanupAsync,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {BackHandler, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {createPhoneFixture} from '../dev/headless-phone/phoneFixture';
import {baseApi} from './api/baseApi';
import {App} from './App';
import {getAppServices} from './appServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Metro loads this entry from its source, whereas Jest would load a build without worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The first render loads React Native's lazy modules, which Jest may have to compile.
jest.setTimeout(300_000);
const WAIT_OPTIONS = {timeout: 30_000, interval: 250};

let device: any;

afterEach(async () => {
  const {session, store} = getAppServices(device);
  await cleanupAsync();
  // Cancels RTK Query's cache timers, which would keep Jest running.
  store.dispatch(baseApi.util.resetApiState());
  await session.close();
});

const fixture = createPhoneFixture();

/** A camera that never delivers its photo. */
const StalledCameraView = ({ref, ...viewProps}: any) => {
  useImperativeHandle(ref, () => ({takePhoto: () => new Promise(() => {})}));
  return <View {...viewProps} testID="camera" />;
};

/** Renders the app with React Native's own components, on a phone that has one catch. */
const renderApp = async () => {
  const {phone} = fixture;
  await fixture.capture({location: {lat: 45, lon: -111}});
  await phone.restart();
  const grantPermission = async () => 'granted';
  device = {
    ...phone.context.device,
    CameraView: StalledCameraView,
    DatePicker: View,
    Gradient: View,
    MapView: View,
    links: {getInitialUrl: async () => null, subscribe: () => () => {}},
    location: {
      getCurrentFix: async () => null,
      watchFixes: () => () => {},
      startBackgroundUpdates: async () => {},
      stopBackgroundUpdates: async () => {},
    },
    motion: {useGravity: () => useSharedValue({x: 0, y: 0, z: -9.81})},
    permissions: {
      checkPermission: grantPermission,
      requestPermission: grantPermission,
    },
    region: {getLanguageTags: () => ['en-US'], getCountryCode: () => 'US'},
  };
  await phone.session.close();
  render(<App device={device} />);
  await screen.findByTestId('catch-tile', {}, WAIT_OPTIONS);
};

const findControl = async (name: string | RegExp) =>
  (await screen.findAllByRole(/button|tab/, {name}, WAIT_OPTIONS)).at(-1)!;

/** A string outside <Text> renders in a browser, but is an error on a phone. */
const listStringsOutsideText = () =>
  screen.UNSAFE_root.findAll(
    ({type}) => typeof type === 'string' && type !== 'Text',
  )
    .flatMap(({children}) => children)
    .filter(child => typeof child === 'string');

test.each([
  ['Catch Detail', [/^Largemouth bass/], 'Verified'],
  ['the filter drawer', [/^Filters/], 'Dates'],
  ['Statistics', ['Statistics'], 'Personal bests'],
  ['Capture', ['Capture'], 'Video'],
  ['an open trip', [/^Trip/, /^Start/], 'Elevation gain'],
  ['Contest Editor', [/^Contests/, /^Create/], 'Scoring'],
  ['Post Editor', [/^Posts/, 'New post'], 'Publish'],
  ['Sign-in Methods', ['Settings', /^Sign-in Methods/], 'Emails'],
  ['Manage Products', ['Settings', /^Manage Products/], 'In use'],
  ['Data Sharing', ['Settings', /^Data Sharing/], 'Day'],
])('renders %s with native components', async (_, controls, expectedText) => {
  await renderApp();

  for (const name of controls) {
    await fireEventAsync.press(await findControl(name));
  }
  await screen.findAllByText(expectedText, {}, WAIT_OPTIONS);

  expect(listStringsOutsideText()).toEqual([]);
});

describe("Android's back button", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => act(async () => addListener.mock.lastCall![1]());

  beforeEach(async () => {
    await renderApp();
    await fireEventAsync.press(await findControl('Capture'));
    await fireEventAsync(
      await screen.findByTestId('camera', {}, WAIT_OPTIONS),
      'ready',
    );
  });

  test('closes an idle Capture', async () => {
    await pressBack();

    expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
  });

  test('keeps the camera mounted until it has delivered its photo', async () => {
    await fireEventAsync.press(await findControl('Take photo'));

    await pressBack();

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});
