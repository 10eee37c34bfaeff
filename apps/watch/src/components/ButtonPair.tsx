import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../src/styles/sizes';

/** Two `RoundButton`s side by side, at the end of a `MessageCard`. */
export function ButtonPair({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, marginTop: spacing.xs },
});
