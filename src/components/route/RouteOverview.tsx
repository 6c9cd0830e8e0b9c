import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSettings } from '../../context/SettingsContext';
import { useRoutePlan } from '../../hooks/plan/useRoutePlan';
import { useMapSelection } from '../../hooks/route/useMapSelection';
import { useRouteSheet } from '../../hooks/route/useRouteSheet';
import { useSnackbarOffset } from '../../hooks/useSnackbarOffset';
import { useRouteWeather } from '../../hooks/weather/useRouteWeather';
import { findRouteCenter } from '../../map/findRouteCenter';
import { useStackNavigation } from '../../navigation/screenParams';
import { createBlankWaypoint } from '../../services/waypointEdits';
import { MAP_FOOTER_HEIGHT } from '../../theme/metrics';
import type { Coordinate } from '../../types/geometry';
import type { RouteDetail, Waypoint } from '../../types/route';
import { OverviewMap } from './OverviewMap';
import { RouteAppBar } from './RouteAppBar';
import { RouteSheet } from './RouteSheet';

interface RouteOverviewProps {
  detail: RouteDetail;
}

/** The content of Route Map. It holds the state that the map and the route sheet share. */
export function RouteOverview({ detail }: RouteOverviewProps): ReactElement {
  const navigation = useStackNavigation();
  const sheet = useRouteSheet();
  const mapCursor = useSharedValue<Coordinate | null>(null);
  const mapSelection = useMapSelection(detail);
  const plan = useRoutePlan(detail);
  const weather = useRouteWeather(detail, plan);
  const [styleId, setStyleId] = useState(useSettings().defaultMapStyle);
  const sharedProps = { detail, weather, sheet, mapSelection, mapCursor };
  const isSnackbarOverMap = !sheet.isMapCovered && !sheet.sidePanelWidth;
  useSnackbarOffset(
    isSnackbarOverMap ? sheet.mapInset + MAP_FOOTER_HEIGHT : 0,
    sheet.sidePanelWidth,
  );

  function openWaypointEditor(waypoint: Waypoint): void {
    navigation.navigate('WaypointEditor', { routeId: detail.route.id, styleId, waypoint });
  }

  return (
    <>
      <RouteAppBar detail={detail} styleId={styleId} />
      <View onLayout={sheet.handleContainerLayout} style={styles.body}>
        <OverviewMap
          {...sharedProps}
          styleId={styleId}
          onStyleChange={setStyleId}
          onEditWaypoint={openWaypointEditor}
        />
        <RouteSheet
          {...sharedProps}
          plan={plan}
          onAddWaypoint={() => openWaypointEditor(createBlankWaypoint(findRouteCenter(detail)))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The side panel follows the map in the tree and appears on its left.
  body: { flex: 1, flexDirection: 'row-reverse' },
});
