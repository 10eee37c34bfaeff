import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeProvider } from '../../src/components/RuntimeProvider';
import { ToastProvider } from '../../src/components/shared/Toast';
import type { WatchServices } from '../../src/services/Services';
import { WatchServicesContext } from '../../src/services/ServicesContext';
import { watchColors } from '../../src/styles/colors';
import { PaletteContext } from '../../src/styles/theme';
import { ComplicationPublisher } from './src/complication/ComplicationPublisher';
import { useComplicationTap } from './src/complication/useComplicationTap';
import { WatchToast } from './src/components/WatchToast';
import { WriteFailureNotifier } from './src/components/WriteFailureNotifier';
import { WatchNavigator } from './src/navigation/WatchNavigator';
import { LoadingScreen } from './src/screens/LoadingScreen';
import { RecoveryScreen } from './src/screens/RecoveryScreen';

export function App({ services }: { services: WatchServices }): ReactElement {
  const complicationTap = useComplicationTap(services.deepLinks);

  // The system may have killed the previous process during a browsing session.
  useEffect(() => {
    services.clearBrowsingData();
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <WatchServicesContext value={services}>
          <PaletteContext value={watchColors}>
            <RuntimeProvider
              services={services}
              LoadingScreen={LoadingScreen}
              FailureScreen={RecoveryScreen}
            >
              <ToastProvider ToastView={WatchToast}>
                <WatchNavigator complicationTap={complicationTap} />
                <WriteFailureNotifier />
                <ComplicationPublisher />
              </ToastProvider>
            </RuntimeProvider>
          </PaletteContext>
        </WatchServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: watchColors.background },
});
