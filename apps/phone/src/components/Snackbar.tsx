import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ToastProvider,
  type ToastViewProps,
} from '../../../../src/components/shared/Toast';
import { shadows } from '../../../../src/styles/shadows';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../src/styles/theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { MAX_CONTENT_WIDTH } from './Screen';

const SnackbarHeightContext = createContext({
  height: 0,
  setHeight(_height: number) {},
});

/** The height that the snackbar covers above the bottom inset, or 0 without one. */
export function useSnackbarHeight(): number {
  return useContext(SnackbarHeightContext).height;
}

/** Draws the toasts of `useShowToast` along the bottom edge. */
export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <SnackbarHeightContext value={{ height, setHeight }}>
      <ToastProvider ToastView={Snackbar}>{children}</ToastProvider>
    </SnackbarHeightContext>
  );
}

function Snackbar({
  toast: { message, action },
  onDismiss,
}: ToastViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { setHeight } = useContext(SnackbarHeightContext);

  useEffect(() => () => setHeight(0), [setHeight]);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { bottom: insets.bottom, left: insets.left, right: insets.right },
      ]}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={styles.snackbar}
      >
        <AppText variant="label" color="onToast" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PressableArea
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <AppText variant="button" color="toastAction">
              {action.label}
            </AppText>
          </PressableArea>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
      pointerEvents: 'box-none',
    },
    snackbar: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      minHeight: MIN_TOUCH_SIZE + spacing.xs,
      borderRadius: radii.input,
      backgroundColor: colors.toast,
      boxShadow: shadows.card,
    },
    message: {
      flex: 1,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    action: { paddingHorizontal: spacing.lg },
  }),
);
