import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function PrivacyNotes(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.privacy.title')}>
      <Card>
        <ListRow
          accessible
          icon="partly-sunny-outline"
          title={t('settings.privacy.weatherTitle')}
          subtitle={t('settings.privacy.weatherNote')}
        />
        <ListRow
          accessible
          icon="shield-checkmark-outline"
          title={t('settings.privacy.accountTitle')}
          subtitle={t('settings.privacy.accountNote')}
        />
        <ListRow
          accessible
          icon="cloud-offline-outline"
          title={t('settings.privacy.backupTitle')}
          subtitle={t('settings.privacy.backupNote')}
        />
      </Card>
    </Section>
  );
}
