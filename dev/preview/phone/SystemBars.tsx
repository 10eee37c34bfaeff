import type { ReactElement } from 'react';
import { useClock } from '../useClock';

/** The status bar and home indicator, drawn over the safe-area insets. */
export function SystemBars(): ReactElement {
  const time = useClock();
  return (
    <div className="layer system-bars" aria-hidden>
      <div className="status-bar" data-time={time.format('HH:mm')}>
        <span className="battery" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
