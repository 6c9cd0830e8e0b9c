import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import type { LineColoring } from '../../map/LineColoring';
import { showSnackbar } from '../../stores/snackbarStore';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';

const COLORING_CHIPS = [
  { coloring: 'elevation', icon: 'mdi:image-filter-hdr' },
  { coloring: 'slope', icon: 'mdi:slope-uphill' },
] as const;

interface OverlayToolbarProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  hasElevation: boolean;
  lineColoring: LineColoring;
  isWeatherOn: boolean;
  onLineColoringChange: (coloring: LineColoring) => void;
  onWeatherChange: (isOn: boolean) => void;
  onMapStylePress: () => void;
}

/** The overlay toggles and the map style button along the top of the map. */
export function OverlayToolbar({
  hasElevation,
  lineColoring,
  isWeatherOn,
  onLineColoringChange,
  onWeatherChange,
  onMapStylePress,
  style,
  onLayout,
}: OverlayToolbarProps): ReactElement {
  const { t } = useTranslation();

  function handleColoringPress(coloring: LineColoring): void {
    if (hasElevation) {
      onLineColoringChange(coloring === lineColoring ? 'plain' : coloring);
    } else {
      showSnackbar({ text: t('route.overlays.needsElevation') });
    }
  }

  return (
    <View onLayout={onLayout} style={[styles.toolbar, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {COLORING_CHIPS.map(({ coloring, icon }) => (
          <Chip
            key={coloring}
            role="switch"
            variant={hasElevation ? 'floating' : 'unavailable'}
            icon={icon}
            label={t(`route.overlays.${coloring}`)}
            accessibilityHint={hasElevation ? undefined : t('route.overlays.needsElevation')}
            isSelected={coloring === lineColoring}
            onPress={() => handleColoringPress(coloring)}
          />
        ))}
        <Chip
          role="switch"
          variant="floating"
          icon="mdi:weather-partly-cloudy"
          label={t('route.overlays.weather')}
          isSelected={isWeatherOn}
          onPress={() => onWeatherChange(!isWeatherOn)}
        />
      </ScrollView>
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
    position: 'absolute',
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 12,
    pointerEvents: 'box-none',
  },
  scroller: { flexGrow: 0 },
  chips: { gap: 6, paddingLeft: 12, paddingRight: 8, paddingVertical: 8 },
});
