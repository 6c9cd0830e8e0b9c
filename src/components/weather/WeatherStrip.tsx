import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII } from '../../theme/metrics';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import type { PlanProps } from '../plan/PlanProps';
import { ForecastStrip } from './ForecastStrip';
import { WeatherCaption } from './WeatherCaption';
import { WeatherNotice } from './WeatherNotice';
import { MIN_TILE_WIDTH, TILE_GAP } from './WeatherTile';

const SKELETON_TILE_COUNT = 6;
const SKELETON_TILE_HEIGHT = 94;

/** The route sheet's part of the Weather overlay, in every state but off. */
export function WeatherStrip({ weather, plan }: Omit<PlanProps, 'detail'>): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(weather.isFetching ? t('weather.loading') : null);
  switch (weather.status) {
    case 'noLocations':
      return <Notice text={t('weather.noLocations')} />;
    case 'loading':
      return <LoadingStrip />;
    case 'unavailable':
      return <WeatherNotice weather={weather} text={t('weather.unavailable')} />;
    default:
      return <ForecastStrip weather={weather} plan={plan} />;
  }
}

function LoadingStrip(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.skeleton}>
        {range(SKELETON_TILE_COUNT).map(index => (
          <Skeleton
            key={index}
            width={MIN_TILE_WIDTH}
            height={SKELETON_TILE_HEIGHT}
            borderRadius={RADII.field}
          />
        ))}
      </View>
      <WeatherCaption text={t('weather.loading')} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', gap: TILE_GAP, marginRight: -16, overflow: 'hidden' },
});
