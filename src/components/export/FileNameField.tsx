import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MAX_ROUTE_NAME_LENGTH } from '../../constants/limits';
import { useFormatter } from '../../context/SettingsContext';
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
  const { formatNumber } = useFormatter();
  const fileName = buildFileName(name, format);
  const countTexts = (['pointCount', 'waypointCount'] as const).flatMap(key => {
    const count = summary?.[key];
    return count ? [t(`exporting.${key}`, { count, number: formatNumber(count) })] : [];
  });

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
        {[...countTexts, t('exporting.originalUnchanged')].join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
