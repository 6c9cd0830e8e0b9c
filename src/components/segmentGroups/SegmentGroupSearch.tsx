import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SegmentGroup } from '../../geometry/segmentGroupSummaries';
import { createSearchMatcher } from '../../utils/searchText';
import { SearchableList } from '../plan/SearchableList';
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
    <SearchableList
      searchLabel={t('stages.search')}
      query={query}
      onQueryChange={setQuery}
      noMatchTitle={t('stages.noMatchTitle')}
      noMatchMessage={t('stages.noMatchMessage')}
      data={matchingGroups}
      keyExtractor={group => String(group.groupIndex)}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}
