import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MAX_ROUTE_NAME_LENGTH } from '../../constants/limits';
import { buildFileName } from '../../services/export/exportFileNames';
import type { ExportSummary } from '../../services/export/summarizeExport';
import type { ExportFormat } from '../../types/export';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

interface FileNameFieldProps {
  inputRef: Ref<TextInput>;
  initialName: string;
  /** The trimmed text of the field. */
  name: string;
  format: ExportFormat;
  summary: ExportSummary | undefined;
  onChange: (name: string) => void;
}

/** The name of the file, with what the file holds below it. */
export function FileNameField({
  inputRef,
  initialName,
  name,
  format,
  summary,
  onChange,
}: FileNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const fileName = buildFileName(name, format);
  const { pointCount = 0, waypointCount = 0 } = summary ?? {};
  const contentTexts = [
    pointCount > 0 && t('exporting.pointCount', { count: pointCount }),
    waypointCount > 0 && t('common.waypointCount', { count: waypointCount }),
    t('exporting.originalUnchanged'),
  ];

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        label={t('exporting.fileName')}
        defaultValue={initialName}
        suffix={`.${format}`}
        error={name === '' ? t('common.nameRequired') : undefined}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={text => onChange(text.trim())}
      />
      {name !== '' && fileName !== `${name}.${format}` && (
        <Text variant="footnote">{t('exporting.adjustedName', { fileName })}</Text>
      )}
      <Text variant="footnote" color="onSurfaceVariant">
        {contentTexts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
