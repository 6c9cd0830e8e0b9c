import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExternalFile } from '../../platform/fileExchange';
import { ListRow } from '../common/ListRow';
import { StatusIcon, type FileStatus } from './StatusIcon';

interface FileRowProps {
  file: ExternalFile;
  status: FileStatus;
  subtitle?: string;
}

export function FileRow({ file, status, subtitle }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={file.name ?? t('importing.unnamedFile')}
      subtitle={subtitle}
      leading={<StatusIcon status={status} />}
    />
  );
}
