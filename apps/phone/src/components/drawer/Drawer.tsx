import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { strings } from '../../../../../src/localization/strings';
import {
  MIN_TOUCH_SIZE,
  radii,
  TRANSITION_DURATION_MS,
} from '../../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../../src/styles/theme';
import { projectSwipe, SWIPE_SLOP } from '../swipeGeometry';

const MAX_PANEL_WIDTH = 280;
/** Wider than the strip that Android's back gesture takes. */
const EDGE_WIDTH = 48;
const TIMING = { duration: TRANSITION_DURATION_MS };

interface DrawerProps {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  panel: ReactNode;
  children: ReactNode;
}

export function Drawer({
  isOpen,
  onOpenChange,
  panel,
  children,
}: DrawerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const panelWidth = Math.min(
    MAX_PANEL_WIDTH + insets.left,
    windowWidth - MIN_TOUCH_SIZE,
  );
  const openFraction = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, openFraction]);

  const startOffset = isOpen ? panelWidth : 0;
  const swipe = usePanGesture({
    hitSlop: {
      left: 0,
      width: isOpen ? windowWidth : EDGE_WIDTH + insets.left,
    },
    activeOffsetX: isOpen
      ? [-SWIPE_SLOP, windowWidth]
      : [-windowWidth, SWIPE_SLOP],
    failOffsetY: [-SWIPE_SLOP, SWIPE_SLOP],
    onUpdate: event => {
      'worklet';
      openFraction.set(
        clamp((startOffset + event.translationX) / panelWidth, 0, 1),
      );
    },
    onDeactivate: event => {
      'worklet';
      const shouldOpen = event.canceled
        ? isOpen
        : startOffset + projectSwipe(event) > panelWidth / 2;
      openFraction.set(withTiming(shouldOpen ? 1 : 0, TIMING));
      scheduleOnRN(onOpenChange, shouldOpen);
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (openFraction.get() - 1) * panelWidth }],
  }));
  const closeDrawer = () => onOpenChange(false);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.container}>
        <View aria-hidden={isOpen} style={styles.container}>
          {children}
        </View>
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={closeDrawer}
          style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
        >
          <Animated.View style={[styles.scrim, scrimStyle]}>
            <Pressable
              role="button"
              aria-label={strings.phone.drawer.close}
              onPress={closeDrawer}
              style={styles.container}
            />
          </Animated.View>
          <Animated.View
            style={[styles.panel, { width: panelWidth }, panelStyle]}
          >
            {panel}
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { flex: 1, overflow: 'hidden' },
    inert: { pointerEvents: 'none' },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    panel: {
      flex: 1,
      borderTopRightRadius: radii.dialog,
      borderBottomRightRadius: radii.dialog,
      backgroundColor: colors.card,
    },
  }),
);
