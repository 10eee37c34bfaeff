import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type { Bookmark } from '../../../../src/bookmarks/bookmarksSlice';

/** The parts of the app that the drawer switches between. */
export type Section = 'bookmarks' | 'history' | 'settings';

export type PhoneRoutes = {
  Sections: { section: Section };
  /** Without a bookmark, the editor creates one. */
  BookmarkEditor: { bookmark?: Bookmark };
  SearchProvider: undefined;
  Import: undefined;
  Privacy: undefined;
  Account: undefined;
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email: string };
  DeleteAccount: undefined;
};

export type PhoneNavigation = StackNavigationProp<PhoneRoutes>;

export type PhoneScreenProps<Name extends keyof PhoneRoutes> = StackScreenProps<
  PhoneRoutes,
  Name
>;

export interface SectionScreenProps {
  onOpenDrawer(): void;
}
