import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findRouteCenter } from '../../map/findRouteCenter';
import { useRouteActions } from '../../hooks/editing/useRouteActions';
import { useStackNavigation } from '../../navigation/screenParams';
import { createBlankWaypoint } from '../../services/waypointEdits';
import type { RouteDetail } from '../../types/route';
import type { MapStyleId } from '../../types/settings';
import { AppBar } from '../common/AppBar';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';
import { NameDialog } from '../common/NameDialog';
import { RouteMenuSheet, type RouteMenuItem } from '../editing/RouteMenuSheet';
import { RouteNameButton } from '../editing/RouteNameButton';
import { ExportSheet } from '../export/ExportSheet';
import { DeleteRoutesDialog } from '../library/DeleteRoutesDialog';

type ModalName = 'menu' | 'rename' | 'export' | 'restore' | 'delete';

interface RouteAppBarProps {
  detail: RouteDetail;
  styleId: MapStyleId;
}

/** Route Map's top bar, with the route menu and the sheets and dialogs that it opens. */
export function RouteAppBar({ detail, styleId }: RouteAppBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { renameRoute, reverseRoute, copyRoute, restoreRoute } = useRouteActions(detail);
  const [modalName, setModalName] = useState<ModalName | null>(null);
  const { route } = detail;
  const editorParams = { routeId: route.id, styleId };
  const closeModal = (): void => setModalName(null);

  const menuActions: Record<RouteMenuItem, () => void> = {
    reverse: reverseRoute,
    trim: () => navigation.navigate('Trim', editorParams),
    export: () => setModalName('export'),
    split: () => navigation.navigate('Split', editorParams),
    moveStart: () => navigation.navigate('MoveStart', editorParams),
    addWaypoint: () =>
      navigation.navigate('WaypointEditor', {
        ...editorParams,
        waypoint: createBlankWaypoint(findRouteCenter(detail)),
      }),
    duplicate: copyRoute,
    restore: () => setModalName('restore'),
    delete: () => setModalName('delete'),
  };

  function handleSelect(item: RouteMenuItem): void {
    closeModal();
    menuActions[item]();
  }

  async function handleRename(name: string): Promise<void> {
    if (await renameRoute(name)) {
      closeModal();
    }
  }

  function handleRestore(): void {
    closeModal();
    restoreRoute();
  }

  return (
    <>
      <AppBar
        title={<RouteNameButton name={route.name} onPress={() => setModalName('rename')} />}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            color="onAppBar"
            label={t('route.menu')}
            onPress={() => setModalName('menu')}
          />
        }
      />
      {modalName === 'menu' && (
        <RouteMenuSheet detail={detail} onSelect={handleSelect} onClose={closeModal} />
      )}
      {modalName === 'rename' && (
        <NameDialog
          title={t('editing.rename.title')}
          label={t('editing.rename.label')}
          initialName={route.name}
          onSubmit={handleRename}
          onCancel={closeModal}
        />
      )}
      {modalName === 'export' && <ExportSheet detail={detail} onClose={closeModal} />}
      {modalName === 'restore' && (
        <ConfirmDialog
          title={t('editing.restore.title')}
          message={t('editing.restore.message', { fileName: route.originalFileName })}
          confirmLabel={t('editing.restore.confirm')}
          onConfirm={handleRestore}
          onCancel={closeModal}
        />
      )}
      {modalName === 'delete' && (
        <DeleteRoutesDialog routes={[route]} onClose={closeModal} onDeleted={navigation.popToTop} />
      )}
    </>
  );
}
