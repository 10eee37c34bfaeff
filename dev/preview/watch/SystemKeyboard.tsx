import { useState, type ReactElement } from 'react';
import { Icon } from '../../../src/components/shared/Icon';
import type { KeyboardRequest } from './watchSystem';

/** Stands in for Wear OS RemoteInput. The computer's keyboard types into it. */
export function SystemKeyboard({
  label,
  resolve,
}: KeyboardRequest): ReactElement {
  const [text, setText] = useState('');
  return (
    <form
      className="layer system-keyboard"
      role="dialog"
      aria-label="System keyboard"
      action={() => resolve(text)}
    >
      <small>System keyboard</small>
      <input
        autoFocus
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <div>
        <button type="button" aria-label="Cancel" onClick={() => resolve(null)}>
          <Icon name="close" size={24} color="#FFFFFF" />
        </button>
        <button type="submit" aria-label="Send">
          <Icon name="send" size={22} color="#000000" />
        </button>
      </div>
    </form>
  );
}
