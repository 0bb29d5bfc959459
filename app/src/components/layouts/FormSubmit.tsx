import type { ReactElement } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import type { FormStatus } from '@hooks/useSchemaForm';
import { Button, type ButtonProps } from '../buttons/Button';
import { Notice } from '../common/Notice';

export type FormSubmitProps = {
  form: FormStatus;
  /** Default: "Save". */
  submitLabel?: string;
  submitIcon?: ButtonProps['icon'];
  submitVariant?: ButtonProps['variant'];
};

/** A form's error message and its submit button. */
export function FormSubmit({
  form,
  submitLabel,
  submitIcon,
  submitVariant,
}: FormSubmitProps): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      {form.errorMessage ? <Notice tone="red" message={form.errorMessage} /> : null}
      <Button
        label={submitLabel ?? t('common.save')}
        icon={submitIcon}
        variant={submitVariant}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
