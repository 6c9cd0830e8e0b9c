import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { MapSelectionState, MapTarget } from '../../hooks/route/useMapSelection';
import type { RouteSheetState } from '../../hooks/route/useRouteSheet';
import type { Coordinate } from '../../types/geometry';
import { PlanLink } from '../plan/PlanLink';
import { PlanPanel } from '../plan/PlanPanel';
import type { PlanProps } from '../plan/PlanProps';
import { ElevationProfile } from '../profile/ElevationProfile';
import { WeatherStrip } from '../weather/WeatherStrip';
import { RouteBottomSheet } from './RouteBottomSheet';
import { RouteSidePanel } from './RouteSidePanel';
import { SelectionSummary } from './SelectionSummary';
import { StatsCard } from './StatsCard';
import { WaypointsOnlySummary } from './WaypointsOnlySummary';

interface RouteSheetProps extends PlanProps {
  sheet: RouteSheetState;
  mapSelection: MapSelectionState;
  mapCursor: SharedValue<Coordinate | null>;
  onAddWaypoint: () => void;
}

/** The statistics, weather, profile and plan, in a bottom sheet or a side panel. */
export function RouteSheet({
  sheet,
  mapSelection: { selection, selectTarget, clearSelection },
  mapCursor,
  onAddWaypoint,
  ...planProps
}: RouteSheetProps): ReactElement {
  const { detail, plan, weather } = planProps;
  const { pointCount, stats, waypointCount } = detail.route;
  const isSidePanel = sheet.sidePanelWidth !== null;
  // In the side panel the selected row itself stays in view.
  const summarizedTarget = isSidePanel ? null : selection;
  const Container = isSidePanel ? RouteSidePanel : RouteBottomSheet;

  function handleSelectTarget(target: MapTarget): void {
    sheet.setLevel(target.range && stats.hasElevation ? 'profile' : 'summary');
    selectTarget(target);
  }

  function renderStats(showPlan: () => void): ReactElement {
    if (summarizedTarget) {
      return (
        <SelectionSummary
          target={summarizedTarget}
          onShowList={showPlan}
          onClear={clearSelection}
        />
      );
    }
    return pointCount > 0 ? (
      <StatsCard stats={stats} />
    ) : (
      <WaypointsOnlySummary waypointCount={waypointCount} />
    );
  }

  return (
    <Container
      sheet={sheet}
      renderSections={showPlan => ({
        stats: renderStats(showPlan),
        weather: weather.status !== 'off' && <WeatherStrip weather={weather} plan={plan} />,
        // Below a selection, the whole route's estimate would read as the selection's.
        planLink: !summarizedTarget && (
          <PlanLink plan={plan} hasDistance={stats.distanceM > 0} onPress={showPlan} />
        ),
        profile: (
          <ElevationProfile
            detail={detail}
            highlightedRange={selection?.range ?? null}
            mapCursor={mapCursor}
            isInView={isSidePanel || sheet.level !== 'summary'}
          />
        ),
        plan: (
          <PlanPanel
            {...planProps}
            onSelectTarget={handleSelectTarget}
            onAddWaypoint={onAddWaypoint}
          />
        ),
      })}
    />
  );
}
