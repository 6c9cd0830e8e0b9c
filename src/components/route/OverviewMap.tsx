import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { useMapFontScale } from '../../hooks/map/useMapFontScale';
import type { MapSelectionState } from '../../hooks/route/useMapSelection';
import type { RouteSheetState } from '../../hooks/route/useRouteSheet';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { RouteWeatherState } from '../../hooks/weather/useRouteWeather';
import type { LineColoring } from '../../map/LineColoring';
import { createBlankWaypoint } from '../../services/waypointEdits';
import type { Coordinate } from '../../types/geometry';
import type { RouteDetail, Waypoint } from '../../types/route';
import type { MapStyleId } from '../../types/settings';
import { MapStyleSheet } from '../map/MapStyleSheet';
import { RouteMap } from '../map/RouteMap';
import { WaypointSheet } from '../waypoint/WaypointSheet';
import { buildWeatherMarkers } from '../weather/buildWeatherMarkers';
import { OverlayToolbar } from './OverlayToolbar';

interface OverviewMapProps {
  detail: RouteDetail;
  weather: RouteWeatherState;
  sheet: RouteSheetState;
  mapSelection: MapSelectionState;
  mapCursor: SharedValue<Coordinate | null>;
  styleId: MapStyleId;
  onStyleChange: (styleId: MapStyleId) => void;
  onEditWaypoint: (waypoint: Waypoint) => void;
}

/** Route Map's map, with its toolbar and the sheets that they open. */
export function OverviewMap({
  detail,
  weather,
  sheet,
  mapSelection: { selection, clearSelection },
  mapCursor,
  styleId,
  onStyleChange,
  onEditWaypoint,
}: OverviewMapProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const fontScale = useMapFontScale();
  const [toolbarSize, handleToolbarLayout] = useLayoutSize({ width, height: 60 });
  const [chosenColoring, setChosenColoring] = useState<LineColoring>('plain');
  const [isChoosingStyle, setIsChoosingStyle] = useState(false);
  const [openWaypoint, setOpenWaypoint] = useState<Waypoint | null>(null);
  const { hasElevation } = detail.route.stats;
  const lineColoring = hasElevation ? chosenColoring : 'plain';
  const isSheetRaised = !sheet.sidePanelWidth && sheet.level !== 'summary';

  function handleLongPress(coordinate: Coordinate): void {
    haptics.playEffect('longPress');
    onEditWaypoint(createBlankWaypoint(coordinate));
  }

  function handleWaypointEdit(waypoint: Waypoint): void {
    setOpenWaypoint(null);
    onEditWaypoint(waypoint);
  }

  function handleWeatherChange(isOn: boolean): void {
    weather.setIsOn(isOn);
    // The profile level omits the forecast and its errors.
    if (isOn) {
      sheet.setLevel('summary');
    }
  }

  return (
    <View collapsable={false} aria-hidden={sheet.isMapCovered} style={styles.map}>
      <RouteMap
        detail={detail}
        styleId={styleId}
        lineColoring={lineColoring}
        // The profile has its own slope legend.
        showsLegend={lineColoring !== 'slope' || !isSheetRaised}
        insets={{ top: toolbarSize.height, right: insets.right, bottom: sheet.mapInset }}
        overlayMarkers={buildWeatherMarkers(weather.forecasts, fontScale)}
        cursor={mapCursor}
        focus={selection?.bounds}
        // Greying the rest of the line would hide an overlay's colours.
        keptRange={lineColoring === 'plain' ? selection?.range : undefined}
        highlightedRange={lineColoring === 'plain' ? undefined : selection?.range}
        selectedWaypointId={(openWaypoint ?? selection?.waypoint)?.id}
        onFitRoute={clearSelection}
        onWaypointPress={setOpenWaypoint}
        onLongPress={handleLongPress}
      />
      <View onLayout={handleToolbarLayout} style={[styles.toolbar, { right: insets.right }]}>
        <OverlayToolbar
          width={toolbarSize.width}
          hasElevation={hasElevation}
          lineColoring={lineColoring}
          isWeatherOn={weather.status !== 'off'}
          onLineColoringChange={setChosenColoring}
          onWeatherChange={handleWeatherChange}
          onMapStylePress={() => setIsChoosingStyle(true)}
        />
      </View>
      {isChoosingStyle && (
        <MapStyleSheet
          title={t('route.mapStyle')}
          selectedStyleId={styleId}
          onSelect={onStyleChange}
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
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  toolbar: { position: 'absolute', top: 0, left: 0, pointerEvents: 'box-none' },
});
