import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { getText, replaceText } from '../../../../../src/keyboard/editorState';
import { watchColors } from '../../../../../src/styles/colors';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../../../src/styles/sizes';
import { textStyles } from '../../styles/textStyles';
import { SubmitKey } from './SubmitKey';
import type { InputMethodProps } from './textEntryRequest';
import { ValidationMessage } from './ValidationMessage';

/** The system keyboard, on a watch without RemoteInput. */
export function SystemTextInput({
  kind,
  label,
  store,
  canSubmit,
  onSubmit,
}: InputMethodProps): ReactElement {
  const { editor, message } = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );

  return (
    <View style={styles.screen}>
      <Text
        role="heading"
        numberOfLines={1}
        style={[textStyles.caption, styles.title]}
      >
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={getText(editor)}
        autoFocus
        autoCapitalize="none"
        autoCorrect={kind === 'text'}
        inputMode={kind === 'email' ? 'email' : 'text'}
        enterKeyHint={kind === 'address' ? 'go' : 'done'}
        cursorColor={watchColors.accent}
        onChangeText={text => store.edit(current => replaceText(current, text))}
        onSubmitEditing={canSubmit ? onSubmit : undefined}
        style={[
          textStyles.label,
          styles.input,
          message !== null && styles.invalidInput,
        ]}
      />
      {message !== null && (
        <ValidationMessage
          message={message}
          maxFontSizeMultiplier={1.1}
          style={textStyles.caption}
        />
      )}
      <SubmitKey kind={kind} isDisabled={!canSubmit} onPress={onSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  title: {
    marginHorizontal: spacing.sm,
    color: watchColors.accent,
    fontWeight: '700',
  },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: watchColors.accent,
    backgroundColor: watchColors.card,
    outlineWidth: 0,
  },
  invalidInput: { borderColor: watchColors.danger },
});
