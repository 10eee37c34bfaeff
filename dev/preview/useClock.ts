import dayjs, { type Dayjs } from 'dayjs';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

export function useClock(): Dayjs {
  const [time, setTime] = useState(() => dayjs());
  useEffect(() => {
    const timer = setInterval(() => setTime(dayjs()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
}
