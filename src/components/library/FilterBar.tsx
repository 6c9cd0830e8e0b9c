import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SORT_KEYS } from '../../hooks/library/sortRoutes';
import { useColumnCount } from '../../hooks/library/useColumnCount';
import type { RouteFilter } from '../../hooks/library/useRouteFilter';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Chip } from '../common/Chip';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';

const DIRECTION_ICONS = { ascending: 'arrow-up', descending: 'arrow-down' } as const;
/** In a narrower window the route count does not fit beside the chips. */
const MIN_WIDTH_FOR_COUNT = 360;

interface FilterBarProps {
  filter: RouteFilter;
}

/** The search field, the sort chips and the number of routes shown. */
export function FilterBar({ filter }: FilterBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = useColumnCount() > 1;
  const { order } = filter;
  const countText = t('library.routeCount', { count: filter.visibleRoutes.length });
  useAnnouncement(filter.query === '' ? null : countText);

  return (
    <View style={[styles.bar, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[styles.content, isWide && styles.wideContent]}>
        <View style={isWide && styles.column}>
          <SearchField
            label={t('library.search')}
            value={filter.query}
            onChangeText={filter.setQuery}
          />
        </View>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={isWide ? styles.column : styles.sortingViewport}
          contentContainerStyle={[styles.sorting, !isWide && styles.paddedSorting]}
        >
          <View role="radiogroup" aria-label={t('library.sortBy')} style={styles.chips}>
            {SORT_KEYS.map(key => (
              <Chip
                key={key}
                role="radio"
                label={t(`library.sortKeys.${key}`)}
                onPress={() => filter.selectSortKey(key)}
                {...(key === order.key && {
                  isSelected: true,
                  trailingIcon: DIRECTION_ICONS[order.direction],
                  accessibilityHint: t(`library.sortHints.${order.direction}`),
                })}
              />
            ))}
          </View>
          {width >= MIN_WIDTH_FOR_COUNT * fontScale && (
            <Text variant="footnote" color="onSurfaceVariant">
              {countText}
            </Text>
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  content: { rowGap: 6, columnGap: 8, paddingHorizontal: 12, paddingTop: 12, paddingBottom: 8 },
  wideContent: { flexDirection: 'row', alignItems: 'center', paddingTop: 8 },
  column: { flex: 1 },
  // Chips that overflow are cut off by the screen's edge, not by the bar's padding.
  sortingViewport: { marginRight: -12 },
  paddedSorting: { paddingRight: 12 },
  sorting: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  chips: { flexDirection: 'row', gap: 8 },
}));
