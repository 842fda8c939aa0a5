import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsForeground() {
  const { lifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.subscribeToForeground(setIsForeground), [lifecycle]);
  return isForeground;
}
