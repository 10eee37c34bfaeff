import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { TouchTarget } from '../../../../src/components/shared/TouchTarget';
import type { ToastViewProps } from '../../../../src/components/shared/Toast';
import { watchColors } from '../../../../src/styles/colors';
import { spacing, TRANSITION_DURATION_MS } from '../../../../src/styles/sizes';
import { textStyles } from '../styles/textStyles';

/** A pill in the lower half. Only a toast with an action takes touches. */
export function WatchToast({
  toast: { message, action },
  onDismiss,
}: ToastViewProps): ReactElement {
  const messageText = <Text style={styles.message}>{message}</Text>;
  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      style={styles.container}
    >
      {action ? (
        <TouchTarget
          aria-label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.pill}
        >
          {messageText}
          <Text style={[textStyles.title, styles.action]}>{action.label}</Text>
        </TouchTarget>
      ) : (
        <View style={[styles.pill, styles.passivePill]}>{messageText}</View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: '10%',
    right: '10%',
    bottom: '14%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: spacing.xl,
    backgroundColor: watchColors.toast,
  },
  passivePill: { pointerEvents: 'none' },
  message: {
    ...textStyles.caption,
    color: watchColors.onToast,
    fontWeight: '500',
  },
  action: { color: watchColors.toastAction },
});
