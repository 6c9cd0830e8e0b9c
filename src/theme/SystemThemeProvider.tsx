import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './useTheme';

interface SystemThemeProviderProps {
  children: ReactNode;
}

/** Provides the theme that matches the system's appearance. */
export function SystemThemeProvider({ children }: SystemThemeProviderProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
