import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteWeatherState } from '../../hooks/weather/useRouteWeather';
import { Notice } from '../common/Notice';

interface WeatherNoticeProps {
  weather: RouteWeatherState;
  text: string;
}

/** Reports missing or outdated weather, with Retry. It shows progress during the retry. */
export function WeatherNotice({ weather, text }: WeatherNoticeProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: weather.retry };
  return weather.isFetching ? (
    <Notice icon="sync-outline" text={t('weather.loading')} />
  ) : (
    <Notice tone="warning" icon="cloud-offline-outline" text={text} action={action} />
  );
}
