import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../../src/components/shared/Icon';
import { shadows } from '../../../../src/styles/shadows';
import { radii, spacing } from '../../../../src/styles/sizes';
import { createThemedStyles, usePalette } from '../../../../src/styles/theme';
import { useTranslateTransition } from '../hooks/useTranslateTransition';
import { PressableArea } from './PressableArea';
import { useSnackbarHeight } from './Snackbar';

export const ADD_BUTTON_SIZE = 60;

/** A floating button, which moves up while a snackbar shows. */
export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const translation = useTranslateTransition(-useSnackbarHeight());
  return (
    <Animated.View
      style={[
        styles.container,
        { bottom: insets.bottom + spacing.lg },
        translation,
      ]}
    >
      <PressableArea aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name="plus" size={28} color={colors.onAccent} />
      </PressableArea>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { position: 'absolute', right: spacing.lg },
    button: {
      width: ADD_BUTTON_SIZE,
      height: ADD_BUTTON_SIZE,
      borderRadius: radii.dialog,
      backgroundColor: colors.accent,
      boxShadow: shadows.card,
    },
  }),
);
