import { Marker, type MarkerEvent } from '@maplibre/maplibre-react-native';
import { memo, useState } from 'react';
import { Platform, View, type NativeSyntheticEvent } from 'react-native';
import type { MapMarker } from '../../../map/MapViewProps';

export const NativeMarker = memo(function NativeMarker(marker: MapMarker) {
  // Without a zIndex iOS derives one from the latitude, which is above the app's own values.
  const { coordinate, anchor, view, zIndex = 0, onPress } = marker;
  const [mountCount, setMountCount] = useState(0);

  function handlePress(event: NativeSyntheticEvent<MarkerEvent>): void {
    // iOS selects a pressed marker, and reports a false map press when it is later deselected.
    // Removing it during the press deselects it silently.
    if (Platform.OS === 'ios') {
      setMountCount(count => count + 1);
    }
    // Without onPress the event bubbles, and counts as a press on the map.
    if (onPress) {
      event.stopPropagation();
      onPress();
    }
  }

  return (
    <Marker
      key={mountCount}
      lngLat={[coordinate.lon, coordinate.lat]}
      anchor={anchor}
      onPress={handlePress}
      style={{ zIndex }}
    >
      <View collapsable={false}>{view}</View>
    </Marker>
  );
});
