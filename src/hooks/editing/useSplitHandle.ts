import { greatest } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findInnerRange } from '../../geometry/handleIndexes';
import { listSplittableRanges } from '../../geometry/listSplittableRanges';
import { findNearestPointIndex, getFullRange } from '../../geometry/pathLookup';
import type { IndexRange, RoutePath } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';
import { clamp } from '../../utils/math';
import type { LineHandle } from './LineHandle';

interface SplitHandle {
  handle: LineHandle;
  /** The segment group that the handle divides; absent while it is between two groups. */
  groupRange?: IndexRange;
  hasMoved: boolean;
}

export function useSplitHandle(detail: RouteDetail): SplitHandle {
  const { t } = useTranslation();
  const { path } = detail;
  const { cumDist } = path;
  const groupRanges = useMemo(() => listSplittableRanges(detail), [detail]);
  const initialIndex = useMemo(() => findInitialIndex(path, groupRanges), [path, groupRanges]);
  const [pointIndex, setPointIndex] = useState(initialIndex);
  const limits = findInnerRange(path, getFullRange(path));

  return {
    handle: {
      kind: 'split',
      label: t('editing.split.position'),
      pointIndex,
      limits,
      moveTo: index => setPointIndex(clamp(index, limits.startIndex, limits.endIndex)),
    },
    groupRange: groupRanges.find(
      ({ startIndex, endIndex }) =>
        cumDist[startIndex] < cumDist[pointIndex] && cumDist[pointIndex] < cumDist[endIndex],
    ),
    hasMoved: pointIndex !== initialIndex,
  };
}

/** Returns the inner point nearest to the middle of the longest range. */
function findInitialIndex(path: RoutePath, groupRanges: IndexRange[]): number {
  const { cumDist } = path;
  const range =
    greatest(groupRanges, ({ startIndex, endIndex }) => cumDist[endIndex] - cumDist[startIndex]) ??
    getFullRange(path);
  const middleM = (cumDist[range.startIndex] + cumDist[range.endIndex]) / 2;
  const { startIndex, endIndex } = findInnerRange(path, range);
  return clamp(findNearestPointIndex(path, middleM), startIndex, endIndex);
}
