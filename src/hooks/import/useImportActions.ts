import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import type { ExternalFile } from '../../platform/fileExchange';
import { releaseExternalFile } from '../../services/import/externalFiles';
import { useImportQueueStore } from '../../stores/importQueueStore';
import { hideSnackbar, showSnackbar } from '../../stores/snackbarStore';
import type { Route } from '../../types/route';
import { useOpenRoute } from '../useOpenRoute';
import { useImportJob, type JobOptions } from './useImportJob';
import { useWarningsText } from './useWarningsText';

export interface ImportActions {
  importFiles: (files: ExternalFile[], options?: JobOptions) => Promise<void>;
  /** Cancels the running job, if there is one, and discards the results. */
  closeSheet: () => void;
  openLibrary: () => void;
  openRoute: (route: Route) => void;
}

export function useImportActions(): ImportActions {
  const { fileSystem, haptics } = useAdapters();
  const navigation = useNavigation();
  const openRouteMap = useOpenRoute();
  const runJob = useImportJob();
  const formatWarnings = useWarningsText();
  const { t } = useTranslation();

  function closeSheet(): void {
    const { job, results } = useImportQueueStore.getState();
    job?.controller.abort();
    useImportQueueStore.setState({ job: null, results: [] });
    for (const { file, outcome } of results) {
      if (outcome.status === 'duplicate') {
        releaseExternalFile(fileSystem, file);
      }
    }
  }

  function openLibrary(): void {
    closeSheet();
    navigation.dispatch(StackActions.popTo('Library'));
  }

  function openRoute(route: Route): void {
    openLibrary();
    openRouteMap(route);
  }

  function presentResults(): void {
    const { results } = useImportQueueStore.getState();
    const [{ outcome }] = results;
    if (results.length > 1 || outcome.status !== 'saved') {
      useImportQueueStore.setState({ job: null });
      return;
    }
    openRoute(outcome.route);
    const text = formatWarnings(outcome.warnings);
    if (text !== '') {
      showSnackbar({ text, action: { label: t('common.close'), onPress: hideSnackbar } });
    }
  }

  async function importFiles(files: ExternalFile[], options?: JobOptions): Promise<void> {
    // A double tap on "Import again" calls this twice.
    if (useImportQueueStore.getState().job) {
      return;
    }
    const { isCancelled, savedCount } = await runJob(files, options);
    if (savedCount > 0) {
      haptics.playEffect('success');
    }
    if (!isCancelled) {
      presentResults();
    } else if (savedCount > 0) {
      showSnackbar({ text: t('importing.savedBeforeCancel', { count: savedCount }) });
    }
  }

  return { importFiles, closeSheet, openLibrary, openRoute };
}
