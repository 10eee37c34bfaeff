import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Drawer } from '../components/drawer/Drawer';
import { DrawerMenu } from '../components/drawer/DrawerMenu';
import { SyncStatusRow } from '../components/sync/SyncIndicators';
import { useHardwareBack } from '../hooks/useHardwareBack';
import type { PhoneScreenProps, Section } from '../navigation/routes';
import { BookmarksScreen } from './BookmarksScreen';
import { HistoryScreen } from './HistoryScreen';
import { SettingsScreen } from './SettingsScreen';

const SECTION_SCREENS = {
  bookmarks: BookmarksScreen,
  history: HistoryScreen,
  settings: SettingsScreen,
};

/** The stack's first screen: the drawer and the section that it selects. */
export function SectionsScreen({
  navigation,
  route,
}: PhoneScreenProps<'Sections'>): ReactElement {
  const { section } = route.params;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const SectionScreen = SECTION_SCREENS[section];

  useHardwareBack(
    useCallback(() => {
      if (isDrawerOpen) {
        setIsDrawerOpen(false);
        return true;
      }
      if (section !== 'bookmarks') {
        navigation.setParams({ section: 'bookmarks' });
        return true;
      }
      return false;
    }, [isDrawerOpen, navigation, section]),
  );

  function changeDrawerState(isOpen: boolean): void {
    Keyboard.dismiss();
    setIsDrawerOpen(isOpen);
  }

  function selectSection(nextSection: Section): void {
    setIsDrawerOpen(false);
    navigation.setParams({ section: nextSection });
  }

  function openAccount(): void {
    setIsDrawerOpen(false);
    navigation.navigate('Account');
  }

  return (
    <Drawer
      isOpen={isDrawerOpen}
      onOpenChange={changeDrawerState}
      panel={
        <DrawerMenu
          currentSection={section}
          onSelect={selectSection}
          footer={<SyncStatusRow onPress={openAccount} />}
        />
      }
    >
      <SectionScreen onOpenDrawer={() => changeDrawerState(true)} />
    </Drawer>
  );
}
