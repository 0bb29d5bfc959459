import type { ReactElement, ReactNode } from 'react';
import { Button } from '@components/buttons';
import { FormLayout } from '@components/layouts';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import type { FormStatus } from '@hooks/useSchemaForm';
import { ChargePreviewSheet, type PreviewedCharge } from './ChargePreviewSheet';

type ChargeFormLayoutProps = {
  title: string;
  submitLabel: string;
  form: FormStatus;
  /** The parsed values, or undefined while the form is invalid. */
  charge: PreviewedCharge | undefined;
  children: ReactNode;
};

/** A form that is submitted from its preview. Submitting an invalid form only marks its errors. */
export function ChargeFormLayout({
  title,
  submitLabel,
  form,
  charge,
  children,
}: ChargeFormLayoutProps): ReactElement {
  const { t } = useLocalization();
  const previewSheet = useDisclosure();

  function submitForm(): void {
    previewSheet.close();
    form.submit();
  }

  return (
    <FormLayout
      title={title}
      form={{ ...form, submit: charge ? previewSheet.open : form.submit }}
      submitLabel={t('accounting.charges.preview')}
      submitIcon="eye-outline"
    >
      {children}
      {previewSheet.isOpen && charge && (
        <ChargePreviewSheet
          charge={charge}
          footer={<Button label={submitLabel} onPress={submitForm} />}
          onClose={previewSheet.close}
        />
      )}
    </FormLayout>
  );
}
