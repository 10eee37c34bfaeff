import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { strings } from '../../../../src/localization/strings';
import { spacing } from '../../../../src/styles/sizes';
import { usePalette } from '../../../../src/styles/theme';
import { AppLogo } from '../components/AppLogo';

export function LoadingScreen(): ReactElement {
  const colors = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.screen}
    >
      <AppLogo size={88} />
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
