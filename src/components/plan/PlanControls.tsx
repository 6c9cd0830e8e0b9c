import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_ICONS } from '../../constants/activityIcons';
import { useRouteClock } from '../../hooks/plan/useRouteClock';
import { useSaveRoutePlan } from '../../hooks/queries/useSaveRoutePlan';
import type { PlanChanges } from '../../services/saveRoutePlan';
import type { Activity } from '../../types/route';
import { Chip } from '../common/Chip';
import type { PlanProps } from './PlanProps';
import { StartTimeSheet } from './StartTimeSheet';

const ACTIVITIES: Activity[] = ['hiking', 'cycling', 'running', 'travel'];

/** The activity chips and the start time. */
export function PlanControls({ detail, plan }: Omit<PlanProps, 'weather'>): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useRouteClock(plan);
  const savePlan = useSaveRoutePlan(detail.route.id);
  const [isChoosingStart, setIsChoosingStart] = useState(false);
  const startText =
    plan.schedule && `${formatDay(plan.schedule.startMs)} ${formatTime(plan.schedule.startMs)}`;

  async function handleStartChange(changes: PlanChanges): Promise<void> {
    if (await savePlan(changes)) {
      setIsChoosingStart(false);
    }
  }

  return (
    <View style={styles.controls}>
      <View role="radiogroup" aria-label={t('plan.activity')} style={styles.activities}>
        {ACTIVITIES.map(activity => (
          <Chip
            key={activity}
            role="radio"
            icon={ACTIVITY_ICONS[activity]}
            label={t(`plan.activities.${activity}`)}
            isSelected={activity === plan.pace.activity}
            isLabelHidden={activity !== plan.pace.activity}
            onPress={() => savePlan({ activityHint: activity })}
          />
        ))}
      </View>
      <Chip
        variant="tinted"
        label={startText ?? t('plan.startTime.title')}
        accessibilityHint={t('plan.startTime.hint')}
        trailingIcon="chevron-down"
        onPress={() => setIsChoosingStart(true)}
      />
      {isChoosingStart && (
        <StartTimeSheet
          detail={detail}
          plan={plan}
          onChange={handleStartChange}
          onClose={() => setIsChoosingStart(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 4 },
  activities: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
});
