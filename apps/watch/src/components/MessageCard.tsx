import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import { watchColors } from '../../../../src/styles/colors';
import { radii, spacing } from '../../../../src/styles/sizes';
import { useScreenShape } from '../hooks/useScreenShape';
import type { ButtonVariant } from '../styles/buttonColors';
import { textStyles } from '../styles/textStyles';
import { EdgeButton } from './EdgeButton';
import { ScrollColumn } from './ScrollColumn';

const TONE_COLORS = {
  accent: { circle: watchColors.accentContainer, icon: watchColors.accent },
  danger: { circle: watchColors.dangerContainer, icon: watchColors.danger },
};

interface MessageCardProps {
  icon?: IconName;
  tone?: keyof typeof TONE_COLORS;
  title?: string;
  message?: string;
  action?: { label: string; variant?: ButtonVariant; onPress(): void };
  /** Further content, between the message and the action. */
  children?: ReactNode;
}

/** An empty state, error or question that fills its parent, and scrolls if needed. */
export function MessageCard({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}: MessageCardProps): ReactElement {
  const { isCompact, isRound } = useScreenShape();
  const isTextLarge = useWindowDimensions().fontScale > 1;
  const colors = TONE_COLORS[tone];
  const diameter = isCompact || children ? 36 : 48;
  const circleStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: colors.circle,
  };

  return (
    <ScrollColumn>
      <View
        style={[
          styles.body,
          isRound && styles.roundBody,
          isRound && !icon && styles.roundBodyWithoutIcon,
          !action && styles.bodyWithoutAction,
          isRound &&
            !icon &&
            !action &&
            isTextLarge &&
            styles.roundBodyWithLargeText,
        ]}
      >
        {icon && (
          <View style={[styles.circle, circleStyle]}>
            <Icon name={icon} size={diameter * 0.55} color={colors.icon} />
          </View>
        )}
        {title ? (
          <Text role="heading" style={textStyles.title}>
            {title}
          </Text>
        ) : null}
        {message ? <Text style={textStyles.caption}>{message}</Text> : null}
        {children}
      </View>
      {action && <EdgeButton {...action} />}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: 6,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  roundBody: { paddingHorizontal: '11%' },
  // A title is wider than an icon, so it starts further from the top curve.
  roundBodyWithoutIcon: { paddingTop: spacing.xl },
  bodyWithoutAction: { paddingBottom: spacing.lg },
  // Wider text needs more distance from the curve, at both ends of the scroll.
  roundBodyWithLargeText: {
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 3,
    borderRadius: radii.pill,
  },
});
