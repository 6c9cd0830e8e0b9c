import { bisector } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import type { WaypointPass } from '../../geometry/findWaypointPasses';
import { useRouteClock } from '../../hooks/plan/useRouteClock';
import { useWaypointPasses } from '../../hooks/queries/useWaypointPasses';
import { findWorstHazard, type HazardKind } from '../../planning/findWorstHazard';
import type { SampleLocation } from '../../planning/listSampleLocations';
import { getArrivalMs, type Schedule } from '../../planning/schedule';
import type { IconName } from '../../types/icon';
import { Notice } from '../common/Notice';
import type { PlanProps } from './PlanProps';

/** A hazard is "near" a waypoint that is at most this far away along the route. */
const MAX_LANDMARK_OFFSET_M = 2_000;

const HAZARD_ICONS: Record<HazardKind, IconName> = {
  thunder: 'thunderstorm',
  snow: 'snow',
  rain: 'rainy',
  frost: 'mdi:snowflake-thermometer',
  wind: 'mdi:weather-windy',
};

const passBisector = bisector((pass: WaypointPass) => pass.distanceM);

interface ArrivalWeatherNoticeProps extends PlanProps {
  schedule: Schedule;
}

/** One line about the weather on the way: its worst hazard, or why there is nothing to tell. */
export function ArrivalWeatherNotice({
  detail,
  plan,
  weather,
  schedule,
}: ArrivalWeatherNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { formatRelativeTime } = useRouteClock(plan);
  const passes = useWaypointPasses(detail) ?? [];
  const { status, forecasts } = weather;

  function describePlace({ distanceM, endpoint }: SampleLocation): string {
    if (endpoint) {
      return t(`weather.places.${endpoint}`);
    }
    const pass = passes.at(passBisector.center(passes, distanceM));
    return pass && Math.abs(pass.distanceM - distanceM) <= MAX_LANDMARK_OFFSET_M
      ? t('weather.places.waypoint', { name: pass.waypoint.name })
      : t('weather.places.distance', { distance: formatDistance(distanceM) });
  }

  if (status === 'off') {
    const action = { label: t('weather.turnOn'), onPress: () => weather.setIsOn(true) };
    return <Notice icon="partly-sunny-outline" text={t('weather.offHint')} action={action} />;
  }
  if (status === 'loading') {
    return <Notice icon="sync-outline" text={t('weather.loading')} />;
  }
  const hazard = findWorstHazard(forecasts);
  if (hazard) {
    const { kind, location } = hazard;
    const time = formatRelativeTime(getArrivalMs(schedule, location.distanceM), schedule.startMs);
    const text = t(`weather.hazards.${kind}`, { place: describePlace(location), time });
    return <Notice tone="warning" icon={HAZARD_ICONS[kind]} text={text} />;
  }
  if (status !== 'unavailable' && forecasts.every(({ hour }) => hour)) {
    return <Notice tone="success" icon="checkmark-circle" text={t('weather.noHazard')} />;
  }
  const hasSomeForecast = forecasts.some(({ hour }) => hour);
  return (
    <Notice
      icon="cloud-offline-outline"
      text={t(hasSomeForecast ? 'weather.noForecastForPart' : 'weather.noForecastForPlan')}
    />
  );
}
