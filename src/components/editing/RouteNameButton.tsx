import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { AppBarText } from '../common/AppBarText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface RouteNameButtonProps {
  name: string;
  onPress: () => void;
}

/** The app bar's title, with a pencil that shows that it can be renamed. */
export function RouteNameButton({ name, onPress }: RouteNameButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('editing.rename.button', { name })}
      onPress={onPress}
      style={styles.button}
    >
      <AppBarText role="heading" style={styles.name}>
        {name}
      </AppBarText>
      <Icon name="mdi:pencil-outline" size={17} color="onAppBarVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
});
