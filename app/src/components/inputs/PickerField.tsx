import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import type { IconName } from '@theme/icons';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

export type PickerProps = FieldProps & { icon?: IconName; placeholder?: string };

type PickerFieldProps = PickerProps & {
  selectedLabel: string | undefined;
  renderSheet(closeSheet: () => void): ReactNode;
};

/** A field that shows the current choice and opens a sheet to change it. */
export function PickerField({
  selectedLabel,
  renderSheet,
  icon,
  placeholder,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useLocalization();
  const sheet = useDisclosure();
  const text = selectedLabel ?? placeholder ?? t('common.select');

  function openSheet(): void {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={openSheet}
        style={useInputBoxStyle(field.error)}
      >
        {icon ? <Icon name={icon} size={20} /> : null}
        <AppText
          variant="input"
          tone={selectedLabel ? 'navy' : 'secondary'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      {sheet.isOpen && renderSheet(sheet.close)}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: 6 } });
