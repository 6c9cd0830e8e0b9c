import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useMapFontScale } from '../../hooks/map/useMapFontScale';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { LineColoring } from '../../map/LineColoring';
import type { EdgePadding, MapCamera } from '../../map/MapViewProps';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, MAP_FOOTER_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import type { RouteStats } from '../../types/route';
import type { MapStyleId } from '../../types/settings';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ElevationLegend } from './ElevationLegend';
import { MapAttribution } from './MapAttribution';
import { MapScaleBar } from './MapScaleBar';
import { MapText } from './MapText';
import { SlopeLegend } from './SlopeLegend';

const CARD_HEIGHT = 28;
const CARD_GAP = 4;
const FOOTER_MARGIN = MAP_FOOTER_HEIGHT - MIN_TOUCH_SIZE;
const SLOPE_CARD_WIDTH = 312;
/** The height that each legend or notice takes from the top of the map. */
export const CARD_ROW_HEIGHT = CARD_HEIGHT + CARD_GAP;

interface MapControlsProps {
  styleId: MapStyleId;
  /** 'plain' shows no legend. */
  legend: LineColoring;
  stats: RouteStats;
  camera: MapCamera;
  insets: EdgePadding;
  isDrawing: boolean;
  hasTileError: boolean;
  onFitRoute: () => void;
}

/** Everything that floats inside the part of the map that insets leave uncovered. */
export function MapControls({
  styleId,
  legend,
  stats,
  camera,
  insets,
  isDrawing,
  hasTileError,
  onFitRoute,
}: MapControlsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const fontScale = useMapFontScale();
  useAnnouncement(isDrawing ? t('map.drawingRoute') : null);
  useAnnouncement(hasTileError ? t('map.tilesUnavailable') : null);

  return (
    <View style={[styles.controls, insets]}>
      <View style={styles.top}>
        {legend === 'slope' && (
          <View style={[styles.card, { width: SLOPE_CARD_WIDTH * fontScale }]}>
            <SlopeLegend />
          </View>
        )}
        {legend === 'elevation' && (
          <View style={styles.card}>
            <ElevationLegend stats={stats} />
          </View>
        )}
        {isDrawing && (
          <View style={[styles.card, styles.status]}>
            <ActivityIndicator />
            <MapText style={styles.statusText}>{t('map.drawingRoute')}</MapText>
          </View>
        )}
        {hasTileError && (
          <View style={[styles.card, styles.status]}>
            <Icon name="cloud-offline-outline" size={16} color="onSurfaceVariant" />
            <MapText style={styles.statusText}>{t('map.tilesUnavailable')}</MapText>
          </View>
        )}
      </View>
      <View style={styles.captions}>
        <MapScaleBar camera={camera} />
        <MapAttribution styleId={styleId} />
      </View>
      <IconButton
        icon="scan-outline"
        variant="floating"
        label={t('map.fitRoute')}
        onPress={onFitRoute}
        style={styles.fitButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  top: { alignItems: 'flex-start', gap: CARD_GAP, paddingHorizontal: 12, pointerEvents: 'none' },
  card: {
    maxWidth: '100%',
    minHeight: CARD_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
  captions: {
    position: 'absolute',
    right: 60,
    bottom: FOOTER_MARGIN,
    left: 12,
    alignItems: 'flex-start',
    gap: 3,
    pointerEvents: 'box-none',
  },
  fitButton: { position: 'absolute', right: 12, bottom: FOOTER_MARGIN },
}));
