import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../../../src/components/shared/Icon';
import { strings } from '../../../../../src/localization/strings';
import {
  spacing,
  TRANSITION_DURATION_MS,
} from '../../../../../src/styles/sizes';
import {
  createThemedStyles,
  usePalette,
} from '../../../../../src/styles/theme';
import { AppText } from '../AppText';
import { projectSwipe, SWIPE_SLOP } from '../swipeGeometry';

const DELETE_DISTANCE = 140;
const TIMING = { duration: TRANSITION_DURATION_MS };

interface SwipeToDeleteProps {
  /** The record in this cell. The list reuses a cell for other records. */
  record: { id: string; updatedAt: number };
  onDelete(): void;
  children: ReactNode;
}

/** Deletes on a right-to-left swipe. The other direction belongs to the drawer. */
export function SwipeToDelete({
  record,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const windowWidth = useWindowDimensions().width;
  const translateX = useSharedValue(0);

  useLayoutEffect(() => {
    translateX.set(0);
  }, [record.id, record.updatedAt, translateX]);

  const swipe = usePanGesture({
    testID: `delete-swipe-${record.id}`,
    activeOffsetX: -SWIPE_SLOP,
    failOffsetX: SWIPE_SLOP,
    failOffsetY: [-SWIPE_SLOP, SWIPE_SLOP],
    onUpdate: event => {
      'worklet';
      translateX.set(Math.min(event.translationX, 0));
    },
    onDeactivate: event => {
      'worklet';
      if (event.canceled || projectSwipe(event) > -DELETE_DISTANCE) {
        translateX.set(withTiming(0, TIMING));
        return;
      }
      translateX.set(
        withTiming(-windowWidth, TIMING, () => scheduleOnRN(onDelete)),
      );
    },
  });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }],
  }));
  // Hidden at rest, or its colour would fringe the card's rounded corners.
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: translateX.get() < 0 ? 1 : 0,
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View>
        <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
          <View aria-hidden style={styles.background}>
            <Icon name="trash-can-outline" size={22} color={colors.onDanger} />
            <AppText variant="label" color="onDanger">
              {strings.common.delete}
            </AppText>
          </View>
        </Animated.View>
        <Animated.View style={[styles.row, rowStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    background: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.sm,
      paddingRight: spacing.lg,
      backgroundColor: colors.danger,
    },
    row: { backgroundColor: colors.card },
  }),
);
