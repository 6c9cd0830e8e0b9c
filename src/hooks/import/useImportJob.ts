import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { getFallbackNames } from '../../i18n/getFallbackNames';
import type { ExternalFile } from '../../platform/fileExchange';
import { importExternalFile } from '../../services/import/importExternalFile';
import type { ImportOptions, ImportProgress } from '../../services/import/importRoute';
import { recordResult, useImportQueueStore } from '../../stores/importQueueStore';
import { ROUTES_QUERY_KEY } from '../queries/useRoutesQuery';

export type JobOptions = Pick<ImportOptions, 'allowsDuplicate'>;

interface JobSummary {
  isCancelled: boolean;
  savedCount: number;
}

/**
 * Returns the function that imports files in turn and publishes progress and results in the store.
 * A cancelled job publishes nothing more: its last copy can outlast the start of the next job.
 */
export function useImportJob(): (
  files: ExternalFile[],
  options?: JobOptions,
) => Promise<JobSummary> {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const { t } = useTranslation();

  return async (files, options) => {
    const controller = new AbortController();
    const { signal } = controller;
    let savedCount = 0;

    function publishProgress(fileIndex: number, progress: ImportProgress): void {
      if (!signal.aborted) {
        useImportQueueStore.setState({ job: { files, fileIndex, progress, controller } });
      }
    }

    for (const [fileIndex, file] of files.entries()) {
      publishProgress(fileIndex, { phase: 'reading', fraction: 0 });
      const outcome = await importExternalFile(adapters, file, {
        ...options,
        fallbackNames: getFallbackNames(t),
        onProgress: progress => publishProgress(fileIndex, progress),
        signal,
      });
      if (outcome?.status === 'saved') {
        savedCount++;
      }
      if (outcome && !signal.aborted) {
        recordResult({ file, outcome });
      }
    }

    if (savedCount > 0) {
      queryClient.invalidateQueries({ queryKey: ROUTES_QUERY_KEY });
    }
    return { isCancelled: signal.aborted, savedCount };
  };
}
