import type { ReactElement, ReactNode } from 'react';
import type { ScreenHeaderProps } from '../headers/ScreenHeader';
import { DiscardGuard } from '../modals/DiscardGuard';
import { FormSubmit, type FormSubmitProps } from './FormSubmit';
import { ScreenLayout } from './ScreenLayout';

type FormLayoutProps = ScreenHeaderProps & FormSubmitProps & { children: ReactNode };

/** A form screen. Leaving it with unsaved input asks first. */
export function FormLayout({
  title,
  subtitle,
  headerActions,
  children,
  ...submit
}: FormLayoutProps): ReactElement {
  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      headerActions={headerActions}
      footer={<FormSubmit {...submit} />}
    >
      {children}
      <DiscardGuard hasUnsavedInput={submit.form.isDirty && !submit.form.isSubmitting} />
    </ScreenLayout>
  );
}
