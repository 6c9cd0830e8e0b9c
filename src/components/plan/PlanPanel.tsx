import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentGroupList } from '../segmentGroups/SegmentGroupList';
import { ClimbList } from './ClimbList';
import { EstimateCard } from './EstimateCard';
import { ItineraryList } from './ItineraryList';
import { PlanControls } from './PlanControls';
import type { PlanListProps } from './PlanProps';

/** The lowest section of the route sheet. */
export function PlanPanel(props: PlanListProps): ReactElement {
  const { detail, plan, weather, onSelectTarget } = props;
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
      <ItineraryList {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  estimate: { gap: 8, marginTop: -4 },
});
