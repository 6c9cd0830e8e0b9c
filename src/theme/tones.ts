import type { ColorToken } from './palettes';

/** Tinted backgrounds with the colour of the text on them, for badges, notices and icon discs. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  accent: { background: 'accentContainer', foreground: 'onAccentContainer' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  tertiary: { background: 'tertiaryContainer', foreground: 'onTertiaryContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

export interface ColorPair {
  background: ColorToken;
  foreground: ColorToken;
}
