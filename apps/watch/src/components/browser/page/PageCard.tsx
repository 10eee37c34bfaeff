import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchTarget } from '../../../../../../src/components/shared/TouchTarget';
import { watchColors } from '../../../../../../src/styles/colors';
import { radii, spacing } from '../../../../../../src/styles/sizes';
import { CARD_OUTSET } from './pageStyles';

/** A full-width touch target within a page: a link or a form field. */
export function PageCard({
  style,
  ...props
}: ComponentProps<typeof TouchTarget>): ReactElement {
  return <TouchTarget {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -CARD_OUTSET,
    marginVertical: 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.card,
    backgroundColor: watchColors.card,
  },
});
