import {createContext} from 'react';
import {useRequiredContext} from '../helpers/useRequiredContext';
import type {DeviceServices} from './deviceServices';

export const DeviceContext = createContext<DeviceServices | null>(null);

export const useDevice = (): DeviceServices =>
  useRequiredContext(DeviceContext, 'DeviceContext');
