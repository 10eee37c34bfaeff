import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '../../../../../src/localization/strings';
import { spacing } from '../../../../../src/styles/sizes';
import { MessageCard } from '../MessageCard';
import { PillButton } from '../PillButton';

interface DiscardQuestionProps {
  onKeep(): void;
  onDiscard(): void;
}

export function DiscardQuestion({
  onKeep,
  onDiscard,
}: DiscardQuestionProps): ReactElement {
  return (
    <MessageCard
      title={strings.keyboard.discardQuestion}
      action={{
        label: strings.keyboard.discard,
        variant: 'dangerContainer',
        onPress: onDiscard,
      }}
    >
      <PillButton
        icon="keyboard-outline"
        label={strings.keyboard.keepTyping}
        onPress={onKeep}
        style={styles.keepButton}
      />
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  keepButton: { alignSelf: 'stretch', marginTop: spacing.sm },
});
