import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Clears the cookie jar, the image caches and any WebView's data. */
  clear(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BrowsingData');
