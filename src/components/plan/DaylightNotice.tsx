import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteClock } from '../../hooks/plan/useRouteClock';
import type { RoutePlan } from '../../hooks/plan/useRoutePlan';
import { computeDaylight } from '../../planning/computeDaylight';
import type { Schedule } from '../../planning/schedule';
import { Notice } from '../common/Notice';

interface DaylightNoticeProps {
  plan: RoutePlan;
  schedule: Schedule;
}

/** Warns of the first leg that finishes in the dark, and explains a day without a sunset. */
export function DaylightNotice({ plan, schedule }: DaylightNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useRouteClock(plan);
  const legs = schedule.legs.map(({ finishCoordinate, startMs, finishMs }) => ({
    startMs,
    ...computeDaylight(finishCoordinate, startMs, finishMs),
  }));

  for (const { status, startMs } of legs) {
    if (status !== 'daylight') {
      const warning = t(`plan.daylight.${status}`);
      const text = legs.length > 1 ? `${formatDay(startMs)} · ${warning}` : warning;
      return <Notice tone="warning" icon="moon" text={text} />;
    }
  }
  const isPolarDay = legs.at(-1)?.sunsetMs === null;
  return isPolarDay ? <Notice icon="sunny" text={t('plan.daylight.polarDay')} /> : null;
}
