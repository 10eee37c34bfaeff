import {
  createContext,
  useRef,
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
