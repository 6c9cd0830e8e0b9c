import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLastCoordinate } from '../../geometry/points';
import { useRouteClock } from '../../hooks/plan/useRouteClock';
import type { RoutePlan } from '../../hooks/plan/useRoutePlan';
import { computeDaylight } from '../../planning/computeDaylight';
import { getArrivalMs, type Schedule } from '../../planning/timeline';
import type { RoutePath } from '../../types/geometry';
import { Figure } from '../common/Figure';

interface ScheduleFiguresProps {
  path: RoutePath;
  plan: RoutePlan;
  schedule: Schedule;
  size?: 'large' | 'small';
  firstFigure: { label: string; value: string };
}

/** A row of firstFigure, the finish time and the sunset. */
export function ScheduleFigures({
  path,
  plan,
  schedule,
  size,
  firstFigure,
}: ScheduleFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatOtherDay, formatTime } = useRouteClock(plan);
  const finishMs = getArrivalMs(schedule, path.distanceM);
  const finishDay = formatOtherDay(finishMs, schedule.startMs);
  const { sunsetMs } = computeDaylight(getLastCoordinate(path), schedule.startMs, finishMs);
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
