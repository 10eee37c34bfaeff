import {
  createContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useRequiredContext } from '../../../../../src/hooks/useRequiredContext';
import type { TextEntrySession } from './textEntryRequest';

type SessionRef = RefObject<TextEntrySession | null>;

const SessionRefContext = createContext<SessionRef | null>(null);

export function useTextEntrySessionRef(): SessionRef {
  return useRequiredContext(SessionRefContext, 'SessionRefContext');
}

/** The session that opened the screen, even if the next one starts while it closes. */
export function useTextEntrySession(): TextEntrySession {
  const [session] = useState(useTextEntrySessionRef().current);
  if (session === null) {
    throw new Error('The TextEntry route must be opened through useTextEntry');
  }
  return session;
}

/**
 * Passes a session from `useTextEntry` to the text entry screen. Route params
 * must be serializable, so they cannot hold its callbacks.
 */
export function TextEntryProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const sessionRef = useRef<TextEntrySession | null>(null);
  return <SessionRefContext value={sessionRef}>{children}</SessionRefContext>;
}
