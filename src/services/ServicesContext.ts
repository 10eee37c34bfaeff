import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { PhoneServices, WatchServices } from './Services';

export const WatchServicesContext = createContext<WatchServices | null>(null);
export const PhoneServicesContext = createContext<PhoneServices | null>(null);

export function useWatchServices(): WatchServices {
  return useRequiredContext(WatchServicesContext, 'WatchServicesContext');
}

export function usePhoneServices(): PhoneServices {
  return useRequiredContext(PhoneServicesContext, 'PhoneServicesContext');
}
