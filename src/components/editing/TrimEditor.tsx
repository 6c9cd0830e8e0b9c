import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupSegments } from '../../geometry/segmentGroups';
import { trimSegments } from '../../geometry/trimSegments';
import { useTrimHandles } from '../../hooks/editing/useTrimHandles';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import type { EditorProps } from './EditorProps';
import { LineEditor } from './LineEditor';
import { TrimFigures } from './TrimFigures';

export function TrimEditor({ initialDetail, styleId }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { detail, isClosing, saveAndClose, discardAndClose } = useEditorScreen(initialDetail);
  const { segments, path } = detail;
  const { handles, keptRange, isTrimmed, isAtMinimumLength } = useTrimHandles(path);
  const excludedGroupCount = groupSegments(
    segments.filter(segment => !segment.isIncludedInStats),
  ).length;

  function handleApply(): void {
    saveAndClose(
      () => ({ segments: trimSegments(segments, path, keptRange) }),
      t('editing.trim.confirmation'),
    );
  }

  return (
    <LineEditor
      title={t('editing.menu.trim')}
      detail={detail}
      styleId={styleId}
      handles={handles}
      keptRange={keptRange}
      showsWaypoints={false}
      showsArrows={false}
      notice={
        excludedGroupCount > 0
          ? t('editing.trim.excludedNotice', { count: excludedGroupCount })
          : undefined
      }
      limitMessage={isAtMinimumLength ? t('editing.trim.minimumLength') : undefined}
      canApply={isTrimmed}
      hasUnsavedEdit={isTrimmed && !isClosing}
      onApply={handleApply}
      onCancel={discardAndClose}
    >
      <TrimFigures detail={detail} keptRange={keptRange} />
    </LineEditor>
  );
}
