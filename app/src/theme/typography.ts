import { StyleSheet } from 'react-native';

/** One file for each weight, because Android does not select a custom font by `fontWeight`. */
export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

const { regular, medium, semiBold, bold, extraBold } = fontFamilies;

export const textVariants = StyleSheet.create({
  display: { fontFamily: extraBold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: extraBold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  header: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  paragraph: { fontFamily: regular, fontSize: 15, lineHeight: 23 },
  input: { fontFamily: semiBold, fontSize: 15 },
  rowTitle: { fontFamily: extraBold, fontSize: 14, lineHeight: 19 },
  strong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 17 },
  strongCaption: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  fieldLabel: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  sectionLabel: {
    fontFamily: extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textVariants;
