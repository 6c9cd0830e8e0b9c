import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { useTerrain } from '../../hooks/plan/useTerrain';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import { MIN_CLIMB_GRADE_PERCENT, MIN_CLIMB_LENGTH_M, type Climb } from '../../planning/findClimbs';
import type { RoutePath } from '../../types/geometry';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { ClimbRow } from './ClimbRow';
import { LoadingRow } from './LoadingRow';
import { SheetList } from './SheetList';
import { TruncatedCard } from './TruncatedCard';

interface ClimbListProps {
  path: RoutePath;
  showsCategories: boolean;
  onSelectTarget: (target: MapTarget) => void;
}

export function ClimbList({ path, showsCategories, onSelectTarget }: ClimbListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const [isFullListOpen, setIsFullListOpen] = useState(false);
  const climbs = useTerrain(path)?.climbs;
  const title = t('plan.climbs.title');

  function handleSelect(target: MapTarget): void {
    setIsFullListOpen(false);
    onSelectTarget(target);
  }

  const renderRow = (climb: Climb): ReactElement => (
    <ClimbRow
      path={path}
      climb={climb}
      showsCategory={showsCategories}
      onSelectTarget={handleSelect}
    />
  );

  return (
    <Section title={title}>
      <TruncatedCard
        items={climbs ?? []}
        previewRowCount={4}
        renderRow={renderRow}
        onShowMore={() => setIsFullListOpen(true)}
      >
        {!climbs && <LoadingRow />}
        {climbs?.length === 0 && (
          <ListRow
            icon="mdi:trending-neutral"
            title={t('plan.climbs.noneTitle')}
            subtitle={t('plan.climbs.noneMessage', {
              length: formatDistance(MIN_CLIMB_LENGTH_M),
              grade: formatNumber(MIN_CLIMB_GRADE_PERCENT),
            })}
          />
        )}
      </TruncatedCard>
      {isFullListOpen && (
        <Sheet title={title} hasVirtualizedList onClose={() => setIsFullListOpen(false)}>
          <SheetList data={climbs} renderItem={({ item }) => renderRow(item)} />
        </Sheet>
      )}
    </Section>
  );
}
