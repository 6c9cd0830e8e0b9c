import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { getFullRange } from '../../geometry/pathLookup';
import { splitSegments } from '../../geometry/splitSegments';
import { useSplitHandle } from '../../hooks/editing/useSplitHandle';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import type { EditorProps } from './EditorProps';
import { LineEditor } from './LineEditor';
import { PreviewFigure } from './PreviewFigure';

export function SplitEditor({ initialDetail, styleId }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { detail, isClosing, saveAndClose, discardAndClose } = useEditorScreen(initialDetail);
  const { segments, path } = detail;
  const { handle, groupRange, hasMoved } = useSplitHandle(detail);
  const { pointIndex } = handle;

  function handleApply(): void {
    saveAndClose(
      () => ({ segments: splitSegments(segments, path, pointIndex) }),
      t('editing.split.confirmation'),
    );
  }

  function renderPart(label: string, startIndex = pointIndex, endIndex = pointIndex): ReactElement {
    const startM = path.cumDist[startIndex];
    const endM = path.cumDist[endIndex];
    return (
      <PreviewFigure
        label={label}
        value={formatDistance(endM - startM)}
        caption={t('editing.split.extent', {
          start: formatDistance(startM),
          end: formatDistance(endM),
        })}
      />
    );
  }

  return (
    <LineEditor
      title={t('editing.menu.split')}
      detail={detail}
      styleId={styleId}
      handles={[handle]}
      keptRange={groupRange ?? getFullRange(path)}
      showsArrows={false}
      limitMessage={groupRange ? undefined : t('editing.split.atBoundary')}
      canApply={groupRange !== undefined}
      hasUnsavedEdit={hasMoved && !isClosing}
      onApply={handleApply}
      onCancel={discardAndClose}
    >
      {renderPart(t('editing.split.firstStage'), groupRange?.startIndex, pointIndex)}
      {renderPart(t('editing.split.secondStage'), pointIndex, groupRange?.endIndex)}
    </LineEditor>
  );
}
