import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { strings } from '../../../../src/localization/strings';
import { watchColors } from '../../../../src/styles/colors';

export function LoadingScreen(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={strings.common.loading}
      size="large"
      color={watchColors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
