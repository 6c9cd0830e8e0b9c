import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportActions } from '../../hooks/import/useImportActions';
import { useImportQueue } from '../../hooks/import/useImportQueue';
import { useImportQueueStore } from '../../stores/importQueueStore';
import { Button } from '../common/Button';
import { ButtonPair } from '../common/ButtonPair';
import { Sheet } from '../common/Sheet';
import { DuplicateDetails } from './DuplicateDetails';
import { ImportErrorDetails } from './ImportErrorDetails';
import { ImportJobProgress } from './ImportJobProgress';
import { ImportResultList } from './ImportResultList';

/**
 * Runs the import queue and shows its state above any screen. Every branch returns a Sheet, so one
 * instance stays open from progress to result.
 */
export function ImportFlow(): ReactElement | null {
  const { t } = useTranslation();
  const { job, results } = useImportQueueStore();
  const { importFiles, closeSheet, openLibrary, openRoute } = useImportActions();
  useImportQueue(importFiles);

  if (job) {
    return (
      <Sheet
        title={t('importing.progressTitle')}
        hasPendingWork
        onClose={closeSheet}
        footer={<Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />}
      >
        <ImportJobProgress job={job} />
      </Sheet>
    );
  }

  if (results.length === 0) {
    return null;
  }

  const [{ file, outcome }] = results;
  if (results.length === 1 && outcome.status === 'failed') {
    return (
      <Sheet
        title={t(`importing.errorHeadings.${outcome.error.category}`)}
        onClose={openLibrary}
        footer={<Button label={t('common.close')} onPress={openLibrary} />}
      >
        <ImportErrorDetails file={file} error={outcome.error} />
      </Sheet>
    );
  }

  if (results.length === 1 && outcome.status === 'duplicate') {
    return (
      <Sheet
        title={t('importing.duplicateTitle')}
        onClose={closeSheet}
        footer={
          <ButtonPair
            label={t('importing.openExisting')}
            onPress={() => openRoute(outcome.route)}
            cancelLabel={t('importing.importAgain')}
            onCancel={() => importFiles([file], { allowsDuplicate: true })}
          />
        }
      >
        <DuplicateDetails route={outcome.route} />
      </Sheet>
    );
  }

  const savedCount = results.filter(result => result.outcome.status === 'saved').length;
  return (
    <Sheet
      title={t('importing.resultsTitle', { savedCount, fileCount: results.length })}
      onClose={openLibrary}
      footer={<Button label={t('importing.done')} onPress={openLibrary} />}
      hasVirtualizedList
    >
      <ImportResultList
        results={results}
        onOpenRoute={openRoute}
        onImportAgain={duplicate => importFiles([duplicate], { allowsDuplicate: true })}
      />
    </Sheet>
  );
}
