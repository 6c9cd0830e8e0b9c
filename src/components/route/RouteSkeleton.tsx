import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSidePanelWidth } from '../../hooks/useSidePanelWidth';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Skeleton } from '../common/Skeleton';

const FIGURE_COUNT = 6;

/** The outline of Route Map, so that its panel is in position before the route has loaded. */
export function RouteSkeleton(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const sidePanelWidth = useSidePanelWidth();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.fill, sidePanelWidth !== null && styles.sideBySide]}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accentLine} style={styles.fill} />
      <View
        style={[
          styles.panel,
          sidePanelWidth ? { width: sidePanelWidth } : styles.bottomPanel,
          { paddingLeft: insets.left + 16, paddingBottom: insets.bottom + 12 },
        ]}
      >
        <View style={styles.figures}>
          {Array.from({ length: FIGURE_COUNT }, (_, index) => (
            <View key={index} style={styles.figure}>
              <Skeleton width="45%" height={12} />
              <Skeleton width="70%" height={20} />
            </View>
          ))}
        </View>
        <Skeleton width="100%" height={MIN_TOUCH_SIZE} borderRadius={RADII.field} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  panel: {
    gap: 12,
    paddingTop: 24,
    paddingRight: 16,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  bottomPanel: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  figure: { width: '33%', gap: 6 },
}));
