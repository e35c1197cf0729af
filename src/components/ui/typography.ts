import { StyleSheet } from 'react-native';

export const FONTS = {
  display: 'Fraunces_500Medium',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

export const TEXT_STYLES = StyleSheet.create({
  hero: { fontFamily: FONTS.display, fontSize: 80, lineHeight: 88 },
  display: { fontFamily: FONTS.display, fontSize: 44, lineHeight: 54 },
  headline: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28 },
  figure: {
    fontFamily: FONTS.semiBold,
    fontSize: 19,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
