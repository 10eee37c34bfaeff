import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../../../../src/components/shared/Icon';
import { SwitchIndicator } from '../../../../../src/components/shared/SwitchIndicator';
import { strings } from '../../../../../src/localization/strings';
import { spacing } from '../../../../../src/styles/sizes';
import { usePalette } from '../../../../../src/styles/theme';
import { AppText } from '../AppText';
import { IconTile, type IconTileProps } from '../IconTile';
import { PressableArea } from '../PressableArea';

interface RowLabelProps extends IconTileProps {
  title: string;
  detail?: string;
}

interface InfoRowProps extends RowLabelProps {
  /** A control, which moves below the label when it does not fit beside it. */
  children?: ReactNode;
  /** A line below the label and the control. */
  note?: string;
}

/** A row that is not pressable itself. */
export function InfoRow({
  children,
  note,
  ...label
}: InfoRowProps): ReactElement {
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <RowLabel {...label} />
      {children}
      {note && (
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

export function CountRow({
  count,
  ...label
}: RowLabelProps & { count: number }): ReactElement {
  const countText = strings.phone.formatCount(count);
  return (
    <View
      accessible
      aria-label={`${label.title}: ${countText}`}
      style={styles.row}
    >
      <RowLabel {...label} />
      <AppText variant="heading" style={styles.count}>
        {countText}
      </AppText>
    </View>
  );
}

interface LinkRowProps extends RowLabelProps {
  isBusy?: boolean;
  onPress(): void;
}

export function LinkRow({
  isBusy = false,
  onPress,
  ...label
}: LinkRowProps): ReactElement {
  const colors = usePalette();
  return (
    <PressableArea
      aria-label={describeRow(label)}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowLabel {...label} />
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name="chevron-right" size={22} color={colors.secondaryText} />
      )}
    </PressableArea>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...label
}: SwitchRowProps): ReactElement {
  return (
    <PressableArea
      role="switch"
      aria-label={label.title}
      accessibilityHint={label.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel {...label} />
      <SwitchIndicator isOn={isOn} />
    </PressableArea>
  );
}

function RowLabel({ icon, color, title, detail }: RowLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <IconTile icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {detail && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

function describeRow({ title, detail }: RowLabelProps): string {
  return detail ? `${title}, ${detail}` : title;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 62,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center' },
  // Far above a control's factor, so that a control grows only on a line of its own.
  label: {
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  note: { width: '100%', paddingBottom: spacing.sm },
  count: { flexShrink: 0, paddingRight: spacing.xs },
  texts: { flexShrink: 1 },
});
