import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { watchColors } from '../../../../src/styles/colors';
import { spacing } from '../../../../src/styles/sizes';
import { textStyles } from '../styles/textStyles';

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={watchColors.accent}
      />
      <Text aria-hidden style={textStyles.caption}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
