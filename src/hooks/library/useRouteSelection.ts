import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { Route } from '../../types/route';
import { useBackButton } from '../useBackButton';

export interface RouteSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** In the order in which they were selected. */
  selectedRoutes: Route[];
  startEmptySelection: () => void;
  /** Also enters selection mode. Its identity is stable. */
  toggleRoute: (route: Route) => void;
  selectRoutes: (routes: Route[]) => void;
  endSelection: () => void;
}

export function useRouteSelection(routes: Route[]): RouteSelection {
  const isFocused = useIsFocused();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const selectedRoutes = useMemo(() => {
    const routesById = new Map(routes.map(route => [route.id, route]));
    return [...(selectedIds ?? [])].flatMap(id => routesById.get(id) ?? []);
  }, [routes, selectedIds]);

  const toggleRoute = useCallback(({ id }: Route) => {
    setSelectedIds(currentIds => {
      const ids = new Set(currentIds);
      if (ids.has(id)) {
        ids.delete(id);
      } else {
        ids.add(id);
      }
      return ids;
    });
  }, []);

  function selectRoutes(addedRoutes: Route[]): void {
    setSelectedIds(new Set([...selectedRoutes, ...addedRoutes].map(route => route.id)));
  }

  function startEmptySelection(): void {
    setSelectedIds(new Set());
  }

  function endSelection(): void {
    setSelectedIds(null);
  }

  useBackButton(endSelection, isFocused && selectedIds !== null);
  return {
    selectedIds,
    selectedRoutes,
    startEmptySelection,
    toggleRoute,
    selectRoutes,
    endSelection,
  };
}
