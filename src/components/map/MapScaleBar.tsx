import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { computeScaleBar } from '../../map/computeScaleBar';
import type { MapCamera } from '../../map/MapViewProps';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MapCaption } from './MapCaption';

interface MapScaleBarProps {
  camera: MapCamera;
}

export function MapScaleBar({ camera }: MapScaleBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { units, formatQuantity } = useFormatter();
  const { lengthM, unit, width } = computeScaleBar(camera, units);
  const length = formatQuantity(lengthM, unit);

  return (
    <View accessible role="img" aria-label={t('map.scale', { length })} style={styles.scale}>
      <MapCaption text={length} leading={<View style={[styles.bar, { width }]} />} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: { pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.onSurface },
}));
