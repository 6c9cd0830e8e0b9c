import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { CREDIT_GROUPS } from './creditGroups';

interface CreditsSheetProps {
  onClose: () => void;
}

export function CreditsSheet({ onClose }: CreditsSheetProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Sheet title={t('settings.credits.title')} onClose={onClose}>
      {CREDIT_GROUPS.map(({ titleKey, credits }) => (
        <Section key={titleKey} title={t(`settings.credits.groups.${titleKey}`)}>
          <Card>
            {credits.map(({ name, descriptionKey, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={t(`settings.credits.descriptions.${descriptionKey}`)}
                trailing={<Icon name="open-outline" size={18} color="onSurfaceVariant" />}
                onPress={() => openUrl(url)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
