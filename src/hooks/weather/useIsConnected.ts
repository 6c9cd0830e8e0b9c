import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';

export function useIsConnected(): boolean {
  const { connectivity } = useAdapters();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
