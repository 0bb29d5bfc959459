import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { brandColors, darkTheme, lightTheme } from './colors';

/**
 * Registers the style of each of `values` once. In a browser a registered style is a cached class
 * name, whereas an inline style is converted at each render. Any other value gets an inline style.
 */
export function createStyleLookup<Value extends string | number, Style extends TextStyle>(
  values: readonly Value[],
  createStyle: (value: Value) => Style,
): (value: Value) => Style {
  const styles = new Map(
    values.map(value => [value, StyleSheet.create({ style: createStyle(value) }).style]),
  );
  return value => styles.get(value) ?? createStyle(value);
}

const palette = [lightTheme, darkTheme]
  .flatMap(({ colors, tones }): Record<string, string>[] => [colors, ...Object.values(tones)])
  .concat(brandColors)
  .flatMap(colors => Object.values(colors));

export const getTextColorStyle = createStyleLookup(palette, color => ({ color }));

export const getBackgroundStyle = createStyleLookup(palette, backgroundColor => ({
  backgroundColor,
}));

export const getBorderColorStyle = createStyleLookup(palette, borderColor => ({ borderColor }));

/** The registered size is that of a list row's icon, avatar or photo. */
export const getSquareStyle = createStyleLookup<number, ViewStyle>([42], size => ({
  width: size,
  height: size,
}));
