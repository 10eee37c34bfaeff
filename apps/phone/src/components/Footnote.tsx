import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../src/styles/sizes';
import { AppText } from './AppText';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
