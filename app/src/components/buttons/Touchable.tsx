import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role and pressed and disabled feedback. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.72 }, disabled: { opacity: 0.5 } });
