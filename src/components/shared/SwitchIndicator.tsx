import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii, TRANSITION_DURATION_MS } from '../../styles/sizes';
import { usePalette } from '../../styles/theme';

const BORDER_WIDTH = 2;
const DIMENSIONS = {
  regular: { width: 52, height: 32, thumbSize: 24 },
  small: { width: 32, height: 20, thumbSize: 14 },
};
const OFF_THUMB_SCALE = 0.7;

interface SwitchIndicatorProps {
  isOn: boolean;
  size?: keyof typeof DIMENSIONS;
}

/** Draws a switch. The row around it has the role and takes the press. */
export function SwitchIndicator({
  isOn,
  size = 'regular',
}: SwitchIndicatorProps): ReactElement {
  const colors = usePalette();
  const { width, height, thumbSize } = DIMENSIONS[size];

  const trackStyle = {
    width,
    height,
    paddingHorizontal: (height - thumbSize) / 2 - BORDER_WIDTH,
    backgroundColor: isOn ? colors.accent : colors.inset,
    borderColor: isOn ? colors.accent : colors.secondaryText,
  };
  const thumbStyle = {
    width: thumbSize,
    height: thumbSize,
    backgroundColor: isOn ? colors.onAccent : colors.secondaryText,
  };
  const thumbTransform = useAnimatedStyle(() => {
    const timing = { duration: TRANSITION_DURATION_MS };
    return {
      transform: [
        { translateX: withTiming(isOn ? width - height : 0, timing) },
        { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, timing) },
      ],
    };
  });

  return (
    <View aria-hidden style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle, thumbTransform]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.pill,
  },
  thumb: { borderRadius: radii.pill },
});
