import type { ReactElement } from 'react';
import { PlanLink } from '../plan/PlanLink';
import type { PlanProps } from '../plan/PlanProps';
import { WeatherStrip } from '../weather/WeatherStrip';
import { StatsCard } from './StatsCard';
import { WaypointsOnlySummary } from './WaypointsOnlySummary';

interface RouteSummaryProps extends PlanProps {
  onShowPlan: () => void;
}

/** The top section of the route sheet, which is visible at every level. */
export function RouteSummary({
  detail: { route },
  plan,
  weather,
  onShowPlan,
}: RouteSummaryProps): ReactElement {
  return (
    <>
      {route.pointCount > 0 ? (
        <StatsCard stats={route.stats} />
      ) : (
        <WaypointsOnlySummary waypointCount={route.waypointCount} />
      )}
      <WeatherStrip weather={weather} plan={plan} />
      <PlanLink plan={plan} hasDistance={route.stats.distanceM > 0} onPress={onShowPlan} />
    </>
  );
}
