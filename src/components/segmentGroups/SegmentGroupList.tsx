import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { listSegmentGroups, type SegmentGroup } from '../../geometry/segmentGroupSummaries';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import type { RouteDetail } from '../../types/route';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { SegmentGroupMenu } from './SegmentGroupMenu';
import { SegmentGroupRow } from './SegmentGroupRow';
import { SegmentGroupSearch } from './SegmentGroupSearch';

/** A longer list shows PREVIEW_ROW_COUNT rows and opens the rest in a sheet. */
const MAX_INLINE_ROW_COUNT = 8;
const PREVIEW_ROW_COUNT = 5;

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
  const { formatNumber } = useFormatter();
  const groups = useMemo(() => listSegmentGroups(detail.segments), [detail.segments]);
  const [isFullListOpen, setIsFullListOpen] = useState(false);
  const [menuGroupIndex, setMenuGroupIndex] = useState<number | null>(null);
  if (groups.length < 2) {
    return null;
  }
  const isTruncated = groups.length > MAX_INLINE_ROW_COUNT;
  const inlineGroups = isTruncated ? groups.slice(0, PREVIEW_ROW_COUNT) : groups;
  const menuGroup = groups.find(group => group.groupIndex === menuGroupIndex);

  function handleSelect({ segments, range }: SegmentGroup): void {
    setIsFullListOpen(false);
    onSelectTarget({ lines: segments.map(segment => segment.points), range });
  }

  function renderRow(group: SegmentGroup): ReactElement {
    return (
      <SegmentGroupRow
        detail={detail}
        group={group}
        onPress={() => handleSelect(group)}
        onMenuPress={() => setMenuGroupIndex(group.groupIndex)}
      />
    );
  }

  return (
    <Section title={t('stages.title')}>
      <Card>
        {inlineGroups.map(group => (
          <Fragment key={group.groupIndex}>{renderRow(group)}</Fragment>
        ))}
        {isTruncated && (
          <Button
            variant="text"
            label={t('stages.showAll', { total: formatNumber(groups.length) })}
            onPress={() => setIsFullListOpen(true)}
          />
        )}
      </Card>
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
