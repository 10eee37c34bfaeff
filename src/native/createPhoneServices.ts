import { Linking } from 'react-native';
import type { AppServices, PhoneServices } from '../services/Services';
import { createFileDialogs } from './createFileDialogs';

export function createPhoneServices(
  sharedServices: AppServices,
): PhoneServices {
  return {
    ...sharedServices,
    files: createFileDialogs(),
    openInBrowser: url => Linking.openURL(url),
  };
}
