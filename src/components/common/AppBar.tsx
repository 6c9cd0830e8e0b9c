import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppMark } from './AppMark';
import { AppBarText } from './AppBarText';
import { IconButton } from './IconButton';

interface AppBarProps {
  /** Text or a control. The default is the app's mark and name. */
  title?: string | ReactElement;
  /** Shows the back button. */
  onBack?: () => void;
  /** IconButtons with color="onAppBar". */
  actions?: ReactNode;
}

export function AppBar({ title = <AppTitle />, onBack, actions }: AppBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.row}>
        {onBack && (
          <IconButton
            testID="back-button"
            icon="chevron-back"
            color="onAppBar"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? <AppBarText role="heading">{title}</AppBarText> : title}
        </View>
        {actions}
      </View>
    </View>
  );
}

function AppTitle(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.appTitle}>
      <AppMark size={28} />
      <AppBarText role="heading" variant="title">
        {t('common.appName')}
      </AppBarText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.appBar },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  title: { flex: 1, paddingLeft: 2 },
  appTitle: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 6 },
}));
