import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../src/styles/sizes';
import { IconMessage, type IconMessageProps } from './IconMessage';
import { ScrollContent } from './ScrollContent';

/** Fills a screen with a message, and with the buttons in `children`. */
export function EmptyState({
  children,
  ...messageProps
}: IconMessageProps & { children?: ReactNode }): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.message}>
        <IconMessage {...messageProps} />
        {children}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  message: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl * 2,
  },
});
