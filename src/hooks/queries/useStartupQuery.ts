import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAdapters } from '../../context/AdaptersContext';
import { loadSettings } from '../../services/settings';
import { initializeStorage } from '../../services/storage/initializeStorage';
import type { Settings } from '../../types/settings';

export const STARTUP_QUERY_KEY = ['startup'];

/** Opens storage and loads the settings, which every screen needs. */
export function useStartupQuery(): UseQueryResult<Settings> {
  const adapters = useAdapters();
  return useQuery({
    queryKey: STARTUP_QUERY_KEY,
    queryFn: async () => {
      await initializeStorage(adapters);
      return loadSettings(adapters);
    },
  });
}
