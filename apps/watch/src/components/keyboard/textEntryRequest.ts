import type { KeyboardStore } from '../../../../../src/keyboard/keyboardStore';

export type TextEntryKind = 'address' | 'text' | 'email' | 'password';

export interface TextEntryRequest {
  kind: TextEntryKind;
  /** The placeholder and accessibility label of the field. */
  label: string;
  initialText?: string;
  /** Returns the message that rejects `text`, or null to accept it. */
  validate?(text: string): string | null;
  /** Runs after text entry has closed. */
  onSubmit(text: string): void;
}

/** A request that the text entry screen serves. */
export interface TextEntrySession extends TextEntryRequest {
  inputMethod: 'customKeyboard' | 'textInput';
  /** The validation message for `initialText`, if it was already rejected. */
  initialMessage?: string;
}

/** The props of the custom keyboard and of the `TextInput` that replaces it. */
export interface InputMethodProps extends Pick<
  TextEntryRequest,
  'kind' | 'label'
> {
  store: KeyboardStore;
  canSubmit: boolean;
  onSubmit(): void;
}
