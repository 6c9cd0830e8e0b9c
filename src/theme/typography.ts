import type { TextStyle } from 'react-native';

/** Each weight is its own family, named as its font file, so no style sets fontWeight. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  subtitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  headline: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  figure: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  display: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The layouts hold up to this multiple of the default text size. */
export const MAX_FONT_SCALE = 2;
/** For bars and buttons, which do not scroll and would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;
/** Headings stop growing at the size that body text can reach, as in the system's own apps. */
export const MAX_FONT_SIZE = 32;
/** Text on the map and the profile grows less, so that it leaves the route visible. */
export const MAX_MAP_FONT_SCALE = 1.3;
