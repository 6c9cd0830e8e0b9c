import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SegmentGroupList } from '../segmentGroups/SegmentGroupList';
import { ClimbList } from './ClimbList';
import { EstimateCard } from './EstimateCard';
import { ItineraryList } from './ItineraryList';
import { PlanControls } from './PlanControls';
import type { PlanListProps } from './PlanProps';

interface PlanPanelProps extends PlanListProps {
  onAddWaypoint: () => void;
}

/** The lowest section of the route sheet. */
export function PlanPanel({ onAddWaypoint, ...listProps }: PlanPanelProps): ReactElement {
  const { t } = useTranslation();
  const { detail, plan, weather, onSelectTarget } = listProps;
  const { distanceM, hasElevation } = detail.route.stats;
  return (
    <>
      {distanceM > 0 && (
        <View style={styles.estimate}>
          <PlanControls detail={detail} plan={plan} />
          <EstimateCard detail={detail} plan={plan} weather={weather} />
        </View>
      )}
      <SegmentGroupList detail={detail} onSelectTarget={onSelectTarget} />
      {distanceM > 0 && hasElevation && (
        <ClimbList
          path={detail.path}
          showsCategories={plan.pace.activity === 'cycling'}
          onSelectTarget={onSelectTarget}
        />
      )}
      <ItineraryList {...listProps} />
      <Card>
        <ListRow
          icon="mdi:map-marker-plus-outline"
          title={t('waypoint.addTitle')}
          subtitle={t('plan.itinerary.addHint')}
          aria-label={t('waypoint.addTitle')}
          onPress={onAddWaypoint}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  estimate: { gap: 8, marginTop: -4 },
});
