import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportError } from '../../formats/ImportError';
import type { ExternalFile } from '../../platform/fileExchange';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { FileRow } from './FileRow';

interface ImportErrorDetailsProps {
  file: ExternalFile;
  error: ImportError;
}

export function ImportErrorDetails({ file, error }: ImportErrorDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text color="onSurfaceVariant">{t(`importing.errorReasons.${error.reason}`)}</Text>
      <Card>
        <FileRow file={file} status="failed" subtitle={t('importing.notImported')} />
      </Card>
    </>
  );
}
