import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_ICONS } from '../../constants/activityIcons';
import { useRouteLabels } from '../../hooks/library/useRouteLabels';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../../types/icon';
import type { Route, SourceFormat } from '../../types/route';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { RouteThumbnailView } from './RouteThumbnailView';

export const SUMMARY_THUMBNAIL_SIZE = 76;

const FORMAT_TONES: Record<SourceFormat, Tone> = { gpx: 'accent', kml: 'success', kmz: 'tertiary' };

interface RouteSummaryProps {
  route: Route;
  trailing?: ReactNode;
}

/** The content of a route's card. */
export function RouteSummary({ route, trailing }: RouteSummaryProps): ReactElement {
  const labels = useRouteLabels(route);
  return (
    <View style={styles.summary}>
      <RouteThumbnailView thumbnail={route.thumbnail} size={SUMMARY_THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={2}>
          {route.name}
        </Text>
        <View style={styles.statistics}>
          {route.pointCount === 0 ? (
            <Statistic icon="mdi:map-marker-outline" value={labels.extent} />
          ) : (
            <>
              <Statistic icon={ACTIVITY_ICONS[route.activityHint]} value={labels.extent} />
              <Statistic icon="mdi:arrow-top-right" value={labels.gain} />
            </>
          )}
        </View>
        <View style={styles.source}>
          <Badge label={labels.format} tone={FORMAT_TONES[route.sourceFormat]} />
          <Text variant="footnote" color="onSurfaceVariant">
            {labels.importDate}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}

interface StatisticProps {
  icon: IconName;
  value: string;
}

function Statistic({ icon, value }: StatisticProps): ReactElement {
  return (
    <View style={styles.statistic}>
      <Icon name={icon} size={16} color="onSurfaceVariant" />
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 10 },
  text: { flex: 1, gap: 4, paddingLeft: 8 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  statistic: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { flexShrink: 1 },
  source: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
