import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useScaledTextStyle } from '@hooks/useFontScale';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import type { IconName } from '@theme/icons';
import { fontFamilies, textVariants } from '@theme/typography';
import { useTheme } from '@theme/useTheme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../common/Icon';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill settings for each kind of text. */
const INPUT_KINDS = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  search: { ...verbatim, inputMode: 'search', enterKeyHint: 'search' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

type TextBoxProps = FieldBinding<string | null | undefined, string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    /** For screen readers. */
    label: string;
    kind?: keyof typeof INPUT_KINDS;
    icon?: IconName;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

/** A text input with no visible label. */
export function TextBox({
  label,
  value,
  onChange,
  error,
  kind = 'text',
  icon,
  trailing,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { t } = useLocalization();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const inputStyle = useScaledTextStyle(
    [
      styles.input,
      kind === 'multiline' && styles.multiline,
      !value && styles.placeholder,
      { color: colors.text },
      style,
    ],
    inputProps,
  );

  return (
    <View style={useInputBoxStyle(error, isFocused)}>
      {icon ? <Icon name={icon} size={20} /> : null}
      <TextInput
        aria-label={label}
        autoComplete="off"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        secureTextEntry={isPassword && !isRevealed}
        {...INPUT_KINDS[kind]}
        {...inputProps}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputStyle}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
      {trailing}
    </View>
  );
}

export function TextField({ hint, isOptional, ...box }: TextBoxProps & FieldProps): ReactElement {
  return (
    <FieldFrame label={box.label} hint={hint} isOptional={isOptional} error={box.error}>
      <TextBox {...box} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box's border shows the focus.
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { fontFamily: fontFamilies.regular },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  revealButton: { marginRight: -10 },
});
