import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listSegmentGroups, type SegmentGroup } from '../../geometry/segmentGroupSummaries';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import type { RouteDetail } from '../../types/route';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { TruncatedCard } from '../plan/TruncatedCard';
import { SegmentGroupMenu } from './SegmentGroupMenu';
import { SegmentGroupRow } from './SegmentGroupRow';
import { SegmentGroupSearch } from './SegmentGroupSearch';

interface SegmentGroupListProps {
  detail: RouteDetail;
  onSelectTarget: (target: MapTarget) => void;
}

/** The "Stages" section of the route sheet. A route with fewer than two groups has none. */
export function SegmentGroupList({
  detail,
  onSelectTarget,
}: SegmentGroupListProps): ReactElement | null {
  const { t } = useTranslation();
  const groups = useMemo(() => listSegmentGroups(detail.segments), [detail.segments]);
  const [isFullListOpen, setIsFullListOpen] = useState(false);
  const [menuGroupIndex, setMenuGroupIndex] = useState<number | null>(null);
  if (groups.length < 2) {
    return null;
  }
  const menuGroup = groups.find(group => group.groupIndex === menuGroupIndex);

  function handleSelect(target: MapTarget): void {
    setIsFullListOpen(false);
    onSelectTarget(target);
  }

  function renderRow(group: SegmentGroup): ReactElement {
    return (
      <SegmentGroupRow
        detail={detail}
        group={group}
        onSelectTarget={handleSelect}
        onMenuPress={() => setMenuGroupIndex(group.groupIndex)}
      />
    );
  }

  return (
    <Section title={t('stages.title')}>
      <TruncatedCard
        items={groups}
        previewRowCount={5}
        renderRow={renderRow}
        onShowMore={() => setIsFullListOpen(true)}
      />
      {isFullListOpen && (
        <Sheet
          title={t('stages.title')}
          hasVirtualizedList
          onClose={() => setIsFullListOpen(false)}
        >
          <SegmentGroupSearch groups={groups} renderRow={renderRow} />
        </Sheet>
      )}
      {menuGroup && (
        <SegmentGroupMenu
          detail={detail}
          group={menuGroup}
          onClose={() => setMenuGroupIndex(null)}
        />
      )}
    </Section>
  );
}
