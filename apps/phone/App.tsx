import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { PhoneServices } from '../../src/services/Services';
import { PhoneServicesContext } from '../../src/services/ServicesContext';

export function App({ services }: { services: PhoneServices }): ReactElement {
  return (
    <PhoneServicesContext value={services}>
      <GestureHandlerRootView />
    </PhoneServicesContext>
  );
}
