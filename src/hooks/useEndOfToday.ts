import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The last millisecond of the current day. It changes at midnight. */
export function useEndOfToday(): number {
  const [now, setNow] = useState(Date.now);
  const endOfToday = dayjs(now).endOf('day').valueOf();

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setTimeout(updateNow, endOfToday + 1 - now);
    // Timers pause in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, endOfToday]);

  return endOfToday;
}
