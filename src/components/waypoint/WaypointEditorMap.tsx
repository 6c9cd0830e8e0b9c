import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { EdgePadding } from '../../map/MapViewProps';
import type { Coordinate } from '../../types/geometry';
import type { RouteDetail, Waypoint } from '../../types/route';
import type { MapStyleId } from '../../types/settings';
import { MapHint } from '../map/MapHint';
import { RouteMap } from '../map/RouteMap';
import { WaypointMarker } from '../map/WaypointMarker';

interface WaypointEditorMapProps {
  detail: RouteDetail;
  styleId: MapStyleId;
  insets: Partial<EdgePadding>;
  showsHint: boolean;
  draft: Waypoint;
  center: Coordinate;
  onMove: (coordinate: Coordinate) => void;
}

export function WaypointEditorMap({
  detail,
  styleId,
  insets,
  showsHint,
  draft,
  center,
  onMove,
}: WaypointEditorMapProps): ReactElement {
  const { t } = useTranslation();
  const detailWithoutDraft = useMemo(
    () => ({ ...detail, waypoints: detail.waypoints.filter(({ id }) => id !== draft.id) }),
    [detail, draft.id],
  );

  return (
    <>
      <RouteMap
        detail={detailWithoutDraft}
        styleId={styleId}
        insets={insets}
        showsArrows={false}
        focus={{ minLat: center.lat, maxLat: center.lat, minLon: center.lon, maxLon: center.lon }}
        onPress={coordinate => (Keyboard.isVisible() ? Keyboard.dismiss() : onMove(coordinate))}
        markers={[
          {
            id: 'edited-waypoint',
            coordinate: draft,
            anchor: 'bottom',
            view: (
              <WaypointMarker
                symbol={draft.symbol}
                variant="editing"
                aria-label={t('waypoint.pin')}
              />
            ),
            onDragEnd: onMove,
          },
        ]}
      />
      {showsHint && <MapHint icon="move" text={t('waypoint.dragHint')} />}
    </>
  );
}
