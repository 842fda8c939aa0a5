import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../context/ServicesContext';
import { HEARTBEAT_INTERVAL_MS } from '../../../domain/session';
import { saveHeartbeat } from '../../../store/session';

/** Saves a heartbeat every 15 s, at the timer's end, and on leaving or entering the foreground. */
export function useHeartbeat() {
  const dispatch = useDispatch();
  const { lifecycle } = useServices();

  useEffect(() => {
    let timeoutId;

    function runHeartbeat() {
      clearTimeout(timeoutId);
      const remainingMs = dispatch(saveHeartbeat());
      if (remainingMs > 0) {
        timeoutId = setTimeout(runHeartbeat, Math.min(remainingMs, HEARTBEAT_INTERVAL_MS));
      }
    }

    runHeartbeat();
    const unsubscribe = lifecycle.subscribeToForeground(runHeartbeat);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [dispatch, lifecycle]);
}
