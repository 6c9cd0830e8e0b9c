import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastCoordinate } from '../../geometry/points';
import { computeDaylight } from '../../planning/computeDaylight';
import { getArrivalMs, type Schedule } from '../../planning/timeline';
import type { RoutePath } from '../../types/geometry';
import { Notice } from '../common/Notice';

interface DaylightNoticeProps {
  path: RoutePath;
  schedule: Schedule;
}

/** Warns of a finish in the dark, and explains a day without a sunset. */
export function DaylightNotice({ path, schedule }: DaylightNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const finishMs = getArrivalMs(schedule, path.distanceM);
  const { status, sunsetMs } = computeDaylight(getLastCoordinate(path), schedule.startMs, finishMs);
  if (status !== 'daylight') {
    return <Notice tone="warning" icon="moon" text={t(`plan.daylight.${status}`)} />;
  }
  return sunsetMs === null ? <Notice icon="sunny" text={t('plan.daylight.polarDay')} /> : null;
}
