import { passwordResetRequestSchema, passwordResetSchema } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { TextField } from '@components/inputs';
import { FormSubmit, HeroLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRequestPasswordReset, useResetPassword } from '@services/identity.service';
import { showToast } from '@utils/showToast';

function CodeRequestForm({ onSent }: { onSent(email: string): void }): ReactElement {
  const { t } = useLocalization();
  const requestPasswordReset = useRequestPasswordReset();
  const form = useSchemaForm({
    schema: passwordResetRequestSchema,
    defaultValues: { email: '' },
    async onSubmit(body) {
      await requestPasswordReset({ body });
      onSent(body.email.trim());
    },
  });

  return (
    <>
      <TextField
        label={t('identity.email')}
        kind="email"
        autoComplete="email"
        icon="email-outline"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      <FormSubmit form={form} submitLabel={t('identity.sendCode')} />
    </>
  );
}

function NewPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const requestPasswordReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', password: '' },
    async onSubmit(body) {
      await resetPassword({ body });
      showToast(t('identity.passwordChanged'));
      goBack();
    },
  });

  return (
    <>
      <TextField
        label={t('identity.code')}
        kind="code"
        autoComplete="one-time-code"
        icon="key-outline"
        {...form.bindField('code')}
      />
      <TextField
        label={t('identity.newPassword')}
        hint={t('identity.passwordHint')}
        kind="newPassword"
        icon="lock-outline"
        onSubmitEditing={form.submit}
        {...form.bindField('password')}
      />
      <FormSubmit form={form} submitLabel={t('identity.changePassword')} />
      <ActionButton
        variant="text"
        label={t('identity.sendNewCode')}
        successMessage={t('identity.codeSentHint', { email })}
        onPress={() => requestPasswordReset({ body: { email } })}
      />
    </>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const [email, setEmail] = useState<string>();

  return (
    <HeroLayout
      title={t('identity.resetTitle')}
      subtitle={email ? t('identity.codeSentHint', { email }) : t('identity.resetHint')}
      belowCard={<Button variant="text" label={t('identity.backToSignIn')} onPress={goBack} />}
    >
      {email ? <NewPasswordForm email={email} /> : <CodeRequestForm onSent={setEmail} />}
    </HeroLayout>
  );
}
