import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '../../types/route';
import { createSearchMatcher } from '../../utils/searchText';
import { sortRoutes, type SortKey, type SortOrder } from './sortRoutes';

const DEFAULT_DIRECTIONS = {
  date: 'descending',
  name: 'ascending',
  distance: 'descending',
} as const;
const OPPOSITE_DIRECTIONS = { ascending: 'descending', descending: 'ascending' } as const;

export interface RouteFilter {
  query: string;
  setQuery: (query: string) => void;
  order: SortOrder;
  /** Sorts by key, or flips the direction when key is already selected. */
  selectSortKey: (key: SortKey) => void;
  /** The routes that match query, in order. */
  visibleRoutes: Route[];
}

export function useRouteFilter(routes: Route[]): RouteFilter {
  const { language } = useTranslation().i18n;
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<SortOrder>({
    key: 'date',
    direction: DEFAULT_DIRECTIONS.date,
  });

  const sortedRoutes = useMemo(
    () => sortRoutes(routes, order, language),
    [routes, order, language],
  );
  const visibleRoutes = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return sortedRoutes.filter(route => matchesQuery(route.name));
  }, [sortedRoutes, query]);

  function selectSortKey(key: SortKey): void {
    setOrder(current => ({
      key,
      direction:
        key === current.key ? OPPOSITE_DIRECTIONS[current.direction] : DEFAULT_DIRECTIONS[key],
    }));
  }

  return { query, setQuery, order, selectSortKey, visibleRoutes };
}
