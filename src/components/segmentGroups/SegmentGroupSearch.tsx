import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SegmentGroup } from '../../geometry/segmentGroupSummaries';
import { createSearchMatcher } from '../../utils/searchText';
import { SearchField } from '../common/SearchField';
import { StateMessage } from '../common/StateMessage';
import { SheetList } from '../plan/SheetList';
import { formatGroupName } from './formatGroupName';

interface SegmentGroupSearchProps {
  groups: SegmentGroup[];
  renderRow: (group: SegmentGroup) => ReactElement;
}

/** Every group under a field that filters by name or number, for a Sheet. */
export function SegmentGroupSearch({ groups, renderRow }: SegmentGroupSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingGroups = useMemo(() => {
    const matchesQuery = createSearchMatcher(deferredQuery);
    return groups.filter(group => matchesQuery(`${group.number} ${formatGroupName(group, t)}`));
  }, [groups, deferredQuery, t]);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('stages.search')} value={query} onChangeText={setQuery} />
      </View>
      <SheetList
        // Each query starts at the top of its matches.
        key={deferredQuery}
        data={matchingGroups}
        keyExtractor={group => String(group.groupIndex)}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          <StateMessage
            icon="search"
            title={t('stages.noMatchTitle')}
            message={t('stages.noMatchMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 14, paddingBottom: 8 },
});
