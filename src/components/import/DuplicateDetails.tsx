import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '../../types/route';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { RouteSummary } from '../library/RouteSummary';

interface DuplicateDetailsProps {
  /** The stored route whose original has the same content. */
  route: Route;
}

export function DuplicateDetails({ route }: DuplicateDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text color="onSurfaceVariant">
        {t(
          route.editVersion > 0 ? 'importing.editedDuplicateMessage' : 'importing.duplicateMessage',
        )}
      </Text>
      <Card>
        <RouteSummary route={route} />
      </Card>
    </>
  );
}
