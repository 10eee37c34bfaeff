import { applyShift, getText, pressKey, type EditorState } from './editorState';
import {
  createVariantPanel,
  type Key,
  type KeyboardGeometry,
  type VariantPanel,
} from './keyboardGeometry';
import { getVariants } from './keyLayout';

export interface KeyboardState {
  editor: EditorState;
  pressedKey: Key | null;
  variantPanel: VariantPanel | null;
  /** The variant under a sliding finger. */
  highlightedVariant: string | null;
  /** Why the text was rejected. Editing the text removes it. */
  message: string | null;
}

/**
 * Updates are synchronous, because a second finger can land before React has
 * rendered the first finger's letter, which touch correction needs.
 */
export interface KeyboardStore {
  getState(): KeyboardState;
  subscribe(listener: () => void): () => void;
  setState(changes: Partial<KeyboardState>): void;
  /** Applies `update` to the editor and closes the variant panel. */
  edit(update: (editor: EditorState) => EditorState): void;
  pressKey(key: Key): void;
  /** Returns false when `key` has no variants. */
  openVariants(key: Key, geometry: KeyboardGeometry): boolean;
  closeVariants(): void;
}

const CLOSED_VARIANTS = { variantPanel: null, highlightedVariant: null };

export function createKeyboardStore(
  initialEditor: EditorState,
  initialMessage: string | null = null,
): KeyboardStore {
  const listeners = new Set<() => void>();
  let state: KeyboardState = {
    editor: initialEditor,
    pressedKey: null,
    message: initialMessage,
    ...CLOSED_VARIANTS,
  };

  function setState(changes: Partial<KeyboardState>) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function edit(update: (editor: EditorState) => EditorState) {
    const editor = update(state.editor);
    const message =
      getText(editor) === getText(state.editor) ? state.message : null;
    setState({ editor, message, ...CLOSED_VARIANTS });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState,
    edit,
    pressKey: key => edit(editor => pressKey(editor, key, Date.now())),
    openVariants(key, geometry) {
      const variants = getVariants(
        applyShift(key.value, state.editor.shiftState),
      );
      if (variants.length === 0) {
        return false;
      }
      setState({
        variantPanel: createVariantPanel(variants, key, geometry),
        pressedKey: null,
      });
      return true;
    },
    closeVariants: () => setState(CLOSED_VARIANTS),
  };
}
