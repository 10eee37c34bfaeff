import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** The time in epoch milliseconds, updated at the start of each minute. */
export function useCurrentMinute(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(Date.now()),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}
