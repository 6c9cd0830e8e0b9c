import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { useRouteClock } from '../../hooks/plan/useRouteClock';
import type { RoutePlan } from '../../hooks/plan/useRoutePlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RouteWeatherState } from '../../hooks/weather/useRouteWeather';
import type { Formatter } from '../../i18n/createFormatter';
import { RADII } from '../../theme/metrics';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { WeatherCaption } from './WeatherCaption';
import { WeatherNotice } from './WeatherNotice';
import { MIN_TILE_WIDTH, WeatherTile } from './WeatherTile';

const SKELETON_TILE_COUNT = 6;
const SKELETON_TILE_HEIGHT = 96;

interface WeatherStripProps {
  weather: RouteWeatherState;
  plan: RoutePlan;
  /** Without the tiles, only the status and the credit remain. */
  showsTiles: boolean;
}

/** The forecast of each sample location, in every state of the Weather overlay. */
export function WeatherStrip({
  weather,
  plan,
  showsTiles,
}: WeatherStripProps): ReactElement | null {
  const { t } = useTranslation();
  switch (weather.status) {
    case 'off':
      return null;
    case 'noLocations':
      return <Notice text={t('weather.noLocations')} />;
    case 'loading':
      return <LoadingStrip showsTiles={showsTiles} />;
    case 'unavailable':
      return <WeatherNotice weather={weather} text={t('weather.unavailable')} />;
    default:
      return <ForecastStrip weather={weather} plan={plan} showsTiles={showsTiles} />;
  }
}

function LoadingStrip({ showsTiles }: Pick<WeatherStripProps, 'showsTiles'>): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('weather.loading'));
  return (
    <>
      {showsTiles && (
        <View style={[styles.strip, styles.tiles, styles.skeleton]}>
          {range(SKELETON_TILE_COUNT).map(index => (
            <Skeleton
              key={index}
              width={MIN_TILE_WIDTH}
              height={SKELETON_TILE_HEIGHT}
              borderRadius={RADII.field}
            />
          ))}
        </View>
      )}
      <WeatherCaption text={t('weather.loading')} />
    </>
  );
}

function ForecastStrip({ weather, plan, showsTiles }: WeatherStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useRouteClock(plan);
  const { status, forecasts } = weather;
  const updateTime = formatUpdateTime(weather.updatedMs, plan.nowMs, useFormatter());
  const formatTime = (timeMs: number): string =>
    formatRelativeTime(timeMs, plan.schedule?.startMs ?? plan.nowMs);

  function describeForecastTime(): string {
    const firstHour = forecasts.find(({ hour }) => hour)?.hour;
    if (!firstHour) {
      return t('weather.noForecast');
    }
    return plan.schedule
      ? t('weather.forecastOnArrival')
      : t('weather.forecastFor', { time: formatTime(Date.parse(firstHour.forecastTime)) });
  }

  const noticeText =
    status === 'cached' ? t('weather.lastUpdated', { time: updateTime }) : t('weather.partial');
  return (
    <>
      {showsTiles && (
        <ScrollView
          horizontal
          role="list"
          aria-label={t('weather.title')}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.tiles}
        >
          {forecasts.map(({ location, hour, arrivalMs }, index) => (
            <WeatherTile
              key={index}
              location={location}
              hour={hour}
              arrivalText={arrivalMs === null ? null : formatTime(arrivalMs)}
            />
          ))}
        </ScrollView>
      )}
      <WeatherCaption
        text={`${describeForecastTime()} · ${t('weather.updated', { time: updateTime })}`}
        notice={status === 'fresh' ? null : <WeatherNotice weather={weather} text={noticeText} />}
      />
      {weather.hasCacheWriteFailed && <Notice tone="error" text={t('weather.cacheWriteFailed')} />}
    </>
  );
}

/** Uses the phone's time zone, and adds the date unless it is today. */
function formatUpdateTime(updatedMs: number, nowMs: number, formatter: Formatter): string {
  const time = formatter.formatTime(updatedMs);
  return new Date(updatedMs).toDateString() === new Date(nowMs).toDateString()
    ? time
    : `${formatter.formatDate(updatedMs, { day: 'numeric', month: 'short' })}, ${time}`;
}

const styles = StyleSheet.create({
  // The strip scrolls to the edges of the sheet.
  strip: { marginHorizontal: -16 },
  tiles: { gap: 6, paddingHorizontal: 16 },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
});
