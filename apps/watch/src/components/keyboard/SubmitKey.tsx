import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '../../../../../src/localization/strings';
import { EdgeButton } from '../EdgeButton';
import type { TextEntryKind } from './textEntryRequest';

interface SubmitKeyProps {
  kind: TextEntryKind;
  height?: number;
  isDisabled: boolean;
  onPress(): void;
}

export const SubmitKey = memo(function SubmitKeyContent({
  kind,
  ...props
}: SubmitKeyProps): ReactElement {
  return (
    <EdgeButton
      label={kind === 'address' ? strings.keyboard.go : strings.keyboard.done}
      style={styles.key}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  key: { position: 'absolute', bottom: 0 },
});
