import { useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../context/AdaptersContext';
import { saveRoutePlan, type PlanChanges } from '../../services/saveRoutePlan';
import type { RouteDetail } from '../../types/route';
import { getRouteDetailQueryKey } from './useRouteDetailQuery';
import { useRouteWrite } from './useRouteWrite';

/** Returns the function that saves a plan change and resolves with whether it succeeded. */
export function useSaveRoutePlan(routeId: string): (changes: PlanChanges) => Promise<boolean> {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const runWrite = useRouteWrite();
  return changes =>
    runWrite(async () => {
      await saveRoutePlan(adapters, routeId, changes);
      queryClient.setQueryData<RouteDetail>(
        getRouteDetailQueryKey(routeId),
        detail => detail && { ...detail, route: { ...detail.route, ...changes } },
      );
    });
}
