import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { useSaveSettings } from '../../hooks/queries/useSaveSettings';
import { useClearTileCache } from '../../hooks/settings/useClearTileCache';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MapStyleSheet } from '../map/MapStyleSheet';
import { SettingRow } from './SettingRow';

export function MapSettings(): ReactElement {
  const { t } = useTranslation();
  const { defaultMapStyle } = useSettings();
  const saveSettings = useSaveSettings();
  const { clearTileCache, isClearing } = useClearTileCache();
  const [modal, setModal] = useState<'style' | 'clearCache' | null>(null);
  const styleName = t(`map.styles.${defaultMapStyle}`);

  function handleClearConfirm(): void {
    setModal(null);
    clearTileCache();
  }

  return (
    <Section title={t('settings.map.title')}>
      <Card>
        <Touchable
          aria-label={`${t('settings.map.defaultStyle')}: ${styleName}`}
          onPress={() => setModal('style')}
        >
          <SettingRow icon="layers-outline" title={t('settings.map.defaultStyle')}>
            <View style={styles.value}>
              <Text color="onSurfaceVariant">{styleName}</Text>
              <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
            </View>
          </SettingRow>
        </Touchable>
        <ListRow
          icon="trash-outline"
          title={t(isClearing ? 'settings.cache.clearing' : 'settings.cache.clear')}
          isDisabled={isClearing}
          onPress={() => setModal('clearCache')}
        />
      </Card>
      {modal === 'style' && (
        <MapStyleSheet
          title={t('settings.map.defaultStyle')}
          selectedStyleId={defaultMapStyle}
          onSelect={styleId => saveSettings({ defaultMapStyle: styleId })}
          onClose={() => setModal(null)}
        />
      )}
      {modal === 'clearCache' && (
        <ConfirmDialog
          title={t('settings.cache.confirmTitle')}
          message={t('settings.cache.confirmMessage')}
          confirmLabel={t('settings.cache.confirm')}
          onConfirm={handleClearConfirm}
          onCancel={() => setModal(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
