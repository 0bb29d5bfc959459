import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Tone } from '@theme/colors';
import { textVariants, type TextVariant } from '@theme/typography';
import { useTheme } from '@theme/useTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  tone?: Tone | 'secondary';
  /** A theme color for text on a solid or gradient background. It overrides `tone`. */
  color?: string;
  align?: 'center' | 'right';
};

export function AppText({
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
        { color: color ?? toneColor, textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
