import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { SegmentGroup } from '../../services/segmentGroupSummaries';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { createSearchMatcher } from '../../utils/searchText';
import { SearchField } from '../common/SearchField';
import { StateMessage } from '../common/StateMessage';
import { formatGroupName } from './formatGroupName';

interface SegmentGroupSearchProps {
  groups: SegmentGroup[];
  renderRow: (group: SegmentGroup) => ReactElement;
}

/** A virtualized list of every group, filtered by name or number. */
export function SegmentGroupSearch({ groups, renderRow }: SegmentGroupSearchProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingGroups = useMemo(() => {
    const matchesQuery = createSearchMatcher(deferredQuery);
    return groups.filter(group => matchesQuery(`${group.number} ${formatGroupName(group, t)}`));
  }, [groups, deferredQuery, t]);

  return (
    <View style={[styles.container, { height }]}>
      <View style={styles.search}>
        <SearchField label={t('stages.search')} value={query} onChangeText={setQuery} />
      </View>
      {matchingGroups.length === 0 ? (
        <StateMessage
          icon="search"
          title={t('stages.noMatchTitle')}
          message={t('stages.noMatchMessage')}
        />
      ) : (
        <FlashList
          // Each query starts at the top of its results.
          key={deferredQuery}
          data={matchingGroups}
          keyExtractor={group => String(group.groupIndex)}
          renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Shrinks from the window's height to the sheet's maximum, so filtering never moves the field.
  container: { flexShrink: 1 },
  search: { paddingHorizontal: 16, paddingBottom: 12 },
  row: { borderTopWidth: 1, borderColor: colors.outline, paddingLeft: 2, paddingRight: 8 },
}));
