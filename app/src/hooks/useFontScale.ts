import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, type TextProps } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Holds `DeviceEnvironment.manualFontScale`. */
export const ManualFontScaleContext = createContext(1);

/** The user's text size, as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useContext(ManualFontScaleContext);
}

export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}

/** Applies the manual font scale to `style`, by the rules with which a phone applies its own. */
export function useScaledTextStyle(
  style: TextProps['style'],
  {
    allowFontScaling = true,
    maxFontSizeMultiplier,
  }: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>,
): TextProps['style'] {
  const fontScale = Math.min(useContext(ManualFontScaleContext), maxFontSizeMultiplier || Infinity);
  if (fontScale === 1 || !allowFontScaling) return style;

  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return [
    style,
    fontSize ? { fontSize: fontSize * fontScale } : null,
    lineHeight ? { lineHeight: lineHeight * fontScale } : null,
  ];
}
