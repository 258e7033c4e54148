import {persistStore} from 'redux-persist';
import {resetApiOnSignOut} from './api/baseApi';
import type {DeviceServices} from './device/deviceServices';
import {createSession} from './session/session';
import {createAppStore} from './store/store';
import {systemClock} from './sync/clock';

const createAppServices = (device: DeviceServices) => {
  const session = createSession({device, clock: systemClock});
  const store = createAppStore(device.keyValueStorage, session);
  resetApiOnSignOut(session, store.dispatch);
  return {session, store, persistor: persistStore(store)};
};

const servicesByDevice = new WeakMap<
  DeviceServices,
  ReturnType<typeof createAppServices>
>();

/** Creates the services once per device, because Android remounts the root within one process. */
export const getAppServices = (device: DeviceServices) => {
  const services = servicesByDevice.get(device) ?? createAppServices(device);
  servicesByDevice.set(device, services);
  return services;
};
