import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
  type TextInput,
} from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useExportContent } from '../../hooks/export/useExportContent';
import { useFileExport, type ExportDestination } from '../../hooks/export/useFileExport';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { exportOriginal } from '../../services/export/exportOriginal';
import { exportRoute } from '../../services/export/exportRoute';
import type { ExportFormat, ExportOptions } from '../../types/export';
import type { RouteDetail, SegmentDraft } from '../../types/route';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { ExportActions } from './ExportActions';
import { ExportOptionsCard } from './ExportOptionsCard';
import { FileNameField } from './FileNameField';
import { FormatPicker } from './FormatPicker';

/** A shorter window has no room for both the name field and the buttons above the keyboard. */
const MIN_HEIGHT_FOR_KEYBOARD_ACTIONS = 660;

interface ExportSheetProps {
  detail: RouteDetail;
  /** One segment group, to export alone under `name`. */
  segments?: SegmentDraft[];
  name?: string;
  /** Also called once the file has been shared or saved. */
  onClose: () => void;
}

export function ExportSheet({
  detail,
  segments,
  name = detail.route.name,
  onClose,
}: ExportSheetProps): ReactElement {
  const adapters = useAdapters();
  const { t } = useTranslation();
  const nameInputRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const [format, setFormat] = useState<ExportFormat>('gpx');
  const [fileName, setFileName] = useState(name);
  const [options, setOptions] = useState<ExportOptions>({});
  const { summary, loadContent } = useExportContent(detail, segments, name, options);
  const fileExport = useFileExport(onClose);
  const isWriting = fileExport.progress !== null;
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();
  const hasActions = !isKeyboardVisible || height >= MIN_HEIGHT_FOR_KEYBOARD_ACTIONS;

  function handleExport(destination: ExportDestination): void {
    if (fileName === '') {
      nameInputRef.current?.focus();
      return;
    }
    fileExport.startExport(destination, async task =>
      exportRoute(adapters, await loadContent(), { ...options, format, fileName }, task),
    );
  }

  function handleShareOriginal(): void {
    fileExport.startExport('shareSheet', () => exportOriginal(adapters, detail.route));
  }

  return (
    <Sheet
      title={segments ? t('exporting.stageTitle') : t('exporting.export')}
      onClose={onClose}
      hasPendingWork={isWriting || fileName !== name}
      scrollViewRef={scrollViewRef}
      footer={hasActions && <ExportActions fileExport={fileExport} onExport={handleExport} />}
    >
      <View
        aria-hidden={isWriting}
        collapsable={false}
        style={[styles.form, isWriting && styles.disabled]}
      >
        <View style={styles.section}>
          <FormatPicker selectedFormat={format} onSelect={setFormat} />
          {summary?.losesTimestampsInKml && (format === 'kml' || format === 'kmz') && (
            <Notice tone="warning" icon="time-outline" text={t('exporting.kmlDropsTimes')} />
          )}
        </View>
        <FileNameField
          inputRef={nameInputRef}
          initialName={name}
          name={fileName}
          format={format}
          summary={summary}
          onChange={setFileName}
        />
        {summary && (
          <ExportOptionsCard
            summary={summary}
            options={options}
            onChange={changes => setOptions(previous => ({ ...previous, ...changes }))}
            onExpanded={y => scrollViewRef.current?.scrollTo({ y })}
          />
        )}
        {segments ? (
          <Notice text={t('exporting.sensorData')} />
        ) : (
          <Card>
            <ListRow
              aria-label={t('exporting.shareOriginal')}
              accessibilityHint={t('exporting.shareOriginalHint')}
              title={t('exporting.shareOriginal')}
              subtitle={t('exporting.shareOriginalHint')}
              icon="document-outline"
              onPress={handleShareOriginal}
            />
          </Card>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
  disabled: { opacity: 0.45, pointerEvents: 'none' },
  section: { gap: 8 },
});
