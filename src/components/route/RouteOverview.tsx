import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { useSettings } from '../../context/SettingsContext';
import { useRoutePlan } from '../../hooks/plan/useRoutePlan';
import { useMapSelection, type MapTarget } from '../../hooks/route/useMapSelection';
import { useRouteSheet } from '../../hooks/route/useRouteSheet';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSnackbarOffset } from '../../hooks/useSnackbarOffset';
import { useRouteWeather } from '../../hooks/weather/useRouteWeather';
import type { LineColoring } from '../../map/LineColoring';
import { useStackNavigation } from '../../navigation/screenParams';
import { createBlankWaypoint } from '../../services/waypointEdits';
import type { Coordinate } from '../../types/geometry';
import type { RouteDetail, Waypoint } from '../../types/route';
import { MapStyleSheet } from '../map/MapStyleSheet';
import { RouteMap } from '../map/RouteMap';
import { PlanPanel } from '../plan/PlanPanel';
import { ElevationProfile } from '../profile/ElevationProfile';
import { WaypointSheet } from '../waypoint/WaypointSheet';
import { buildWeatherMarkers } from '../weather/buildWeatherMarkers';
import { OverlayToolbar } from './OverlayToolbar';
import { RouteAppBar } from './RouteAppBar';
import { RouteBottomSheet } from './RouteBottomSheet';
import { RouteSidePanel } from './RouteSidePanel';
import { RouteSummary } from './RouteSummary';

interface RouteOverviewProps {
  detail: RouteDetail;
}

/** The content of Route Map: the map, its toolbar and the route sheet. */
export function RouteOverview({ detail }: RouteOverviewProps): ReactElement {
  const { route } = detail;
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const sheet = useRouteSheet();
  const mapCursor = useSharedValue<Coordinate | null>(null);
  const { selection, selectTarget, clearSelection } = useMapSelection(detail);
  const plan = useRoutePlan(detail);
  const weather = useRouteWeather(detail, plan);
  const planProps = { detail, plan, weather };
  const [styleId, setStyleId] = useState(useSettings().defaultMapStyle);
  const [lineColoring, setLineColoring] = useState<LineColoring>('plain');
  const [isChoosingStyle, setIsChoosingStyle] = useState(false);
  const [openWaypoint, setOpenWaypoint] = useState<Waypoint | null>(null);
  const [toolbarSize, handleToolbarLayout] = useLayoutSize({ width: 0, height: 60 });
  const activeColoring = route.stats.hasElevation ? lineColoring : 'plain';
  const RouteSheet = sheet.sidePanelWidth ? RouteSidePanel : RouteBottomSheet;
  useSnackbarOffset(sheet.level === 'full' ? 0 : sheet.mapInset);

  function handleLongPress(coordinate: Coordinate): void {
    haptics.playEffect('longPress');
    handleWaypointEdit(createBlankWaypoint(coordinate));
  }

  function handleWaypointEdit(waypoint: Waypoint): void {
    setOpenWaypoint(null);
    navigation.navigate('WaypointEditor', { routeId: route.id, styleId, waypoint });
  }

  function handleSelectTarget(target: MapTarget): void {
    sheet.setLevel(target.range && route.stats.hasElevation ? 'profile' : 'summary');
    selectTarget(target);
  }

  return (
    <>
      <RouteAppBar detail={detail} styleId={styleId} />
      <View onLayout={sheet.handleContainerLayout} style={styles.body}>
        <View style={styles.map}>
          <RouteMap
            detail={detail}
            styleId={styleId}
            lineColoring={activeColoring}
            insets={{ top: toolbarSize.height, right: insets.right, bottom: sheet.mapInset }}
            buildMarkers={viewport => buildWeatherMarkers(weather.forecasts, viewport)}
            cursor={mapCursor}
            focus={selection?.bounds}
            highlightedRange={selection?.range}
            selectedWaypointId={(openWaypoint ?? selection?.waypoint)?.id}
            onFitRoute={clearSelection}
            onWaypointPress={setOpenWaypoint}
            onLongPress={handleLongPress}
          />
          <OverlayToolbar
            hasElevation={route.stats.hasElevation}
            lineColoring={activeColoring}
            isWeatherOn={weather.status !== 'off'}
            onLineColoringChange={setLineColoring}
            onWeatherChange={weather.setIsOn}
            onMapStylePress={() => setIsChoosingStyle(true)}
            onLayout={handleToolbarLayout}
            style={{ left: 0, right: insets.right }}
          />
        </View>
        <RouteSheet
          sheet={sheet}
          renderSummary={showPlan => (
            <RouteSummary
              {...planProps}
              isCompact={!sheet.sidePanelWidth && sheet.level === 'profile'}
              onShowPlan={showPlan}
            />
          )}
          profile={
            <ElevationProfile
              detail={detail}
              highlightedRange={selection?.range ?? null}
              mapCursor={mapCursor}
              isInView={sheet.sidePanelWidth !== null || sheet.level !== 'summary'}
            />
          }
          plan={<PlanPanel {...planProps} onSelectTarget={handleSelectTarget} />}
        />
      </View>
      {isChoosingStyle && (
        <MapStyleSheet
          title={t('route.mapStyle')}
          selectedStyleId={styleId}
          onSelect={setStyleId}
          onClose={() => setIsChoosingStyle(false)}
        />
      )}
      {openWaypoint && (
        <WaypointSheet
          waypoint={openWaypoint}
          onEdit={handleWaypointEdit}
          onClose={() => setOpenWaypoint(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The side panel follows the map in the tree and appears on its left.
  body: { flex: 1, flexDirection: 'row-reverse' },
  map: { flex: 1 },
});
