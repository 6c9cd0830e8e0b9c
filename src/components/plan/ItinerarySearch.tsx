import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useItinerarySearch } from '../../hooks/plan/useItinerarySearch';
import type { Itinerary, ItineraryStop } from '../../planning/buildItinerary';
import type { Waypoint } from '../../types/route';
import { Text } from '../common/Text';
import { OffRouteRow } from './OffRouteRow';
import type { PlanListProps } from './PlanProps';
import { SearchableList } from './SearchableList';
import { StopRow } from './StopRow';

/** A string is a heading. */
type ListItem = string | ItineraryStop | Waypoint;

interface ItinerarySearchProps extends PlanListProps {
  itinerary: Itinerary;
  query: string;
  onQueryChange: (query: string) => void;
  autoFocus: boolean;
}

/** The whole itinerary under a search field, for a Sheet. */
export function ItinerarySearch({
  itinerary,
  query,
  onQueryChange,
  autoFocus,
  ...rowProps
}: ItinerarySearchProps): ReactElement {
  const { t } = useTranslation();
  const matches = useItinerarySearch(itinerary, query);

  function listSection(title: string, rows: ListItem[]): ListItem[] {
    return rows.length > 0 && itinerary.stops.length > 0 ? [title, ...rows] : rows;
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') {
      return (
        <Text role="heading" variant="bodyStrong" color="onSurfaceVariant" style={styles.heading}>
          {item}
        </Text>
      );
    }
    return 'kind' in item ? (
      <StopRow {...rowProps} stop={item} />
    ) : (
      <OffRouteRow waypoint={item} onSelectTarget={rowProps.onSelectTarget} />
    );
  }

  return (
    <SearchableList
      searchLabel={t('plan.itinerary.search')}
      query={query}
      onQueryChange={onQueryChange}
      autoFocus={autoFocus}
      noMatchTitle={t('plan.itinerary.noMatchTitle')}
      noMatchMessage={t('plan.itinerary.noMatchMessage')}
      data={listSection(t('plan.itinerary.alongRoute'), matches.stops).concat(
        listSection(t('plan.itinerary.offRoute'), matches.offRouteWaypoints),
      )}
      renderItem={renderItem}
      getItemType={item => typeof item}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 14, paddingTop: 16, paddingBottom: 8 },
});
