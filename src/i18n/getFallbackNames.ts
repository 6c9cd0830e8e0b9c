import type { TFunction } from 'i18next';
import type { FallbackNames } from '../formats/parseRouteFile';

/** Returns the translated names for a route or waypoint that its file leaves unnamed. */
export function getFallbackNames(t: TFunction): FallbackNames {
  return {
    route: t('common.untitledRoute'),
    formatWaypointName: number => t('common.numberedWaypoint', { number }),
  };
}
