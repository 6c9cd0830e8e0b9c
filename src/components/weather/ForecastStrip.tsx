import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { useRouteClock } from '../../hooks/plan/useRouteClock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Formatter } from '../../i18n/createFormatter';
import { Notice } from '../common/Notice';
import type { PlanProps } from '../plan/PlanProps';
import { WeatherCaption } from './WeatherCaption';
import { WeatherNotice } from './WeatherNotice';
import { TILE_GAP, WeatherTile } from './WeatherTile';

/** A tile for each sample location, above the age and the source of the forecast. */
export function ForecastStrip({ weather, plan }: Omit<PlanProps, 'detail'>): ReactElement {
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

  const forecastTime = describeForecastTime();
  useAnnouncement(status === 'fresh' ? forecastTime : null);
  const noticeText =
    status === 'cached' ? t('weather.lastUpdated', { time: updateTime }) : t('weather.partial');
  return (
    <>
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
      <WeatherCaption
        text={`${forecastTime} · ${t('weather.updated', { time: updateTime })}`}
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
  tiles: { gap: TILE_GAP, paddingHorizontal: 16 },
});
