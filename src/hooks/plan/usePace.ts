import { useSettings } from '../../context/SettingsContext';
import { getPace, type Pace } from '../../planning/pace';
import type { Route } from '../../types/route';

export function usePace(route: Route): Pace {
  return getPace(route.activityHint, useSettings().flatSpeedsKmh);
}
