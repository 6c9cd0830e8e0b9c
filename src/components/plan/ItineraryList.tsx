import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { useItinerary } from '../../hooks/plan/useItinerary';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { ItinerarySearch } from './ItinerarySearch';
import { LoadingRow } from './LoadingRow';
import { OffRouteRow } from './OffRouteRow';
import type { PlanListProps } from './PlanProps';
import { StopRow } from './StopRow';

const MIN_SEARCHABLE_WAYPOINT_COUNT = 10;
/** A longer section shows PREVIEW_ROW_COUNT rows and opens the rest in a sheet. */
const MAX_INLINE_ROW_COUNT = 16;
const PREVIEW_ROW_COUNT = 10;

/** The route's one waypoint list: the stops in route order, then the waypoints off the route. */
export function ItineraryList(props: PlanListProps): ReactElement {
  const { detail, onSelectTarget } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'list' | 'search' | null>(null);
  const itinerary = useItinerary(detail);
  const { stops = [], offRouteWaypoints = [] } = itinerary ?? {};
  const hasPath = detail.path.pointCount > 0;

  function renderRows<Item>(
    items: Item[],
    renderRow: (item: Item, index: number) => ReactElement,
  ): ReactElement[] {
    if (items.length <= MAX_INLINE_ROW_COUNT) {
      return items.map(renderRow);
    }
    const label = t('plan.itinerary.showMore', {
      total: formatNumber(items.length - PREVIEW_ROW_COUNT),
    });
    return [
      ...items.slice(0, PREVIEW_ROW_COUNT).map(renderRow),
      <Button key="more" variant="text" label={label} onPress={() => setOpenSheet('list')} />,
    ];
  }

  const finish = stops.at(-1);
  const offRouteRows = renderRows(offRouteWaypoints, waypoint => (
    <OffRouteRow key={waypoint.id} waypoint={waypoint} onSelectTarget={onSelectTarget} />
  ));

  return (
    <>
      <Section title={t(hasPath ? 'plan.itinerary.alongRoute' : 'plan.itinerary.waypoints')}>
        <Card>
          {!itinerary && <LoadingRow />}
          {itinerary && detail.waypoints.length >= MIN_SEARCHABLE_WAYPOINT_COUNT && (
            <Button
              variant="text"
              icon="search"
              label={t('plan.itinerary.search')}
              onPress={() => setOpenSheet('search')}
            />
          )}
          {renderRows(stops.slice(0, -1), (stop, index) => (
            <StopRow key={index} {...props} stop={stop} />
          ))}
          {finish ? <StopRow {...props} stop={finish} /> : offRouteRows}
          {detail.waypoints.length === 0 && (
            <ListRow
              icon="mdi:map-marker-plus-outline"
              title={t('plan.itinerary.noWaypointsTitle')}
              subtitle={t('plan.itinerary.noWaypointsMessage')}
            />
          )}
        </Card>
      </Section>
      {hasPath && offRouteRows.length > 0 && (
        <Section title={t('plan.itinerary.offRoute')}>
          <Card>{offRouteRows}</Card>
        </Section>
      )}
      {itinerary && openSheet && (
        <Sheet
          title={t('plan.itinerary.waypoints')}
          hasVirtualizedList
          onClose={() => setOpenSheet(null)}
        >
          <ItinerarySearch
            {...props}
            itinerary={itinerary}
            autoFocus={openSheet === 'search'}
            onSelectTarget={target => {
              setOpenSheet(null);
              onSelectTarget(target);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
