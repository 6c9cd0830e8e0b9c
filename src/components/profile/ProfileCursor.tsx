import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useFormatter } from '../../context/SettingsContext';
import { samplePath, type PathSample } from '../../geometry/samplePath';
import type { Formatter } from '../../i18n/createFormatter';
import type { Coordinate, RoutePath } from '../../types/geometry';
import { clamp } from '../../utils/math';
import { MapText } from '../map/MapText';
import type { Plot } from './createPlot';
import { ProfileReadout } from './ProfileReadout';

const ACCESSIBILITY_STEP_COUNT = 20;

interface ProfileCursorProps {
  path: RoutePath;
  plot: Plot;
  /** Receives the position of the dot on the map. */
  mapCursor: SharedValue<Coordinate | null>;
}

/** The draggable readout over a plot. It holds its own state, so a drag renders nothing else. */
export function ProfileCursor({ path, plot, mapCursor }: ProfileCursorProps): ReactElement {
  const formatter = useFormatter();
  const { t } = useTranslation();
  const [sample, setSample] = useState<PathSample | null>(null);
  useEffect(() => () => mapCursor.set(null), [mapCursor]);

  function moveCursor(distanceM: number): void {
    const nextSample = samplePath(path, clamp(distanceM, 0, path.distanceM));
    mapCursor.set(nextSample.coordinate);
    setSample(nextSample);
  }

  function handleTouch({ x }: { x: number }): void {
    moveCursor(plot.distanceScale.invert(x));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor((sample?.distanceM ?? 0) + (direction * path.distanceM) / ACCESSIBILITY_STEP_COUNT);
  }

  // A vertical drag fails this gesture and moves the sheet instead.
  const gesture = useCompetingGestures(
    usePanGesture({
      testID: 'profile-drag',
      runOnJS: true,
      activeOffsetX: [-4, 4],
      failOffsetY: [-12, 12],
      onUpdate: handleTouch,
    }),
    useTapGesture({ runOnJS: true, onActivate: handleTouch }),
  );

  const readout = sample ? formatSample(sample, formatter) : t('route.profile.hint');
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('route.profile.label')}
        aria-valuetext={readout}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={StyleSheet.absoluteFill}
      >
        {sample ? (
          <ProfileReadout
            text={readout}
            x={plot.distanceScale(sample.distanceM)}
            y={
              sample.smoothedElevationM === null
                ? null
                : plot.elevationScale(sample.smoothedElevationM)
            }
            plotWidth={plot.width}
          />
        ) : (
          <MapText color="onSurfaceVariant" numberOfLines={1} style={styles.hint}>
            {readout}
          </MapText>
        )}
      </View>
    </GestureDetector>
  );
}

function formatSample(
  { distanceM, elevationM, gradePercent }: PathSample,
  formatter: Formatter,
): string {
  const parts = [formatter.formatDistance(distanceM), formatter.formatElevation(elevationM)];
  if (gradePercent !== null) {
    parts.push(formatter.formatGrade(gradePercent));
  }
  return parts.join(' · ');
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    marginBottom: 12,
    textAlign: 'center',
  },
});
