import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapFontScale } from '../../hooks/map/useMapFontScale';
import type { LineColoring } from '../../map/LineColoring';
import { showSnackbar } from '../../stores/snackbarStore';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';

/** A narrower toolbar omits the chips' icons, so that the labels fit one row in every language. */
const MIN_WIDTH_WITH_ICONS = 370;

const COLORING_CHIPS = [
  { coloring: 'elevation', icon: 'mdi:image-filter-hdr' },
  { coloring: 'slope', icon: 'mdi:slope-uphill' },
] as const;

interface OverlayToolbarProps {
  width: number;
  hasElevation: boolean;
  lineColoring: LineColoring;
  isWeatherOn: boolean;
  onLineColoringChange: (coloring: LineColoring) => void;
  onWeatherChange: (isOn: boolean) => void;
  onMapStylePress: () => void;
}

/** The overlay toggles and the map style button along the top of the map. */
export function OverlayToolbar({
  width,
  hasElevation,
  lineColoring,
  isWeatherOn,
  onLineColoringChange,
  onWeatherChange,
  onMapStylePress,
}: OverlayToolbarProps): ReactElement {
  const { t } = useTranslation();
  const showsIcons = width >= MIN_WIDTH_WITH_ICONS * useMapFontScale();

  function handleColoringPress(coloring: LineColoring): void {
    if (hasElevation) {
      onLineColoringChange(coloring === lineColoring ? 'plain' : coloring);
    } else {
      showSnackbar({ text: t('route.overlays.needsElevation') });
    }
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>
        {COLORING_CHIPS.map(({ coloring, icon }) => (
          <Chip
            key={coloring}
            role="switch"
            variant={hasElevation ? 'floating' : 'unavailable'}
            icon={showsIcons ? icon : undefined}
            label={t(`route.overlays.${coloring}`)}
            accessibilityHint={hasElevation ? undefined : t('route.overlays.needsElevation')}
            isSelected={coloring === lineColoring}
            onPress={() => handleColoringPress(coloring)}
          />
        ))}
        <Chip
          role="switch"
          variant="floating"
          icon={showsIcons ? 'mdi:weather-partly-cloudy' : undefined}
          label={t('route.overlays.weather')}
          isSelected={isWeatherOn}
          onPress={() => onWeatherChange(!isWeatherOn)}
        />
      </View>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={t('route.mapStyle')}
        onPress={onMapStylePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    pointerEvents: 'box-none',
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    pointerEvents: 'box-none',
  },
});
