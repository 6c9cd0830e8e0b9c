import type { Route } from '../../types/route';

export const SORT_KEYS = ['date', 'name', 'distance'] as const;

export type SortKey = (typeof SORT_KEYS)[number];

export interface SortOrder {
  key: SortKey;
  direction: 'ascending' | 'descending';
}

/** routes must be in the order of loadRoutes, the latest import first. That order breaks ties. */
export function sortRoutes(routes: Route[], order: SortOrder, language: string): Route[] {
  const sortedRoutes = [...routes].reverse();
  if (order.key === 'name') {
    const collator = new Intl.Collator(language, { numeric: true });
    sortedRoutes.sort((first, second) => collator.compare(first.name, second.name));
  } else if (order.key === 'distance') {
    sortedRoutes.sort((first, second) => first.stats.distanceM - second.stats.distanceM);
  }
  return order.direction === 'ascending' ? sortedRoutes : sortedRoutes.reverse();
}
