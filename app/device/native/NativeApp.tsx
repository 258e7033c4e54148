import {App} from '../../App';
import type {DeviceServices} from '../deviceServices';
import {createNativeDevice} from './nativeDevice';

interface NativeAppProps {
  /** The TAILSPAN_API_URL build setting, from MainActivity or AppDelegate. */
  apiUrl: string;
}

// One per process: Android remounts the root whenever it recreates the activity.
let device: DeviceServices | undefined;

export const NativeApp = ({apiUrl}: NativeAppProps) => {
  device ??= createNativeDevice(apiUrl);
  return <App device={device} />;
};
