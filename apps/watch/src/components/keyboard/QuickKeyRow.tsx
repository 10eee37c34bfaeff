import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  insertText,
  replaceText,
} from '../../../../../src/keyboard/editorState';
import type { KeyboardStore } from '../../../../../src/keyboard/keyboardStore';
import { CompletionList } from './CompletionList';
import { QuickKey } from './QuickKey';
import type { TextEntryKind } from './textEntryRequest';
import { useCompletions } from './useCompletions';

/** Completions replace the `leading` keys. */
const QUICK_KEYS: Record<
  Exclude<TextEntryKind, 'password'>,
  { leading: string[]; trailing: string[] }
> = {
  address: { leading: ['https://'], trailing: ['.com', '/'] },
  email: { leading: [], trailing: ['@', '.com', '-', '_'] },
  text: { leading: ['-', "'"], trailing: [',', '?'] },
};

interface QuickKeyRowProps {
  kind: keyof typeof QUICK_KEYS;
  /** Empty while the caret is inside the text, where nothing is completed. */
  textToComplete: string;
  store: KeyboardStore;
  scale: number;
}

export const QuickKeyRow = memo(function QuickKeyRowContent({
  kind,
  textToComplete,
  store,
  scale,
}: QuickKeyRowProps): ReactElement {
  const completions = useCompletions(kind, textToComplete);

  const insertQuickKey = useCallback(
    (text: string) => store.edit(editor => insertText(editor, text)),
    [store],
  );
  const fillField = useCallback(
    (text: string) => store.edit(editor => replaceText(editor, text)),
    [store],
  );
  const renderQuickKey = (text: string) => (
    <QuickKey key={text} label={text} scale={scale} onPress={insertQuickKey} />
  );

  return (
    <View style={styles.row}>
      {completions.length === 0 ? (
        QUICK_KEYS[kind].leading.map(renderQuickKey)
      ) : (
        <CompletionList
          completions={completions}
          scale={scale}
          onPick={fillField}
        />
      )}
      {QUICK_KEYS[kind].trailing.map(renderQuickKey)}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
