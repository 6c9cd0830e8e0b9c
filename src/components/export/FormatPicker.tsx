import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFormat } from '../../types/export';
import type { IconName } from '../../types/icon';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const FORMATS: { format: ExportFormat; title: string; icon: IconName }[] = [
  { format: 'gpx', title: 'GPX', icon: 'watch-outline' },
  { format: 'kml', title: 'KML', icon: 'earth-outline' },
  { format: 'kmz', title: 'KMZ', icon: 'archive-outline' },
  { format: 'geojson', title: 'GeoJSON', icon: 'code-slash-outline' },
];

interface FormatPickerProps {
  selectedFormat: ExportFormat;
  onSelect: (format: ExportFormat) => void;
}

export function FormatPicker({ selectedFormat, onSelect }: FormatPickerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('exporting.format')}>
      <Card role="radiogroup" aria-label={t('exporting.format')}>
        {FORMATS.map(({ format, title, icon }) => {
          const isSelected = format === selectedFormat;
          return (
            <ListRow
              key={format}
              role="radio"
              aria-label={title}
              aria-checked={isSelected}
              accessibilityHint={t(`exporting.formatUses.${format}`)}
              title={title}
              subtitle={t(`exporting.formatUses.${format}`)}
              icon={icon}
              iconColor={isSelected ? 'onAccentContainer' : 'onSurfaceVariant'}
              isHighlighted={isSelected}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'accentLine' : 'outlineStrong'}
                  size={24}
                />
              }
              onPress={() => onSelect(format)}
            />
          );
        })}
      </Card>
    </Section>
  );
}
