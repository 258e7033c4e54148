import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import MapView, {Marker} from 'react-native-maps';
import type {MapViewProps} from '../mapView';
import {NativeMapView} from './NativeMapView';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react').Component {
    animateCamera = mockAnimateCamera;
    getCamera = async () => ({
      center: {latitude: 46, longitude: -112},
      zoom: 9,
    });
    render() {
      return this.props.children;
    }
  },
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const center = {lat: 45, lon: -111};
const props: MapViewProps = {
  targetCamera: {center, zoom: 12},
  markers: [
    {
      id: 'pin',
      coordinates: center,
      icon: <View />,
      anchor: 'bottom',
      accessibilityLabel: 'Pin',
    },
  ],
  polylines: [],
  isDark: false,
  onCameraChange: jest.fn(),
  onPress: jest.fn(),
};

const getMap = () => screen.UNSAFE_getByType(MapView);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<NativeMapView {...props} />);
});

test('uses Google Maps without the toolbar that opens a pin in another app', () => {
  expect(getMap().props).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
  });
});

test('a target that arrives before the map is ready is applied once it is', () => {
  screen.rerender(
    <NativeMapView {...props} targetCamera={{center, zoom: 15}} />,
  );
  fireEvent(getMap(), 'mapReady');

  expect(mockAnimateCamera.mock.calls).toMatchObject([
    [{center: {latitude: 45, longitude: -111}, zoom: 15}, {}],
  ]);
});

test('reports the camera after a gesture', async () => {
  await getMap().props.onRegionChangeComplete({}, {isGesture: true});

  expect(props.onCameraChange).toHaveBeenCalledWith(
    {center: {lat: 46, lon: -112}, zoom: 9},
    true,
  );
});

test('a press on a marker is not a press on the map', () => {
  const coordinate = {latitude: 45, longitude: -111};
  getMap().props.onPress({nativeEvent: {coordinate, action: 'marker-press'}});
  getMap().props.onPress({nativeEvent: {coordinate, action: 'press'}});

  expect(jest.mocked(props.onPress!).mock.calls).toEqual([[center]]);
});

test('a marker stops being rasterized once it is drawn', () => {
  act(() => jest.advanceTimersByTime(500));

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});
