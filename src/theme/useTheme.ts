import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

export interface Theme {
  colors: Palette;
  isDark: boolean;
}

export const LIGHT_THEME: Theme = { colors: lightPalette, isDark: false };
export const DARK_THEME: Theme = { colors: darkPalette, isDark: true };

/** Returns the theme that matches the system's appearance. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
