import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useScaledTextStyle } from '@hooks/useFontScale';
import type { Tone } from '@theme/colors';
import { getTextColorStyle } from '@theme/staticStyles';
import { textVariants, type TextVariant } from '@theme/typography';
import { useTheme } from '@theme/useTheme';
import { preventLabelBreaks } from './preventLabelBreaks';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  tone?: Tone | 'secondary';
  /** A theme color for text on a solid or gradient background. It overrides `tone`. */
  color?: string;
  align?: 'center' | 'right';
};

/** Beyond these scales, one long word of a title is wider than a phone. */
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.5,
  heading: 1.6,
  rowTitle: 1.7,
};

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'navy',
  color,
  align,
  style,
  children,
  allowFontScaling,
  maxFontSizeMultiplier = FONT_SCALE_LIMITS[variant] ?? 2,
  ...props
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const toneColor = tone === 'secondary' ? colors.secondaryText : tones[tone].text;
  const scalingProps = { allowFontScaling, maxFontSizeMultiplier };
  const textStyle = useScaledTextStyle(
    [
      textVariants[variant],
      styles.text,
      getTextColorStyle(color ?? toneColor),
      align && styles[align],
      style,
    ],
    scalingProps,
  );
  return (
    <Text {...props} {...scalingProps} style={textStyle}>
      {preventLabelBreaks(children, props.selectable)}
    </Text>
  );
});

const styles = StyleSheet.create({
  // Without `minWidth`, a browser lets a long word, such as an e-mail address, overflow its row.
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
