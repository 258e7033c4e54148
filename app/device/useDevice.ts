import {createContext, useContext} from 'react';
import type {DeviceServices} from './deviceServices';

export const DeviceContext = createContext<DeviceServices | null>(null);

export const useDevice = (): DeviceServices => {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice was called outside a DeviceContext provider');
  }
  return device;
};
