import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EdgePadding } from '../../map/MapViewProps';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, RADII } from '../../theme/metrics';
import type { Coordinate } from '../../types/geometry';
import type { RouteDetail, Waypoint } from '../../types/route';
import type { MapStyleId } from '../../types/settings';
import { Icon } from '../common/Icon';
import { MapText } from '../map/MapText';
import { RouteMap } from '../map/RouteMap';
import { WaypointMarker } from '../map/WaypointMarker';

/** Leaves room for the hint and for the pin, which stands above the centred coordinate. */
const TOP_INSET = 88;

interface WaypointEditorMapProps {
  detail: RouteDetail;
  styleId: MapStyleId;
  insets: Partial<EdgePadding>;
  draft: Waypoint;
  center: Coordinate;
  onMove: (coordinate: Coordinate) => void;
}

export function WaypointEditorMap({
  detail,
  styleId,
  insets,
  draft,
  center,
  onMove,
}: WaypointEditorMapProps): ReactElement {
  const styles = useStyles();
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
        insets={{ ...insets, top: TOP_INSET }}
        showsArrows={false}
        focus={{ minLat: center.lat, maxLat: center.lat, minLon: center.lon, maxLon: center.lon }}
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
      <View aria-hidden style={styles.hint}>
        <Icon name="move" size={16} />
        <MapText variant="footnoteStrong" style={styles.hintText}>
          {t('waypoint.dragHint')}
        </MapText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    position: 'absolute',
    top: 10,
    maxWidth: '92%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
}));
