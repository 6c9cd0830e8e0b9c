import type { RoutePlan } from '../../hooks/plan/useRoutePlan';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import type { RouteWeatherState } from '../../hooks/weather/useRouteWeather';
import type { RouteDetail } from '../../types/route';

/** What the parts of the plan have in common. */
export interface PlanProps {
  detail: RouteDetail;
  plan: RoutePlan;
  weather: RouteWeatherState;
}

export interface PlanListProps extends PlanProps {
  /** Shows a row's part of the route on the map and the profile. */
  onSelectTarget: (target: MapTarget) => void;
}
