import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The last millisecond of the current day. It changes at midnight. */
export function useEndOfToday(): number {
  const [endOfToday, setEndOfToday] = useState(getEndOfToday);

  useEffect(() => {
    const updateDay = () => setEndOfToday(getEndOfToday());
    const timer = setTimeout(updateDay, endOfToday + 1000 - Date.now());
    // Timers pause in the background.
    const subscription = AppState.addEventListener('change', updateDay);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [endOfToday]);

  return endOfToday;
}

function getEndOfToday(): number {
  return dayjs().endOf('day').valueOf();
}
