import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { watchColors } from '../../../../src/styles/colors';
import { spacing } from '../../../../src/styles/sizes';
import { textStyles } from '../styles/textStyles';
import { Clock } from './Clock';

export function ScreenHeader({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.header}>
      <Clock />
      <Text role="heading" style={[textStyles.title, styles.title]}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
  title: { color: watchColors.accent },
});
