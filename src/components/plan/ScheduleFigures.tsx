import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouteClock } from '../../hooks/plan/useRouteClock';
import type { RoutePlan } from '../../hooks/plan/useRoutePlan';
import { computeDaylight } from '../../planning/computeDaylight';
import { getLastLeg, type Schedule } from '../../planning/schedule';
import { Figure } from '../common/Figure';

interface ScheduleFiguresProps {
  plan: RoutePlan;
  schedule: Schedule;
  size?: 'large' | 'small';
  firstFigure: { label: string; value: string };
}

/** A row of firstFigure, the finish time and the sunset. */
export function ScheduleFigures({
  plan,
  schedule,
  size,
  firstFigure,
}: ScheduleFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatOtherDay, formatTime } = useRouteClock(plan);
  const { finishCoordinate, startMs, finishMs } = getLastLeg(schedule);
  const finishDay = formatOtherDay(finishMs, schedule.startMs);
  const { sunsetMs } = computeDaylight(finishCoordinate, startMs, finishMs);
  return (
    <View style={styles.figures}>
      <Figure {...firstFigure} size={size} style={styles.figure} />
      <Figure
        label={finishDay ? `${t('plan.finish')} · ${finishDay}` : t('plan.finish')}
        value={formatTime(finishMs)}
        size={size}
        style={styles.figure}
      />
      <Figure
        label={t('plan.sunset')}
        value={sunsetMs === null ? t('plan.noSunset') : formatTime(sunsetMs)}
        size={size}
        style={styles.figure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { flexGrow: 1 },
});
