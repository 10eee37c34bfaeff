import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { watchColors } from '../../../../src/styles/colors';
import { spacing } from '../../../../src/styles/sizes';
import { textStyles } from '../styles/textStyles';

interface SectionHeaderProps {
  title: string;
  message?: string;
}

export function SectionHeader({
  title,
  message,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, !!message && styles.headerWithMessage]}>
      <Text
        role="heading"
        style={[textStyles.caption, !!message && styles.emphasizedTitle]}
      >
        {title}
      </Text>
      {message ? <Text style={textStyles.caption}>{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 3, paddingHorizontal: spacing.xl },
  headerWithMessage: { paddingVertical: spacing.sm },
  emphasizedTitle: { ...textStyles.label, color: watchColors.text },
});
