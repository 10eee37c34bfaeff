import { useRef } from 'react';
import { moveCaret } from '../../../../../src/keyboard/editorState';
import type { KeyboardStore } from '../../../../../src/keyboard/keyboardStore';
import { useRotaryScroll } from '../../hooks/useRotaryScroll';

const DISTANCE_PER_CHARACTER = 20;

/** Moves the caret with the crown. One detent of a bezel moves it by one character. */
export function useRotaryCaret(store: KeyboardStore): void {
  const pendingDistance = useRef(0);
  useRotaryScroll(distance => {
    pendingDistance.current += distance;
    if (Math.abs(pendingDistance.current) >= DISTANCE_PER_CHARACTER) {
      const step = Math.sign(pendingDistance.current);
      pendingDistance.current = 0;
      store.edit(editor => moveCaret(editor, editor.caretIndex + step));
    }
  });
}
