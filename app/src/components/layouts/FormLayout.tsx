import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { ScreenHeaderProps } from '../headers/ScreenHeader';
import { DiscardSheet } from '../modals/ConfirmationSheet';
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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(submit.form.isDirty && !submit.form.isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      headerActions={headerActions}
      footer={<FormSubmit {...submit} />}
    >
      {children}
      {blockedAction && (
        <DiscardSheet
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
