import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppMark } from '../common/AppMark';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { CreditsSheet } from './CreditsSheet';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const [isCreditsSheetOpen, setIsCreditsSheetOpen] = useState(false);
  return (
    <Section title={t('settings.about')}>
      <Card>
        <ListRow
          icon="document-text-outline"
          title={t('settings.credits.title')}
          trailing={<Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
          onPress={() => setIsCreditsSheetOpen(true)}
        />
      </Card>
      <View style={styles.version}>
        <AppMark size={36} />
        <Text variant="caption" color="onSurfaceVariant">
          {t('common.appName')} {version}
        </Text>
      </View>
      {isCreditsSheetOpen && <CreditsSheet onClose={() => setIsCreditsSheetOpen(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: 8, paddingTop: 16 },
});
