import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { IconName } from '../../../../src/components/shared/Icon';
import { strings } from '../../../../src/localization/strings';
import { watchColors } from '../../../../src/styles/colors';
import { textStyles } from '../styles/textStyles';
import { ButtonPair } from './ButtonPair';
import { MessageCard } from './MessageCard';
import { RoundButton } from './RoundButton';

interface ConfirmCardProps {
  question: string;
  message?: string;
  /** Data that confirming loses for good. */
  warning?: string;
  confirmLabel: string;
  confirmIcon: IconName;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmCard({
  question,
  message,
  warning,
  confirmLabel,
  confirmIcon,
  onConfirm,
  onCancel,
}: ConfirmCardProps): ReactElement {
  return (
    <MessageCard title={question} message={message}>
      {warning ? (
        <Text role="alert" style={[textStyles.caption, styles.warning]}>
          {warning}
        </Text>
      ) : null}
      <ButtonPair>
        <RoundButton
          icon="close"
          label={strings.common.cancel}
          onPress={onCancel}
        />
        <RoundButton
          icon={confirmIcon}
          label={confirmLabel}
          variant="danger"
          onPress={onConfirm}
        />
      </ButtonPair>
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  warning: { color: watchColors.onWarningContainer, fontWeight: '500' },
});
