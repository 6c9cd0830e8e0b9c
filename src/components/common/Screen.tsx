import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ScreenProps {
  children: ReactNode;
}

/** The root of every screen: the canvas, which shrinks to stay above the keyboard. */
export function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
