import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isScreenRound(): boolean;
  hasWebView(): boolean;
  playHapticTick(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchDevice');
