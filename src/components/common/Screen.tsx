import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ScreenProps {
  children: ReactNode;
}

/**
 * The root of every screen. It leaves the keyboard to the screens that have an input: Route Map
 * would lose its camera by shrinking behind a dialog or an editor.
 */
export function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
