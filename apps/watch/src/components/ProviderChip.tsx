import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { TouchTarget } from '../../../../src/components/shared/TouchTarget';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectSearchProvider } from '../../../../src/settings/settingsSelectors';
import { watchColors } from '../../../../src/styles/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../../src/styles/sizes';
import { useScreenShape } from '../hooks/useScreenShape';
import { textStyles } from '../styles/textStyles';
import { Clock } from './Clock';

/** The longest provider name that fits on one line after "Search with". */
const MAX_INLINE_NAME_LENGTH = 10;
/** Larger text does not fit within the top curve of the screen. */
const MAX_FONT_SCALE = 1.15;

/**
 * The top of Home: the clock above a chip that names the search provider. A
 * chip that needs two lines takes the clock's space.
 */
export function ProviderChip({ onPress }: { onPress(): void }): ReactElement {
  const { name } = useAppSelector(selectSearchProvider);
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useScreenShape();
  const isInline = name.length <= MAX_INLINE_NAME_LENGTH && fontScale <= 1;
  const { searchWith } = strings.common;

  return (
    <View>
      {isInline && (
        <View style={styles.clock}>
          <Clock />
        </View>
      )}
      <TouchTarget
        aria-label={`${searchWith} ${name}`}
        onPress={onPress}
        style={[styles.target, isCompact && styles.compactTarget]}
      >
        <View style={[styles.chip, !isInline && styles.twoLineChip]}>
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.label, isCompact && styles.compactLabel]}
          >
            {`${searchWith}${isInline ? ' ' : '\n'}${name}`}
          </Text>
        </View>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { position: 'absolute', top: 6, left: 0, right: 0 },
  target: { height: 54, alignSelf: 'center', justifyContent: 'flex-end' },
  compactTarget: { height: MIN_TOUCH_SIZE },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: watchColors.accentContainer,
  },
  twoLineChip: { paddingHorizontal: 10, paddingVertical: 2 },
  label: { ...textStyles.caption, color: watchColors.onAccentContainer },
  compactLabel: { fontSize: 11, lineHeight: 13, letterSpacing: -0.1 },
});
