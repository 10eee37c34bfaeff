import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../../src/components/shared/Icon';
import { useAnnouncement } from '../../../../src/hooks/useAnnouncement';
import { radii, spacing } from '../../../../src/styles/sizes';
import { usePalette } from '../../../../src/styles/theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

const SEVERITY_COLORS = {
  warning: { fill: 'warningContainer', content: 'onWarningContainer' },
  error: { fill: 'dangerContainer', content: 'onDangerContainer' },
} as const;

export interface AlertBannerProps {
  severity: keyof typeof SEVERITY_COLORS;
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

export function AlertBanner({
  severity,
  icon,
  message,
  action,
}: AlertBannerProps): ReactElement {
  const colors = usePalette();
  const { fill, content } = SEVERITY_COLORS[severity];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={20} color={colors[content]} />
      <AppText
        role="alert"
        variant="label"
        color={content}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <PressableArea onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={content} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.input,
  },
  message: {
    flex: 1,
    padding: spacing.sm,
    marginVertical: spacing.xs,
    fontWeight: '500',
  },
  action: { paddingHorizontal: spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
