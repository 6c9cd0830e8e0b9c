import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import type { ExternalFile } from '../../platform/fileExchange';
import { dequeueFiles, enqueueFiles, useImportQueueStore } from '../../stores/importQueueStore';
import { useModalStore } from '../../stores/modalStore';
import { useUnsavedEditStore } from '../../stores/unsavedEditStore';
import { useIsWritingRoute } from '../queries/useRouteWrite';

/** Queues incoming files, and hands the queue to onReady once an import would interrupt nothing. */
export function useImportQueue(onReady: (files: ExternalFile[]) => void): void {
  const { incomingFiles } = useAdapters();
  const hasPendingFiles = useImportQueueStore(state => state.pendingFiles.length > 0);
  const isImporting = useImportQueueStore(state => state.job !== null || state.results.length > 0);
  const hasModal = useModalStore(state => state.modalIds.length > 0);
  const hasUnsavedEdit = useUnsavedEditStore(state => state.hasUnsavedEdit);
  const isWriting = useIsWritingRoute();
  const isReady = hasPendingFiles && !isImporting && !hasModal && !hasUnsavedEdit && !isWriting;
  const handleReady = useEffectEvent(onReady);

  useEffect(() => incomingFiles.subscribe(enqueueFiles), [incomingFiles]);
  useEffect(() => {
    if (isReady) {
      handleReady(dequeueFiles());
    }
  }, [isReady]);
}
