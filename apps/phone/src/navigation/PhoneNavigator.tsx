import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '../../../../src/styles/theme';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CreateAccountScreen } from '../screens/account/CreateAccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { BookmarkEditorScreen } from '../screens/BookmarkEditorScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { SectionsScreen } from '../screens/SectionsScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SearchProviderScreen } from '../screens/SearchProviderScreen';
import type { PhoneRoutes } from './routes';

const Stack = createStackNavigator<PhoneRoutes>();

export function PhoneNavigator(): ReactElement {
  const { background } = usePalette();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        <Stack.Screen
          name="Sections"
          component={SectionsScreen}
          initialParams={{ section: 'bookmarks' }}
        />
        <Stack.Screen name="BookmarkEditor" component={BookmarkEditorScreen} />
        <Stack.Screen name="SearchProvider" component={SearchProviderScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
