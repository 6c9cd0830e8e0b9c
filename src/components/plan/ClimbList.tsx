import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { findPathRange } from '../../geometry/findPathRange';
import { slicePoints } from '../../geometry/points';
import { useTerrain } from '../../hooks/plan/useTerrain';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import { MIN_CLIMB_GRADE_PERCENT, MIN_CLIMB_LENGTH_M, type Climb } from '../../planning/findClimbs';
import type { RoutePath } from '../../types/geometry';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { ClimbRow } from './ClimbRow';
import { LoadingRow } from './LoadingRow';
import { SheetList } from './SheetList';

/** A longer list shows PREVIEW_ROW_COUNT rows and opens the rest in a sheet. */
const MAX_INLINE_ROW_COUNT = 6;
const PREVIEW_ROW_COUNT = 4;

interface ClimbListProps {
  path: RoutePath;
  showsCategories: boolean;
  onSelectTarget: (target: MapTarget) => void;
}

export function ClimbList({ path, showsCategories, onSelectTarget }: ClimbListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const [isFullListOpen, setIsFullListOpen] = useState(false);
  const terrain = useTerrain(path);
  const climbs = terrain?.climbs ?? [];
  const isTruncated = climbs.length > MAX_INLINE_ROW_COUNT;

  function handleSelect({ startM, endM }: Climb): void {
    const range = findPathRange(path, startM, endM);
    setIsFullListOpen(false);
    onSelectTarget({ lines: [slicePoints(path, range)], range });
  }

  function renderRow(climb: Climb): ReactElement {
    return (
      <ClimbRow
        path={path}
        climb={climb}
        showsCategory={showsCategories}
        onPress={() => handleSelect(climb)}
      />
    );
  }

  return (
    <Section title={t('plan.climbs.title')}>
      <Card>
        {!terrain && <LoadingRow />}
        {terrain && climbs.length === 0 && (
          <ListRow
            icon="mdi:trending-neutral"
            title={t('plan.climbs.noneTitle')}
            subtitle={t('plan.climbs.noneMessage', {
              length: formatDistance(MIN_CLIMB_LENGTH_M),
              grade: formatNumber(MIN_CLIMB_GRADE_PERCENT),
            })}
          />
        )}
        {(isTruncated ? climbs.slice(0, PREVIEW_ROW_COUNT) : climbs).map(climb => (
          <Fragment key={climb.startM}>{renderRow(climb)}</Fragment>
        ))}
        {isTruncated && (
          <Button
            variant="text"
            label={t('plan.climbs.showAll', { total: formatNumber(climbs.length) })}
            onPress={() => setIsFullListOpen(true)}
          />
        )}
      </Card>
      {isFullListOpen && (
        <Sheet
          title={t('plan.climbs.title')}
          hasVirtualizedList
          onClose={() => setIsFullListOpen(false)}
        >
          <SheetList data={climbs} renderItem={({ item }) => renderRow(item)} />
        </Sheet>
      )}
    </Section>
  );
}
