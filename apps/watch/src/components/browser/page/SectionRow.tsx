import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TouchTarget } from '../../../../../../src/components/shared/TouchTarget';
import {
  Icon,
  type IconName,
} from '../../../../../../src/components/shared/Icon';
import { strings } from '../../../../../../src/localization/strings';
import type {
  SectionBlock,
  SectionRole,
} from '../../../../../../src/page/pageModel';
import { watchColors } from '../../../../../../src/styles/colors';
import { radii, spacing } from '../../../../../../src/styles/sizes';
import { usePageContext } from './PageContext';

const ROLE_ICONS: Record<SectionRole, IconName> = {
  navigation: 'menu',
  header: 'page-layout-header',
  footer: 'page-layout-footer',
  sidebar: 'page-layout-sidebar-right',
  search: 'magnify',
  sharing: 'share-variant',
  details: 'text-short',
};

interface SectionRowProps {
  section: SectionBlock;
  isExpanded: boolean;
}

export function SectionRow({
  section,
  isExpanded,
}: SectionRowProps): ReactElement {
  const { setSectionExpanded, styles: pageStyles } = usePageContext();
  const label = section.label || strings.browser.sections[section.role];
  const color = isExpanded
    ? watchColors.onAccentContainer
    : watchColors.secondaryText;
  return (
    <TouchTarget
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => setSectionExpanded(section.id, !isExpanded)}
      style={styles.target}
    >
      <View style={[styles.pill, isExpanded && styles.expandedPill]}>
        <Icon name={ROLE_ICONS[section.role]} size={16} color={color} />
        <Text
          numberOfLines={section.role === 'details' ? undefined : 2}
          style={[pageStyles.body, styles.label, { color }]}
        >
          {label}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color={color}
        />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  // Slimmer than its touch target, so that it recedes behind the page's content.
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: watchColors.card,
  },
  expandedPill: { backgroundColor: watchColors.accentContainer },
  label: { flex: 1 },
});
