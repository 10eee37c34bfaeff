import {
  useCallback,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyShift,
  getText,
  insertText,
  moveCaret,
} from '../../../../../src/keyboard/editorState';
import { createKeyboardGeometry } from '../../../../../src/keyboard/keyboardGeometry';
import { letterModelTask } from '../../../../../src/keyboard/letterModel';
import { strings } from '../../../../../src/localization/strings';
import { spacing } from '../../../../../src/styles/sizes';
import { useScreenShape } from '../../hooks/useScreenShape';
import { EDGE_BUTTON_MARGIN } from '../EdgeButton';
import { ClearProgress } from './ClearProgress';
import { getBoundsStyle } from './getBoundsStyle';
import { KeyArea } from './KeyArea';
import { KeyboardField } from './KeyboardField';
import { KeyPreview } from './KeyPreview';
import { QuickKey } from './QuickKey';
import { QuickKeyRow } from './QuickKeyRow';
import { SubmitKey } from './SubmitKey';
import type { InputMethodProps } from './textEntryRequest';
import { useRotaryCaret } from './useRotaryCaret';
import { useTaskResult } from './useTaskResult';
import { ValidationMessage } from './ValidationMessage';
import { VariantPicker } from './VariantPicker';

const SUBMIT_KEY_GAP = 2;

interface CustomKeyboardProps extends InputMethodProps {
  onBackSwipe(): void;
}

export function CustomKeyboard({
  kind,
  label,
  store,
  canSubmit,
  onSubmit,
  onBackSwipe,
}: CustomKeyboardProps): ReactElement {
  const { width, height, isRound } = useScreenShape();
  const geometry = useMemo(
    () => createKeyboardGeometry({ width, height, isRound }),
    [width, height, isRound],
  );
  const { editor, pressedKey, variantPanel, highlightedVariant, message } =
    useSyncExternalStore(store.subscribe, store.getState);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  useTaskResult(editor.isPassword ? null : letterModelTask);
  useRotaryCaret(store);

  const handleMoveCaret = useCallback(
    (index: number) => store.edit(current => moveCaret(current, index)),
    [store],
  );

  function renderQuickKeyRow(): ReactElement {
    if (message !== null) {
      return (
        <ValidationMessage
          message={message}
          maxFontSizeMultiplier={1}
          style={styles.message}
        />
      );
    }
    if (kind === 'password') {
      const { hidePassword, showPassword } = strings.keyboard;
      return (
        <QuickKey
          label={isPasswordShown ? hidePassword : showPassword}
          scale={geometry.scale}
          onPress={() => setIsPasswordShown(!isPasswordShown)}
        />
      );
    }
    const isCaretAtEnd = editor.caretIndex === editor.characters.length;
    return (
      <QuickKeyRow
        kind={kind}
        textToComplete={isCaretAtEnd ? getText(editor) : ''}
        store={store}
        scale={geometry.scale}
      />
    );
  }

  return (
    <>
      {/* Not collapsable: `aria-hidden` would re-parent the keys and cancel the slide onto a variant. */}
      <View
        collapsable={false}
        aria-hidden={variantPanel !== null}
        style={StyleSheet.absoluteFill}
      >
        <SubmitKey
          kind={kind}
          height={
            geometry.submitKeyHeight - EDGE_BUTTON_MARGIN - SUBMIT_KEY_GAP
          }
          isDisabled={!canSubmit}
          onPress={onSubmit}
        />
        <View
          style={[styles.quickKeyRow, getBoundsStyle(geometry.quickKeyRow)]}
        >
          {renderQuickKeyRow()}
          {pressedKey?.type === 'backspace' && editor.characters.length > 0 && (
            <ClearProgress scale={geometry.scale} />
          )}
        </View>
        <KeyArea
          store={store}
          geometry={geometry}
          mode={editor.mode}
          shiftState={editor.shiftState}
          pressedKey={pressedKey}
          onBackSwipe={onBackSwipe}
        />
      </View>
      {pressedKey?.type === 'character' && !editor.isPassword && (
        <KeyPreview
          character={applyShift(pressedKey.value, editor.shiftState)}
          keyBounds={pressedKey}
          geometry={geometry}
        />
      )}
      {variantPanel !== null && (
        <VariantPicker
          panel={variantPanel}
          highlightedVariant={highlightedVariant}
          onPick={variant =>
            store.edit(current => insertText(current, variant))
          }
          onClose={store.closeVariants}
        />
      )}
      <KeyboardField
        label={label}
        characters={editor.characters}
        caretIndex={editor.caretIndex}
        isMasked={editor.isPassword && !isPasswordShown}
        geometry={geometry}
        onMoveCaret={handleMoveCaret}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quickKeyRow: { flexDirection: 'row', justifyContent: 'center' },
  message: {
    flex: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    fontSize: 11,
    lineHeight: 12,
  },
});
