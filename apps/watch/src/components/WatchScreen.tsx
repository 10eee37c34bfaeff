import type { ReactElement, ReactNode } from 'react';
import { useBackAction } from '../hooks/useBackAction';
import { SwipeArea } from './SwipeArea';

interface WatchScreenProps {
  /** Replaces the default action of a right swipe and the back button. */
  onBack?(): void;
  onSwipeLeft?(): void;
  /** False leaves horizontal drags to the content. The back button still works. */
  isSwipeEnabled?: boolean;
  children: ReactNode;
}

/** The root of every screen in the navigator. */
export function WatchScreen({
  onBack,
  onSwipeLeft,
  isSwipeEnabled,
  children,
}: WatchScreenProps): ReactElement {
  const goBack = useBackAction(onBack);
  return (
    <SwipeArea
      onSwipeRight={goBack}
      onSwipeLeft={onSwipeLeft}
      isEnabled={isSwipeEnabled}
    >
      {children}
    </SwipeArea>
  );
}
