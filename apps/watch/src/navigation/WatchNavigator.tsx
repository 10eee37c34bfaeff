import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { watchColors } from '../../../../src/styles/colors';
import { TRANSITION_DURATION_MS } from '../../../../src/styles/sizes';
import { TextEntryProvider } from '../components/keyboard/useTextEntry';
import { BrowserScreen } from '../screens/BrowserScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { TextEntryScreen } from '../screens/TextEntryScreen';
import type { WatchRoutes } from './routes';

const Stack = createStackNavigator<WatchRoutes>();

const TRANSITION = {
  animation: 'timing',
  config: { duration: TRANSITION_DURATION_MS },
} as const;

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // `WatchScreen` handles the swipe, because a screen can override its action.
  gestureEnabled: false,
  cardStyle: { flex: 1, backgroundColor: watchColors.background },
  cardStyleInterpolator: CardStyleInterpolators.forHorizontalIOS,
  transitionSpec: { open: TRANSITION, close: TRANSITION },
};

/** With inline requires, `getComponent` evaluates a screen on its first visit. */
export function WatchNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={DarkTheme}>
      <TextEntryProvider>
        <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Browser" getComponent={() => BrowserScreen} />
          <Stack.Screen name="TextEntry" getComponent={() => TextEntryScreen} />
        </Stack.Navigator>
      </TextEntryProvider>
    </NavigationContainer>
  );
}
