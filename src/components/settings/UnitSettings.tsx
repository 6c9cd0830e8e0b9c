import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { useSaveSettings } from '../../hooks/queries/useSaveSettings';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { SettingRow } from './SettingRow';

export function UnitSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Section title={t('settings.units.title')}>
      <Card>
        <SettingRow icon="mdi:ruler" title={t('settings.units.distance')}>
          <SegmentedControl
            label={t('settings.units.distance')}
            options={[
              { value: 'metric', label: t('settings.units.metric') },
              { value: 'imperial', label: t('settings.units.imperial') },
            ]}
            selectedValue={settings.units}
            onSelect={units => saveSettings({ units })}
          />
        </SettingRow>
        <SettingRow icon="thermometer-outline" title={t('settings.units.temperature')}>
          <SegmentedControl
            label={t('settings.units.temperature')}
            options={[
              { value: 'C', label: '°C', accessibilityLabel: t('settings.units.celsius') },
              { value: 'F', label: '°F', accessibilityLabel: t('settings.units.fahrenheit') },
            ]}
            selectedValue={settings.tempUnit}
            onSelect={tempUnit => saveSettings({ tempUnit })}
          />
        </SettingRow>
      </Card>
    </Section>
  );
}
