import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportJob } from '../../stores/importQueueStore';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { FileRow } from './FileRow';

/** The part of one file's progress that each phase covers. */
const PHASE_RANGES = {
  reading: { start: 0, length: 0.2 },
  parsing: { start: 0.2, length: 0.7 },
  saving: { start: 0.9, length: 0.1 },
};

interface ImportJobProgressProps {
  job: ImportJob;
}

export function ImportJobProgress({ job }: ImportJobProgressProps): ReactElement {
  const { t } = useTranslation();
  const { files, fileIndex, progress } = job;
  const { start, length } = PHASE_RANGES[progress.phase];
  const fileFraction = start + length * progress.fraction;
  const label =
    files.length === 1
      ? t(`importing.phases.${progress.phase}`)
      : t('importing.filePosition', { fileNumber: fileIndex + 1, fileCount: files.length });
  return (
    <>
      <Card>
        <FileRow file={files[fileIndex]} status="running" />
      </Card>
      <ProgressBar label={label} fraction={(fileIndex + fileFraction) / files.length} />
    </>
  );
}
