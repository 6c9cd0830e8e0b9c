import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { useTrimGain } from '../../hooks/editing/useTrimGain';
import type { IndexRange } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';
import { PreviewFigure } from './PreviewFigure';

interface TrimFiguresProps {
  detail: RouteDetail;
  keptRange: IndexRange;
}

/** The distance and gain after a trim. A new gain renders only this component. */
export function TrimFigures({ detail, keptRange }: TrimFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatter();
  const { gainM, isStale } = useTrimGain(detail, keptRange);
  const { cumDist } = detail.path;
  const { stats } = detail.route;

  return (
    <>
      <PreviewFigure
        label={t('editing.trim.newDistance')}
        value={formatDistance(cumDist[keptRange.endIndex] - cumDist[keptRange.startIndex])}
        caption={t('editing.previousValue', { value: formatDistance(stats.distanceM) })}
      />
      {stats.hasElevation ? (
        <PreviewFigure
          label={t('editing.trim.newGain')}
          value={formatElevation(gainM)}
          caption={t('editing.previousValue', { value: formatElevation(stats.gainM) })}
          isStale={isStale}
        />
      ) : (
        <PreviewFigure
          label={t('editing.trim.newGain')}
          value={formatElevation(null)}
          caption={t('editing.noElevation')}
        />
      )}
    </>
  );
}
