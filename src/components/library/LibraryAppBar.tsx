import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/screenParams';
import { AppBar } from '../common/AppBar';
import { IconButton } from '../common/IconButton';

interface LibraryAppBarProps {
  /** Shows the button that is the alternative to a long-press. */
  onStartSelection?: () => void;
}

export function LibraryAppBar({ onStartSelection }: LibraryAppBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <AppBar
      actions={
        <>
          {onStartSelection && (
            <IconButton
              icon="checkmark-circle-outline"
              color="onAppBar"
              label={t('library.selectRoutes')}
              onPress={onStartSelection}
            />
          )}
          <IconButton
            icon="settings-outline"
            color="onAppBar"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
