import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppStore } from '../../../../src/hooks/useStore';
import { watchColors } from '../../../../src/styles/colors';
import { TRANSITION_DURATION_MS } from '../../../../src/styles/sizes';
import { selectComplicationFavorite } from '../complication/selectComplicationFavorite';
import type { ComplicationTap } from '../complication/useComplicationTap';
import { TextEntryProvider } from '../components/keyboard/TextEntryProvider';
import { AccountScreen } from '../screens/AccountScreen';
import { BookmarksScreen } from '../screens/BookmarksScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { ClearHistoryScreen } from '../screens/ClearHistoryScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SearchProviderScreen } from '../screens/SearchProviderScreen';
import { SettingChoiceScreen } from '../screens/SettingChoiceScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignOutScreen } from '../screens/SignOutScreen';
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
export function WatchNavigator({
  complicationTap,
}: {
  complicationTap: ComplicationTap | null;
}): ReactElement {
  const store = useAppStore();
  const navigationRef = useNavigationContainerRef<WatchRoutes>();
  const [isReady, setIsReady] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'default';

  useEffect(() => {
    if (!isReady || complicationTap === null) {
      return;
    }
    const favorite = selectComplicationFavorite(store.getState());
    navigationRef.resetRoot({
      routes: favorite
        ? [{ name: 'Home' }, { name: 'Browser', params: { url: favorite.url } }]
        : [{ name: 'Home' }],
    });
    complicationTap.markHandled();
  }, [isReady, complicationTap, navigationRef, store]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={DarkTheme}
      onReady={() => setIsReady(true)}
    >
      <TextEntryProvider>
        <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Browser" getComponent={() => BrowserScreen} />
          <Stack.Screen name="TextEntry" getComponent={() => TextEntryScreen} />
          <Stack.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
          <Stack.Screen name="History" getComponent={() => HistoryScreen} />
          <Stack.Screen
            name="ClearHistory"
            getComponent={() => ClearHistoryScreen}
          />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen
            name="SearchProvider"
            getComponent={() => SearchProviderScreen}
          />
          <Stack.Screen
            name="SettingChoice"
            getComponent={() => SettingChoiceScreen}
          />
          <Stack.Screen name="Account" getComponent={() => AccountScreen} />
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="SignOut" getComponent={() => SignOutScreen} />
        </Stack.Navigator>
      </TextEntryProvider>
    </NavigationContainer>
  );
}
