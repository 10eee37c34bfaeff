import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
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
import { PageCard } from './PageCard';
import { usePageContext } from './PageContext';

const ROLE_ICONS: Record<SectionRole, IconName> = {
  navigation: 'menu',
  header: 'page-layout-header',
  footer: 'page-layout-footer',
  sidebar: 'page-layout-sidebar-right',
  search: 'magnify',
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
    <PageCard
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => setSectionExpanded(section.id, !isExpanded)}
      style={isExpanded && styles.expanded}
    >
      <Icon name={ROLE_ICONS[section.role]} size={18} color={color} />
      <Text
        numberOfLines={section.role === 'details' ? undefined : 2}
        style={[pageStyles.body, styles.label, { color }]}
      >
        {label}
      </Text>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        color={color}
      />
    </PageCard>
  );
}

const styles = StyleSheet.create({
  expanded: { backgroundColor: watchColors.accentContainer },
  label: { flex: 1 },
});
