import { lightPalette } from '../../theme/palettes';

/** Converts #RRGGBB to KML's opaque aabbggrr. */
function formatKmlColor(hexColor: string): string {
  return hexColor.replace(/#(..)(..)(..)/, 'ff$3$2$1').toLowerCase();
}

const COLOR = formatKmlColor(lightPalette.accent);

/** KML's default line is white and one pixel wide. */
export const LINE_STYLE = `<Style id="line"><LineStyle><color>${COLOR}</color><width>4</width></LineStyle></Style>`;
export const LINE_STYLE_URL = '<styleUrl>#line</styleUrl>';
