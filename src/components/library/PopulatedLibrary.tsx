import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouteFilter } from '../../hooks/library/useRouteFilter';
import { useRouteSelection } from '../../hooks/library/useRouteSelection';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useSnackbarOffset } from '../../hooks/useSnackbarOffset';
import type { Route } from '../../types/route';
import { StateMessage } from '../common/StateMessage';
import { ArchiveExportSheet } from '../export/ArchiveExportSheet';
import { DeleteRoutesDialog } from './DeleteRoutesDialog';
import { FilterBar } from './FilterBar';
import { ImportButton } from './ImportButton';
import { LibraryAppBar } from './LibraryAppBar';
import { MergeSheet } from './MergeSheet';
import { RouteList } from './RouteList';
import { SelectionAppBar } from './SelectionAppBar';
import { SelectionToolbar, type RoutesAction } from './SelectionToolbar';

interface PopulatedLibraryProps {
  routes: Route[];
}

export function PopulatedLibrary({ routes }: PopulatedLibraryProps): ReactElement {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const filter = useRouteFilter(routes);
  const selection = useRouteSelection(routes);
  const { selectedIds, selectedRoutes, endSelection } = selection;
  const [modal, setModal] = useState<{ action: RoutesAction; routes: Route[] } | null>(null);
  const [{ height: footerHeight }, handleFooterLayout] = useLayoutSize({ width: 0, height: 0 });
  useSnackbarOffset(footerHeight);

  const handleDelete = useCallback(
    (route: Route) => setModal({ action: 'delete', routes: [route] }),
    [],
  );

  function closeModal(): void {
    setModal(null);
  }

  function handleMerged(route: Route): void {
    closeModal();
    endSelection();
    openRoute(route);
  }

  return (
    <>
      {selectedIds ? (
        <SelectionAppBar selection={selection} visibleRoutes={filter.visibleRoutes} />
      ) : (
        <LibraryAppBar onStartSelection={selection.startEmptySelection} />
      )}
      <FilterBar filter={filter} />
      <View style={styles.fill}>
        {filter.visibleRoutes.length > 0 ? (
          <RouteList
            filter={filter}
            selectedIds={selectedIds}
            bottomInset={footerHeight}
            onOpen={openRoute}
            onToggleSelection={selection.toggleRoute}
            onDelete={handleDelete}
          />
        ) : (
          <View style={[styles.fill, { paddingBottom: footerHeight }]}>
            <StateMessage
              icon="search"
              title={t('library.noMatchTitle')}
              message={t('library.noMatchMessage', { query: filter.query.trim() })}
              action={{
                label: t('library.showAllRoutes'),
                variant: 'text',
                onPress: () => filter.setQuery(''),
              }}
            />
          </View>
        )}
        <View onLayout={handleFooterLayout} style={styles.footer}>
          {selectedIds ? (
            <SelectionToolbar
              selectedCount={selectedRoutes.length}
              onAction={action => setModal({ action, routes: selectedRoutes })}
            />
          ) : (
            <ImportButton />
          )}
        </View>
      </View>
      {modal?.action === 'delete' && (
        <DeleteRoutesDialog routes={modal.routes} onClose={closeModal} onDeleted={endSelection} />
      )}
      {modal?.action === 'merge' && (
        <MergeSheet routes={modal.routes} onClose={closeModal} onMerged={handleMerged} />
      )}
      {modal?.action === 'export' && (
        <ArchiveExportSheet routes={modal.routes} onClose={closeModal} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
