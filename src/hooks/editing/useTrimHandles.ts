import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findInnerRange, hasInnerPoint } from '../../geometry/handleIndexes';
import { getFullRange } from '../../geometry/pathLookup';
import { moveTrimEnd, moveTrimStart } from '../../geometry/trimRange';
import type { IndexRange, RoutePath } from '../../types/geometry';
import type { LineHandle } from './LineHandle';

interface TrimHandles {
  handles: LineHandle[];
  keptRange: IndexRange;
  isTrimmed: boolean;
  isAtMinimumLength: boolean;
}

export function useTrimHandles(path: RoutePath): TrimHandles {
  const { t } = useTranslation();
  const fullRange = getFullRange(path);
  const [keptRange, setKeptRange] = useState(fullRange);
  const innerRange = findInnerRange(path, keptRange);

  return {
    handles: [
      {
        kind: 'start',
        label: t('editing.trim.start'),
        pointIndex: keptRange.startIndex,
        limits: { ...fullRange, endIndex: innerRange.endIndex },
        moveTo: pointIndex => setKeptRange(range => moveTrimStart(path, range, pointIndex)),
      },
      {
        kind: 'finish',
        label: t('editing.trim.end'),
        pointIndex: keptRange.endIndex,
        limits: { ...fullRange, startIndex: innerRange.startIndex },
        moveTo: pointIndex => setKeptRange(range => moveTrimEnd(path, range, pointIndex)),
      },
    ],
    keptRange,
    isTrimmed: keptRange.startIndex > 0 || keptRange.endIndex < fullRange.endIndex,
    isAtMinimumLength: !hasInnerPoint(path, keptRange),
  };
}
