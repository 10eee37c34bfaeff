import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View, type AccessibilityProps } from 'react-native';
import { TouchTarget } from '../../../../src/components/shared/TouchTarget';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import { watchColors } from '../../../../src/styles/colors';
import { radii } from '../../../../src/styles/sizes';
import { useScreenShape } from '../hooks/useScreenShape';
import { textStyles } from '../styles/textStyles';

export const ROW_MARGIN = 10;
const NARROW_WIDTH_LIMIT = 210;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  titleLineCount?: number;
  maxTitleFontScale?: number;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isHighlighted?: boolean;
  testID?: string;
  onPress(): void;
}

export function ListRow({
  title,
  detail,
  titleLineCount = 2,
  maxTitleFontScale,
  icon,
  leading,
  trailing,
  isHighlighted,
  ...pressableProps
}: ListRowProps): ReactElement {
  const { width, isRound } = useScreenShape();
  return (
    <TouchTarget
      aria-label={detail ? `${title}, ${detail}` : title}
      {...pressableProps}
      style={[
        styles.row,
        width < NARROW_WIDTH_LIMIT && styles.narrowRow,
        !isRound && styles.rectangularRow,
        !leading && !icon && styles.rowWithoutIcon,
        isHighlighted && styles.highlightedRow,
      ]}
    >
      {leading ??
        (icon && <Icon name={icon} size={22} color={watchColors.accent} />)}
      <View style={styles.texts}>
        <Text
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={maxTitleFontScale}
          style={[textStyles.label, styles.text]}
        >
          {title}
        </Text>
        {detail ? (
          <Text numberOfLines={1} style={[textStyles.detail, styles.text]}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: ROW_MARGIN,
    marginVertical: 2,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: watchColors.card,
  },
  narrowRow: { gap: 6, paddingHorizontal: 10 },
  rectangularRow: { marginHorizontal: 7 },
  rowWithoutIcon: { paddingLeft: 16 },
  highlightedRow: { backgroundColor: watchColors.accentContainer },
  texts: { flex: 1 },
  // A right-to-left title stays beside its icon and above its detail.
  text: { textAlign: 'left' },
});
