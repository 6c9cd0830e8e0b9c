import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useItinerary } from '../../hooks/plan/useItinerary';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { ItinerarySearch } from './ItinerarySearch';
import { LoadingRow } from './LoadingRow';
import { OffRouteRow } from './OffRouteRow';
import type { PlanListProps } from './PlanProps';
import { StopRow } from './StopRow';
import { TruncatedCard } from './TruncatedCard';

const MIN_SEARCHABLE_WAYPOINT_COUNT = 10;
const PREVIEW_ROW_COUNT = 10;

/** The route's one waypoint list: the stops in route order, then the waypoints off the route. */
export function ItineraryList(rowProps: PlanListProps): ReactElement {
  const { detail, onSelectTarget } = rowProps;
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'list' | 'search' | null>(null);
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const itinerary = useItinerary(detail);
  const { stops = [], offRouteWaypoints = [] } = itinerary ?? {};
  const finish = stops.at(-1);
  const hasPath = detail.path.pointCount > 0;
  const cardProps = { previewRowCount: PREVIEW_ROW_COUNT, onShowMore: handleShowMore };

  function handleShowMore(): void {
    setQuery('');
    setOpenSheet('list');
  }

  function handleSheetSelect(target: MapTarget): void {
    setOpenSheet(null);
    onSelectTarget(target);
  }

  const searchButton = detail.waypoints.length >= MIN_SEARCHABLE_WAYPOINT_COUNT && (
    <Button
      variant="text"
      icon="search"
      label={hasQuery ? t('plan.itinerary.repeatSearch', { query }) : t('plan.itinerary.search')}
      onPress={() => setOpenSheet('search')}
    />
  );
  const firstCardHeader = itinerary ? searchButton : <LoadingRow />;

  return (
    <>
      {hasPath && (
        <Section title={t('plan.itinerary.alongRoute')}>
          <TruncatedCard
            {...cardProps}
            header={firstCardHeader}
            items={stops.slice(0, -1)}
            renderRow={stop => <StopRow {...rowProps} stop={stop} />}
          >
            {finish && <StopRow {...rowProps} stop={finish} />}
          </TruncatedCard>
        </Section>
      )}
      {(hasPath ? offRouteWaypoints : detail.waypoints).length > 0 && (
        <Section title={t(hasPath ? 'plan.itinerary.offRoute' : 'plan.itinerary.waypoints')}>
          <TruncatedCard
            {...cardProps}
            header={!hasPath && firstCardHeader}
            items={offRouteWaypoints}
            renderRow={waypoint => (
              <OffRouteRow waypoint={waypoint} onSelectTarget={onSelectTarget} />
            )}
          />
        </Section>
      )}
      {itinerary && openSheet && (
        <Sheet
          title={t('plan.itinerary.waypoints')}
          hasVirtualizedList
          onClose={() => setOpenSheet(null)}
        >
          <ItinerarySearch
            {...rowProps}
            itinerary={itinerary}
            query={query}
            onQueryChange={setQuery}
            autoFocus={openSheet === 'search' && !hasQuery}
            onSelectTarget={handleSheetSelect}
          />
        </Sheet>
      )}
    </>
  );
}
