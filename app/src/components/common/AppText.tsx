import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '@theme/colors';
import { getTextColorStyle } from '@theme/staticStyles';
import { textVariants, type TextVariant } from '@theme/typography';
import { useTheme } from '@theme/useTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  tone?: Tone | 'secondary';
  /** A theme color for text on a solid or gradient background. It overrides `tone`. */
  color?: string;
  align?: 'center' | 'right';
};

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'navy',
  color,
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const toneColor = tone === 'secondary' ? colors.secondaryText : tones[tone].text;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textVariants[variant],
        styles.text,
        getTextColorStyle(color ?? toneColor),
        align && styles[align],
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
