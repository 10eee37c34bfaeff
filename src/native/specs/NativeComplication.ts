import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  showFavorite(
    initial: string,
    title: string,
    iconPngBase64: string | null,
  ): void;
  showGlobe(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Complication');
