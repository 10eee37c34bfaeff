import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../../../../src/localization/strings';
import { radii, spacing } from '../../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../../src/styles/theme';
import type { Section } from '../../navigation/routes';
import { AppLogo } from '../AppLogo';
import { AppText } from '../AppText';
import { IconTile, type IconTileProps } from '../IconTile';
import { PressableArea } from '../PressableArea';

const MENU_ITEMS: ({ section: Section } & IconTileProps)[] = [
  { section: 'bookmarks', icon: 'bookmark', color: 'accent' },
  { section: 'history', icon: 'history', color: 'teal' },
  { section: 'settings', icon: 'cog', color: 'violet' },
];

interface DrawerMenuProps {
  currentSection: Section;
  onSelect(section: Section): void;
  footer: ReactNode;
}

export function DrawerMenu({
  currentSection,
  onSelect,
  footer,
}: DrawerMenuProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.menu,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <View style={styles.brand}>
        <AppLogo size={44} />
        <AppText variant="title">{strings.common.appName}</AppText>
      </View>
      <View role="tablist" style={styles.items}>
        {MENU_ITEMS.map(({ section, icon, color }) => {
          const isSelected = section === currentSection;
          return (
            <PressableArea
              key={section}
              role="tab"
              aria-label={strings.common[section]}
              aria-selected={isSelected}
              onPress={() => onSelect(section)}
              style={[styles.item, isSelected && styles.selectedItem]}
            >
              <IconTile icon={icon} color={isSelected ? 'onAccent' : color} />
              <AppText
                variant="button"
                color={isSelected ? 'onAccent' : 'text'}
                style={styles.label}
              >
                {strings.common[section]}
              </AppText>
            </PressableArea>
          );
        })}
      </View>
      <View style={styles.footer}>{footer}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    menu: { flexGrow: 1 },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.lg,
      paddingBottom: spacing.xl,
    },
    items: {
      flexGrow: 1,
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    item: {
      flexDirection: 'row',
      gap: spacing.md,
      minHeight: 56,
      paddingHorizontal: spacing.md,
      borderRadius: radii.card,
    },
    selectedItem: { backgroundColor: colors.accent },
    label: { flex: 1 },
    footer: {
      marginHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);
