export const keyboard = {
  go: 'Go',
  done: 'Done',
  space: 'Space',
  backspace: 'Backspace',
  shiftStates: { off: 'Shift', once: 'Shift on', locked: 'Caps lock on' },
  modeNames: { letters: 'Letters', digits: 'Digits', symbols: 'Symbols' },
  modeCaptions: { letters: 'ABC', digits: '123', symbols: '#+=' },
  showVariants: 'Show accents',
  closeVariants: 'Close accents',
  clearText: 'Clear text',
  holdToClear: 'Hold to clear',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  discardQuestion: 'Discard your text?',
  discard: 'Discard',
  describeHiddenText: (count: number): string =>
    count === 1 ? '1 character' : `${count} characters`,
};
