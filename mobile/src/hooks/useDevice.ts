import { createContext } from 'react';

import type { Device } from '../device/types';
import { useRequiredContext } from './useRequiredContext';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = (): Device => useRequiredContext(DeviceContext);
