import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWarningsText } from '../../hooks/import/useWarningsText';
import type { ExternalFile } from '../../platform/fileExchange';
import type { FileResult } from '../../stores/importQueueStore';
import type { Route } from '../../types/route';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { FileRow } from './FileRow';
import { STATUS_ICON_SIZE, StatusIcon } from './StatusIcon';

export interface ImportResultHandlers {
  onOpenRoute: (route: Route) => void;
  onImportAgain: (file: ExternalFile) => void;
}

interface ImportResultRowProps extends ImportResultHandlers {
  result: FileResult;
}

export function ImportResultRow({
  result: { file, outcome },
  onOpenRoute,
  onImportAgain,
}: ImportResultRowProps): ReactElement {
  const { t } = useTranslation();
  const formatWarnings = useWarningsText();

  switch (outcome.status) {
    case 'saved':
      return (
        <ListRow
          title={outcome.route.name}
          subtitle={formatWarnings(outcome.warnings) || t('importing.imported')}
          leading={<StatusIcon status="saved" />}
          trailing={<Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
          onPress={() => onOpenRoute(outcome.route)}
        />
      );
    case 'failed': {
      const heading = t(`importing.errorHeadings.${outcome.error.category}`);
      const explanation = t(`importing.errorReasons.${outcome.error.reason}`);
      return <FileRow file={file} status="failed" subtitle={`${heading}. ${explanation}`} />;
    }
    case 'duplicate':
      return (
        <View>
          <FileRow file={file} status="duplicate" subtitle={t('importing.duplicateTitle')} />
          <View style={styles.actions}>
            <Chip
              label={t('importing.openExisting')}
              variant="tinted"
              onPress={() => onOpenRoute(outcome.route)}
            />
            <Chip label={t('importing.importAgain')} onPress={() => onImportAgain(file)} />
          </View>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: -8,
    paddingLeft: STATUS_ICON_SIZE + 26,
    paddingRight: 8,
    paddingBottom: 8,
  },
});
