import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../lib/calendar';
import { useServices } from './useServices';

/** The current time, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const { lifecycle } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timeoutId = setTimeout(() => setNow(Date.now()), intervalMs - (Date.now() % intervalMs));
    return () => clearTimeout(timeoutId);
  }, [intervalMs, now]);

  useEffect(() => lifecycle.subscribe(() => setNow(Date.now())), [lifecycle]);

  return now;
}
