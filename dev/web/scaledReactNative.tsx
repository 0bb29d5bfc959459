// The app's `react-native` under the simulator. It applies `fontScale` to text as a phone does,
// whereas react-native-web always reports 1.
import { useSyncExternalStore, type ReactElement } from 'react';
import {
  Text as BaseText,
  TextInput as BaseTextInput,
  StyleSheet,
  useWindowDimensions as useBaseWindowDimensions,
  type ScaledSize,
  type TextInputProps,
  type TextProps,
} from 'react-native';
import { deviceSimulator } from './deviceSimulator';

export * from 'react-native';

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

function useFontScale(): number {
  return useSyncExternalStore(deviceSimulator.subscribe, () => deviceSimulator.state.fontScale);
}

function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: ScalingProps): TextProps['style'] {
  const fontScale = Math.min(useFontScale(), maxFontSizeMultiplier || Infinity);
  if (fontScale === 1 || !allowFontScaling) return style;

  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return [
    style,
    fontSize ? { fontSize: fontSize * fontScale } : null,
    lineHeight ? { lineHeight: lineHeight * fontScale } : null,
  ];
}

export function Text(props: TextProps): ReactElement {
  return <BaseText {...props} style={useScaledStyle(props)} />;
}

export function TextInput(props: TextInputProps): ReactElement {
  return <BaseTextInput {...props} style={useScaledStyle(props)} />;
}

export function useWindowDimensions(): ScaledSize {
  return { ...useBaseWindowDimensions(), fontScale: useFontScale() };
}
