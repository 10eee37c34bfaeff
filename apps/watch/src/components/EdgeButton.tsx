import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { TouchTarget } from '../../../../src/components/shared/TouchTarget';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import { spacing } from '../../../../src/styles/sizes';
import { useScreenShape } from '../hooks/useScreenShape';
import { buttonColors, type ButtonVariant } from '../styles/buttonColors';
import { MAX_CONTROL_FONT_SCALE, textStyles } from '../styles/textStyles';

export const EDGE_BUTTON_MARGIN = 3;
const DEFAULT_HEIGHT = 45;
/** The height of the top corners, as a fraction of the button's height. */
const CORNER_RATIO = 0.42;
/** Keeps the half ellipse inside the circle whose chord gives its width. */
const CHORD_RATIO = 0.8;

interface EdgeButtonProps {
  label: string;
  /** Shown instead of `label`, which screen readers still announce. */
  icon?: IconName;
  /** Of the visible shape. The touch target extends upward to its minimum size. */
  height?: number;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A screen's last action. On a round screen it follows the bottom curve. */
export function EdgeButton({
  label,
  icon,
  height = DEFAULT_HEIGHT,
  variant = 'primary',
  isDisabled,
  style,
  onPress,
}: EdgeButtonProps): ReactElement {
  const screen = useScreenShape();
  const colors = buttonColors[isDisabled ? 'neutral' : variant];
  const width = screen.isRound
    ? getCurvedWidth(height, screen.width)
    : screen.width - 2 * spacing.xl;

  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <Svg width={width} height={height} fill={colors.background}>
        {screen.isRound ? (
          <Path d={getCurvedPath(width, height)} />
        ) : (
          <Rect width={width} height={height} rx={height / 2} />
        )}
      </Svg>
      <View style={[styles.content, { height }]}>
        {icon ? (
          <Icon name={icon} size={20} color={colors.label} />
        ) : (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={[textStyles.label, styles.label, { color: colors.label }]}
          >
            {label}
          </Text>
        )}
      </View>
    </TouchTarget>
  );
}

function getCurvedWidth(height: number, screenDiameter: number): number {
  const sagitta = height * (1 - CORNER_RATIO) + EDGE_BUTTON_MARGIN;
  const chord = 2 * Math.sqrt(sagitta * (screenDiameter - sagitta));
  return Math.round(chord * CHORD_RATIO);
}

/** Two rounded top corners above a half ellipse. */
function getCurvedPath(width: number, height: number): string {
  const corner = height * CORNER_RATIO;
  return [
    `M${corner} 0 H${width - corner}`,
    `A${corner} ${corner} 0 0 1 ${width} ${corner}`,
    `A${width / 2} ${height - corner} 0 0 1 0 ${corner}`,
    `A${corner} ${corner} 0 0 1 ${corner} 0 Z`,
  ].join(' ');
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    justifyContent: 'flex-end',
    paddingBottom: EDGE_BUTTON_MARGIN,
  },
  content: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: EDGE_BUTTON_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontWeight: '700' },
});
