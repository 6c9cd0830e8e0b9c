import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { deleteGroup, renameGroup, setGroupIncluded } from '../../geometry/segmentGroupEdits';
import type { SegmentGroup } from '../../geometry/segmentGroupSummaries';
import { useStackNavigation } from '../../navigation/screenParams';
import { createDerivedRoute } from '../../services/createDerivedRoute';
import { buildGroupExportContent } from '../../services/export/exportContent';
import { showSnackbar } from '../../stores/snackbarStore';
import type { RouteDetail } from '../../types/route';
import { useEditRoute } from '../queries/useEditRoute';
import { useRouteWrite } from '../queries/useRouteWrite';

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
  const navigation = useStackNavigation();
  const applyEdit = useEditRoute(detail);
  const runWrite = useRouteWrite();
  const { segments } = detail;
  const { groupIndex } = group;

  async function createGroupRoute(routeName: string): Promise<void> {
    const content = await buildGroupExportContent(detail, group.segments, routeName);
    const { id: routeId } = await createDerivedRoute(adapters, content);
    adapters.haptics.playEffect('success');
    showSnackbar({
      text: t('stages.savedAsRoute'),
      action: {
        label: t('stages.open'),
        onPress: () => navigation.navigate('RouteMap', { routeId }),
      },
    });
  }

  return {
    rename: name =>
      applyEdit(() => ({ segments: renameGroup(segments, groupIndex, name) }), t('stages.renamed')),
    setIncluded: isIncluded =>
      applyEdit(
        () => ({ segments: setGroupIncluded(segments, groupIndex, isIncluded) }),
        t(isIncluded ? 'stages.included' : 'stages.excluded'),
      ),
    saveAsRoute: routeName => runWrite(() => createGroupRoute(routeName)),
    delete: () =>
      applyEdit(() => ({ segments: deleteGroup(segments, groupIndex) }), t('stages.deleted')),
  };
}
