import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { moveLoopStart } from '../../geometry/moveLoopStart';
import { getFullRange } from '../../geometry/pathLookup';
import { samplePath } from '../../geometry/samplePath';
import type { LineHandle } from '../../hooks/editing/LineHandle';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import type { EditorProps } from './EditorProps';
import { LineEditor } from './LineEditor';
import { PreviewFigure } from './PreviewFigure';

export function MoveStartEditor({ initialDetail, styleId }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatter();
  const { detail, isClosing, saveAndClose, discardAndClose } = useEditorScreen(initialDetail);
  const { route, segments, path } = detail;
  const [pointIndex, setPointIndex] = useState(0);
  const startM = path.cumDist[pointIndex];
  const hasMoved = startM > 0 && startM < path.distanceM;
  const handle: LineHandle = {
    kind: 'start',
    label: t('editing.moveStart.position'),
    pointIndex,
    limits: getFullRange(path),
    wrapsAround: true,
    moveTo: setPointIndex,
  };

  function formatElevationAt(distanceM: number): string {
    return formatElevation(samplePath(path, distanceM).elevationM);
  }

  function handleApply(): void {
    saveAndClose(
      () => ({ segments: moveLoopStart(segments, path, pointIndex) }),
      t('editing.moveStart.confirmation'),
    );
  }

  return (
    <LineEditor
      title={t('editing.menu.moveStart')}
      detail={detail}
      styleId={styleId}
      handles={[handle]}
      notice={route.stats.hasTime ? t('editing.moveStart.timestampNotice') : undefined}
      canApply={hasMoved}
      hasUnsavedEdit={hasMoved && !isClosing}
      onApply={handleApply}
      onCancel={discardAndClose}
    >
      <PreviewFigure
        label={t('editing.moveStart.offset')}
        value={formatDistance(Math.min(startM, path.distanceM - startM))}
        caption={t(
          startM > path.distanceM / 2 ? 'editing.moveStart.backward' : 'editing.moveStart.forward',
        )}
      />
      <PreviewFigure
        label={t('editing.moveStart.elevation')}
        value={formatElevationAt(startM)}
        caption={
          route.stats.hasElevation
            ? t('editing.previousValue', { value: formatElevationAt(0) })
            : t('editing.noElevation')
        }
      />
    </LineEditor>
  );
}
