import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ExportDestination, FileExport } from '../../hooks/export/useFileExport';
import { BUTTON_HEIGHT } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';

interface ExportActionsProps {
  fileExport: FileExport;
  onExport: (destination: ExportDestination) => void;
}

/** The footer of an export sheet: its two destinations, or the progress with Cancel. */
export function ExportActions({ fileExport, onExport }: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { progress, hasFailed, cancelExport } = fileExport;
  const isLandscape = width > height;
  const itemStyle = isLandscape && styles.rowItem;

  return (
    <View style={styles.container}>
      {hasFailed && <Notice tone="error" icon="alert-circle" text={t('exporting.failed')} />}
      <View style={isLandscape ? styles.row : styles.column}>
        {progress === null ? (
          <>
            <Button
              label={t('exporting.export')}
              icon="share-outline"
              onPress={() => onExport('shareSheet')}
              style={itemStyle}
            />
            <Button
              label={t('exporting.saveToFiles')}
              variant="text"
              onPress={() => onExport('documentPicker')}
              style={itemStyle}
            />
          </>
        ) : (
          <>
            <View style={[styles.progress, itemStyle]}>
              <ProgressBar label={t('exporting.writing')} fraction={progress} />
            </View>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={cancelExport}
              style={itemStyle}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  column: { gap: 4 },
  row: { flexDirection: 'row-reverse', gap: 16 },
  rowItem: { flex: 1 },
  progress: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
});
