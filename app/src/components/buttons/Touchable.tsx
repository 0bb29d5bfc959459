import type { ReactElement } from 'react';
import {
  Platform,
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

type BrowserKeyEvent = { key: string; repeat: boolean; preventDefault(): void };

/** react-native-web presses every role with Enter, but only a button with Space. */
const bindSpaceKey = (onPress: () => unknown) => ({
  onKeyDown(event: BrowserKeyEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});

/** The base of every control: a button role and pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const needsSpaceHandler = Platform.OS === 'web' && role !== 'button' && !props.disabled;

  return (
    <Pressable
      {...props}
      role={role}
      {...(needsSpaceHandler && bindSpaceKey(onPress))}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.72 }, disabled: { opacity: 0.5 } });
