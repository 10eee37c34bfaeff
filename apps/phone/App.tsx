import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeProvider } from '../../src/components/RuntimeProvider';
import type { PhoneServices } from '../../src/services/Services';
import { PhoneServicesContext } from '../../src/services/ServicesContext';
import { phoneDarkColors, phoneLightColors } from '../../src/styles/colors';
import { PaletteContext } from '../../src/styles/theme';
import { ConfirmDialogProvider } from './src/components/ConfirmDialog';
import { SnackbarProvider } from './src/components/Snackbar';
import { PhoneNavigator } from './src/navigation/PhoneNavigator';
import { LoadingScreen } from './src/screens/LoadingScreen';
import { RecoveryScreen } from './src/screens/RecoveryScreen';

export function App({ services }: { services: PhoneServices }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? phoneDarkColors : phoneLightColors;

  return (
    <PhoneServicesContext value={services}>
      <PaletteContext value={colors}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <GestureHandlerRootView>
          {/* Neither iOS nor edge-to-edge Android resizes the window for the keyboard. */}
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.root, { backgroundColor: colors.background }]}
          >
            <SafeAreaProvider>
              <RuntimeProvider
                services={services}
                LoadingScreen={LoadingScreen}
                FailureScreen={RecoveryScreen}
              >
                <SnackbarProvider>
                  <ConfirmDialogProvider>
                    <PhoneNavigator />
                  </ConfirmDialogProvider>
                </SnackbarProvider>
              </RuntimeProvider>
            </SafeAreaProvider>
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </PaletteContext>
    </PhoneServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
