import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isAvailable(): boolean;
  /** Resolves to null when the user cancels. */
  requestText(label: string): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemKeyboard');
