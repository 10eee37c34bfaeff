import { Linking } from 'react-native';
import type { PhoneServices, Services } from '../services/Services';
import { createFileDialogs } from './createFileDialogs';

export function createPhoneServices(sharedServices: Services): PhoneServices {
  return {
    ...sharedServices,
    files: createFileDialogs(),
    openInBrowser: url => Linking.openURL(url),
  };
}
