import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SiteIcon } from '../../../../../src/components/shared/SiteIcon';
import type { PageLink } from '../../../../../src/store/recordFields';
import { spacing } from '../../../../../src/styles/sizes';
import { AppText } from '../AppText';
import { TILE_RADIUS_RATIO, TILE_SIZE } from '../IconTile';
import { PressableArea } from '../PressableArea';

/** The screen-reader equivalent of a swipe or a drag. */
export interface RowAction {
  name: string;
  label: string;
  onSelect(): void;
}

interface PageRowProps {
  page: PageLink;
  subtitle: string;
  /** Precedes the subtitle, in the accent colour. */
  badge?: string;
  onPress?(): void;
  pressHint?: string;
  actions?: RowAction[];
  /** The controls at the end of the row. */
  children: ReactNode;
}

export function PageRow({
  page,
  subtitle,
  badge,
  onPress,
  pressHint,
  actions = [],
  children,
}: PageRowProps): ReactElement {
  return (
    <View testID="page-row" style={styles.row}>
      <PressableArea
        aria-label={[page.title, subtitle, badge].filter(Boolean).join(', ')}
        accessibilityHint={pressHint}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={event =>
          actions
            .find(({ name }) => name === event.nativeEvent.actionName)
            ?.onSelect()
        }
        onPress={onPress}
        style={styles.page}
      >
        <SiteIcon
          url={page.url}
          title={page.title}
          size={TILE_SIZE}
          borderRadius={TILE_SIZE * TILE_RADIUS_RATIO}
        />
        <View style={styles.texts}>
          <AppText
            testID="page-title"
            variant="rowTitle"
            numberOfLines={1}
            style={styles.title}
          >
            {page.title}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {badge ? (
              <>
                <AppText variant="caption" color="accent" style={styles.badge}>
                  {badge}
                </AppText>
                {` · ${subtitle}`}
              </>
            ) : (
              subtitle
            )}
          </AppText>
        </View>
      </PressableArea>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  page: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
  // A right-to-left title also starts beside its icon.
  title: { textAlign: 'left' },
  badge: { fontWeight: '500' },
});
