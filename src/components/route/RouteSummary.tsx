import type { ReactElement } from 'react';
import { PlanLink } from '../plan/PlanLink';
import type { PlanProps } from '../plan/PlanProps';
import { WeatherStrip } from '../weather/WeatherStrip';
import { StatsCard } from './StatsCard';
import { WaypointsOnlySummary } from './WaypointsOnlySummary';

interface RouteSummaryProps extends PlanProps {
  /** Leaves out the weather tiles, so that the map and the profile both have room. */
  isCompact: boolean;
  onShowPlan: () => void;
}

/** The top section of the route sheet, which is visible at every level. */
export function RouteSummary({
  detail: { route },
  plan,
  weather,
  isCompact,
  onShowPlan,
}: RouteSummaryProps): ReactElement {
  return (
    <>
      {route.pointCount > 0 ? (
        <StatsCard stats={route.stats} />
      ) : (
        <WaypointsOnlySummary waypointCount={route.waypointCount} />
      )}
      <WeatherStrip weather={weather} plan={plan} showsTiles={!isCompact} />
      <PlanLink plan={plan} hasDistance={route.stats.distanceM > 0} onPress={onShowPlan} />
    </>
  );
}
