import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** Consumes the system's back action while mounted, and calls the optional `onBack` for it. */
export function useBackHandler(onBack) {
  const { backHandler } = useServices();

  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    const subscription = backHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [backHandler]);
}
