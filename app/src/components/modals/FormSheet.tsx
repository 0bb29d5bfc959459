import type { ReactElement, ReactNode } from 'react';
import { useDisclosure } from '@hooks/useDisclosure';
import { FormSubmit, type FormSubmitProps } from '../layouts/FormSubmit';
import { BottomSheet } from './BottomSheet';
import { DiscardSheet } from './ConfirmationSheet';

type FormSheetProps = FormSubmitProps & { title: string; onClose(): void; children: ReactNode };

/** A form of a few fields, in a sheet. Closing it with unsaved input asks first. */
export function FormSheet({ title, onClose, children, ...submit }: FormSheetProps): ReactElement {
  const discardSheet = useDisclosure();
  return (
    <BottomSheet
      title={title}
      onClose={submit.form.isDirty ? discardSheet.open : onClose}
      footer={<FormSubmit {...submit} />}
    >
      {children}
      {discardSheet.isOpen && <DiscardSheet onConfirm={onClose} onClose={discardSheet.close} />}
    </BottomSheet>
  );
}
