import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnCount } from '../../hooks/library/useColumnCount';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { SUMMARY_THUMBNAIL_SIZE } from './RouteSummary';

const CARD_COUNT = 6;

export function LibrarySkeleton(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const safeArea = { marginLeft: insets.left, marginRight: insets.right };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <View style={styles.bar}>
        <View style={[styles.filters, safeArea]}>
          <Skeleton width="100%" height={MIN_TOUCH_SIZE} borderRadius={RADII.field} />
          {columnCount === 1 && <Skeleton width={240} height={36} borderRadius={RADII.pill} />}
        </View>
      </View>
      <View style={[styles.grid, safeArea]}>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Card>
              <View style={styles.summary}>
                <Skeleton
                  width={SUMMARY_THUMBNAIL_SIZE}
                  height={SUMMARY_THUMBNAIL_SIZE}
                  borderRadius={RADII.field}
                />
                <View style={styles.lines}>
                  <Skeleton width="75%" height={16} />
                  <Skeleton width="55%" height={14} />
                  <Skeleton width="35%" height={14} />
                </View>
              </View>
            </Card>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  bar: { borderBottomWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  filters: { gap: 10, padding: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  cell: { padding: 4 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  lines: { flex: 1, gap: 10 },
}));
