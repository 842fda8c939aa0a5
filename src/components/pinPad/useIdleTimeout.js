import { useEffect, useEffectEvent, useState } from 'react';

const IDLE_TIMEOUT_MS = 10_000;

/** Calls the optional `onTimeout` after 10 s. Returns a function that restarts the timeout. */
export function useIdleTimeout({ isPaused, onTimeout }) {
  const [restartCount, setRestartCount] = useState(0);
  const handleTimeout = useEffectEvent(() => onTimeout?.());

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isPaused, restartCount]);

  return () => setRestartCount(count => count + 1);
}
