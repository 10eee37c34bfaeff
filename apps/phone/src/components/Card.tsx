import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shadows } from '../../../../src/styles/shadows';
import { radii, spacing } from '../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../src/styles/theme';
import { AppText } from './AppText';

/** A padded card for fields or text. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

interface RowGroupProps {
  title?: string;
  description?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({
  title,
  description,
  children,
}: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title && <SectionTitle title={title} />}
      {description && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.sectionTitle}
        >
          {description}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.sectionTitle}
    >
      {title}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      borderRadius: radii.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    padded: { padding: spacing.lg, gap: spacing.lg },
    divider: { height: 1, backgroundColor: colors.border },
    sectionTitle: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  }),
);
