/** One family per weight, because Android ignores `fontWeight` on a custom family. */
export const FONTS = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  bold: 'AtkinsonHyperlegibleNext-Bold',
  heading: 'BricolageGrotesque-Bold',
  display: 'BricolageGrotesque-ExtraBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.display, fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  heading: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  price: { fontFamily: FONTS.heading, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  tag: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** How far each variant follows the system text size. Large text needs less enlargement. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.4,
  heading: 1.7,
  price: 1.5,
  body: 2,
  bodyStrong: 2,
  detail: 2,
  detailStrong: 2,
  caption: 2,
  tag: 1.5,
};
