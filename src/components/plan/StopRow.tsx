import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSymbolIcon } from '../../constants/waypointSymbols';
import { useFormatter } from '../../context/SettingsContext';
import { findPathRange } from '../../geometry/findPathRange';
import { slicePoints } from '../../geometry/points';
import { useRouteClock } from '../../hooks/plan/useRouteClock';
import type { TargetGeometry } from '../../hooks/route/useMapSelection';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import { getRoundedGainM, type ItineraryStop } from '../../planning/buildItinerary';
import { findNearbyForecast } from '../../planning/forecastLookup';
import { getArrivalMs } from '../../planning/schedule';
import { getElapsedS } from '../../planning/timeline';
import type { RoutePath } from '../../types/geometry';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { WeatherReading } from '../weather/WeatherReading';
import type { PlanListProps } from './PlanProps';
import { StopIcon } from './StopIcon';

const ENDPOINT_ICONS = { start: 'mdi:play', finish: 'mdi:flag-checkered' } as const;
/** The share of the route that is highlighted on each side of a selected stop. */
const HIGHLIGHT_FRACTION = 0.015;

interface StopRowProps extends PlanListProps {
  stop: ItineraryStop;
}

export function StopRow({
  detail,
  plan,
  weather,
  stop,
  onSelectTarget,
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElevation, units } = useFormatter();
  const { formatOtherDay, formatTime } = useRouteClock(plan);
  const { describeHour } = useWeatherText();
  const isLargeText = useIsLargeText();
  const { schedule, timeline } = plan;

  const name = stop.kind === 'waypoint' ? stop.waypoint.name : t(`plan.${stop.kind}`);
  const icon =
    stop.kind === 'waypoint' ? getSymbolIcon(stop.waypoint.symbol) : ENDPOINT_ICONS[stop.kind];
  const gainM = getRoundedGainM(stop, units.elevation.size);
  const details = [
    formatDistance(stop.distanceM),
    stop.elevationM !== null && formatElevation(stop.elevationM),
    gainM > 0 && `+${formatElevation(gainM)}`,
  ].filter(Boolean);
  const subtitle = details.join(' · ');

  const arrivalMs = schedule && getArrivalMs(schedule, stop.distanceM);
  const hour =
    arrivalMs === null ? null : findNearbyForecast(weather.samples, stop.coordinate, arrivalMs);
  const day = schedule && arrivalMs !== null ? formatOtherDay(arrivalMs, schedule.startMs) : null;
  const time =
    arrivalMs === null
      ? formatDuration(timeline ? getElapsedS(timeline, stop.distanceM) : null)
      : formatTime(arrivalMs);

  const arrivalTexts = [day, time, hour && describeHour(hour)].filter(Boolean);
  const rowProps = {
    title: name,
    'aria-label': [name, ...details, ...arrivalTexts].join(', '),
    accessibilityHint: t('plan.showOnMap'),
    onPress: () => onSelectTarget({ title: name, subtitle, ...locateStop(detail.path, stop) }),
  };

  if (isLargeText) {
    return <ListRow {...rowProps} subtitle={`${arrivalTexts.join(' · ')}\n${subtitle}`} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      leading={<StopIcon icon={icon} isStart={stop.kind === 'start'} />}
      trailing={
        <View style={styles.arrival}>
          {day && (
            <Text variant="caption" color="onSurfaceVariant">
              {day}
            </Text>
          )}
          <Text variant="bodyStrong" isTabular style={styles.time}>
            {time}
          </Text>
          {hour && <WeatherReading hour={hour} variant="row" />}
        </View>
      }
    />
  );
}

function locateStop(path: RoutePath, stop: ItineraryStop): TargetGeometry {
  const { distanceM, pointIndex } = stop;
  const marginM = HIGHLIGHT_FRACTION * path.distanceM;
  const range = findPathRange(path, distanceM - marginM, distanceM + marginM);
  return stop.kind === 'waypoint'
    ? { range, waypoint: stop.waypoint }
    : { range, lines: [slicePoints(path, { startIndex: pointIndex, endIndex: pointIndex })] };
}

const styles = StyleSheet.create({
  arrival: { maxWidth: '42%', alignItems: 'flex-end' },
  time: { textAlign: 'right' },
});
