import type { TextStyle } from 'react-native';

/** One family a weight: Android ignores or synthesises `fontWeight` on a font loaded at run time. */
export const fontFamilies = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  clock: { fontSize: 80, lineHeight: 86, fontFamily: fontFamilies.heavy, letterSpacing: -1.5 },
  title: { fontSize: 30, lineHeight: 36, fontFamily: fontFamilies.heavy, letterSpacing: -0.5 },
  heading: { fontSize: 21, lineHeight: 27, fontFamily: fontFamilies.heavy },
  item: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.heavy },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: fontFamilies.heavy },
  caption: { fontSize: 14, lineHeight: 19, fontFamily: fontFamilies.regular },
  badge: { fontSize: 13, lineHeight: 17, fontFamily: fontFamilies.bold },
  overline: {
    fontSize: 12.5,
    lineHeight: 16,
    fontFamily: fontFamilies.heavy,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
