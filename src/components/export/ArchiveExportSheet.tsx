import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useFileExport, type ExportDestination } from '../../hooks/export/useFileExport';
import { buildArchiveFileName, exportArchive } from '../../services/export/exportArchive';
import type { Route } from '../../types/route';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { ExportActions } from './ExportActions';

interface ArchiveExportSheetProps {
  routes: Route[];
  /** Also called once the archive has been shared or saved. */
  onClose: () => void;
}

/** Exports several routes as one ZIP of GPX files, which is also the app's backup. */
export function ArchiveExportSheet({ routes, onClose }: ArchiveExportSheetProps): ReactElement {
  const adapters = useAdapters();
  const { t } = useTranslation();
  const [fileName] = useState(() => buildArchiveFileName(new Date()));
  const fileExport = useFileExport(onClose);
  const count = routes.length;

  function handleExport(destination: ExportDestination): void {
    fileExport.startExport(destination, task => exportArchive(adapters, routes, fileName, task));
  }

  return (
    <Sheet
      title={t('exporting.archive.title')}
      onClose={onClose}
      hasPendingWork={fileExport.progress !== null}
      footer={<ExportActions fileExport={fileExport} onExport={handleExport} />}
    >
      <Card>
        <ListRow
          isHighlighted
          icon="archive-outline"
          title={fileName}
          subtitle={t('exporting.archive.content', { count })}
        />
      </Card>
      <Section title={t('exporting.archive.backup')}>
        <Card>
          <ListRow
            icon="cloud-offline-outline"
            iconColor="onSurfaceVariant"
            title={t('exporting.archive.keepTitle')}
            subtitle={t('exporting.archive.keepText')}
          />
          <ListRow
            icon="download-outline"
            iconColor="onSurfaceVariant"
            title={t('exporting.archive.restoreTitle')}
            subtitle={t('exporting.archive.restoreText')}
          />
        </Card>
        <Notice text={t('exporting.sensorData')} />
      </Section>
    </Sheet>
  );
}
