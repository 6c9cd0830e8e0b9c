import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { deleteGroup, renameGroup, setGroupIncluded } from '../../geometry/segmentGroupEdits';
import type { SegmentGroup } from '../../geometry/segmentGroupSummaries';
import { createDerivedRoute } from '../../services/createDerivedRoute';
import { buildGroupExportContent } from '../../services/export/exportContent';
import type { RouteDetail } from '../../types/route';
import { useEditRoute } from '../queries/useEditRoute';
import { useSaveNewRoute } from '../queries/useSaveNewRoute';

/** Each action reports its outcome in the snackbar and resolves with whether it was saved. */
interface SegmentGroupActions {
  rename: (name: string) => Promise<boolean>;
  setIncluded: (isIncluded: boolean) => Promise<boolean>;
  saveAsRoute: (routeName: string) => Promise<boolean>;
  delete: () => Promise<boolean>;
}

export function useSegmentGroupActions(
  detail: RouteDetail,
  group: SegmentGroup,
): SegmentGroupActions {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const applyEdit = useEditRoute(detail);
  const saveNewRoute = useSaveNewRoute();
  const { segments } = detail;
  const { groupIndex } = group;

  return {
    rename: name =>
      applyEdit(() => ({ segments: renameGroup(segments, groupIndex, name) }), t('stages.renamed')),
    setIncluded: isIncluded =>
      applyEdit(
        () => ({ segments: setGroupIncluded(segments, groupIndex, isIncluded) }),
        t(isIncluded ? 'stages.included' : 'stages.excluded'),
      ),
    saveAsRoute: routeName =>
      saveNewRoute(async () => {
        const content = await buildGroupExportContent(detail, group.segments, routeName);
        return createDerivedRoute(adapters, content);
      }, t('stages.savedAsRoute')),
    delete: () =>
      applyEdit(() => ({ segments: deleteGroup(segments, groupIndex) }), t('stages.deleted')),
  };
}
