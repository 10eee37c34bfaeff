import { useNavigation } from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';

export type ChoiceSettingName = 'keyboard' | 'complicationTarget' | 'textScale';

export type WatchRoutes = {
  Home: undefined;
  Browser: { url: string };
  TextEntry: undefined;
  Bookmarks: undefined;
  History: undefined;
  ClearHistory: undefined;
  Settings: undefined;
  SearchProvider: undefined;
  SettingChoice: { settingName: ChoiceSettingName };
  Account: undefined;
  SignIn: undefined;
  SignOut: undefined;
};

export type WatchScreenProps<RouteName extends keyof WatchRoutes> =
  StackScreenProps<WatchRoutes, RouteName>;

export function useWatchNavigation(): StackNavigationProp<WatchRoutes> {
  return useNavigation<StackNavigationProp<WatchRoutes>>();
}
