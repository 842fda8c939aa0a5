import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../domain/time';
import { useIsForeground } from './useIsForeground';

/** Returns `Date.now()`, and re-renders at each multiple of `intervalMs` and on foregrounding. */
export function useNow(intervalMs = MINUTE_MS) {
  const isForeground = useIsForeground();
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    const delayMs = intervalMs - (Date.now() % intervalMs);
    const timeoutId = setTimeout(() => setTickCount(tickCount + 1), delayMs);
    return () => clearTimeout(timeoutId);
  }, [intervalMs, isForeground, tickCount]);

  return Date.now();
}
