import type { TFunction } from 'i18next';
import type { SegmentGroup } from '../../geometry/segmentGroupSummaries';

export function formatGroupName({ name, number }: SegmentGroup, t: TFunction): string {
  return name ?? t('stages.numberedName', { number });
}
