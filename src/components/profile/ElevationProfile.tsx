import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useMapFontScale } from '../../hooks/map/useMapFontScale';
import type { Coordinate, IndexRange } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';
import { Notice } from '../common/Notice';
import { SlopeLegend } from '../map/SlopeLegend';
import { ProfileChart } from './ProfileChart';
import { ProfileCursor } from './ProfileCursor';

const READOUT_HEIGHT = 28;

interface ElevationProfileProps {
  detail: RouteDetail;
  highlightedRange: IndexRange | null;
  mapCursor: SharedValue<Coordinate | null>;
  /** The cursor resets while the profile is out of view. */
  isInView: boolean;
}

export function ElevationProfile({
  detail,
  highlightedRange,
  mapCursor,
  isInView,
}: ElevationProfileProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useMapFontScale();
  if (!detail.route.stats.hasElevation) {
    return <Notice icon="mdi:image-filter-hdr-outline" text={t('route.noElevation')} />;
  }
  return (
    <View style={[styles.profile, { paddingTop: READOUT_HEIGHT * fontScale }]}>
      <ProfileChart
        detail={detail}
        emphasizedRange={highlightedRange}
        renderControls={plot =>
          isInView && (
            <ProfileCursor
              key={detail.route.editVersion}
              path={detail.path}
              plot={plot}
              mapCursor={mapCursor}
            />
          )
        }
      />
      <SlopeLegend />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: 4 },
});
