import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { getAverageGradePercent, getClimbCategory, type Climb } from '../../planning/findClimbs';
import type { RoutePath } from '../../types/geometry';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { ClimbProfile } from './ClimbProfile';

interface ClimbRowProps {
  path: RoutePath;
  climb: Climb;
  showsCategory: boolean;
  onPress: () => void;
}

export function ClimbRow({ path, climb, showsCategory, onPress }: ClimbRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElevation, formatNumber } = useFormatter();
  const category = showsCategory ? getClimbCategory(climb) : null;
  return (
    <ListRow
      title={t('plan.climbs.summary', {
        length: formatDistance(climb.endM - climb.startM),
        grade: formatNumber(getAverageGradePercent(climb), 1),
      })}
      subtitle={t('plan.climbs.details', {
        start: formatDistance(climb.startM),
        height: formatElevation(climb.heightM),
      })}
      leading={<ClimbProfile path={path} climb={climb} />}
      trailing={
        category && (
          <Badge label={category === 'HC' ? category : t('plan.climbs.category', { category })} />
        )
      }
      accessibilityHint={t('plan.showOnMap')}
      onPress={onPress}
    />
  );
}
