import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { findPathRange } from '../../geometry/findPathRange';
import { slicePoints } from '../../geometry/points';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import { getAverageGradePercent, getClimbCategory, type Climb } from '../../planning/findClimbs';
import type { RoutePath } from '../../types/geometry';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { ClimbProfile } from './ClimbProfile';

interface ClimbRowProps {
  path: RoutePath;
  climb: Climb;
  showsCategory: boolean;
  onSelectTarget: (target: MapTarget) => void;
}

export function ClimbRow({
  path,
  climb,
  showsCategory,
  onSelectTarget,
}: ClimbRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElevation, formatNumber } = useFormatter();
  const category = showsCategory ? getClimbCategory(climb) : null;
  const title = t('plan.climbs.summary', {
    length: formatDistance(climb.endM - climb.startM),
    grade: formatNumber(getAverageGradePercent(climb), 1),
  });
  const subtitle = t('plan.climbs.details', {
    start: formatDistance(climb.startM),
    height: formatElevation(climb.heightM),
  });

  function handlePress(): void {
    const range = findPathRange(path, climb.startM, climb.endM);
    onSelectTarget({ title, subtitle, lines: [slicePoints(path, range)], range });
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<ClimbProfile path={path} climb={climb} />}
      trailing={
        category && (
          <Badge label={category === 'HC' ? category : t('plan.climbs.category', { category })} />
        )
      }
      accessibilityHint={t('plan.showOnMap')}
      onPress={handlePress}
    />
  );
}
