import { useEffect } from 'react';
import { useServices } from '../../../context/ServicesContext';

export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [isEnabled, keepAwake]);
}
