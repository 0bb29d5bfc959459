import { signUpSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { TextField } from '@components/inputs';
import { FormSubmit, HeroLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';

export function SignUpScreen(): ReactElement {
  const { t } = useLocalization();
  const { session } = useRuntime();
  const { goBack } = useAppNavigation();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { fullName: '', email: '', password: '' },
    onSubmit: values => session.signUp(values),
  });

  return (
    <HeroLayout
      title={t('identity.signUpTitle')}
      subtitle={t('identity.signUpHint')}
      belowCard={<Button variant="text" label={t('identity.backToSignIn')} onPress={goBack} />}
    >
      <TextField
        label={t('identity.fullName')}
        kind="name"
        autoComplete="name"
        icon="account-outline"
        {...form.bindField('fullName')}
      />
      <TextField
        label={t('identity.email')}
        kind="email"
        autoComplete="email"
        icon="email-outline"
        {...form.bindField('email')}
      />
      <TextField
        label={t('identity.password')}
        hint={t('identity.passwordHint')}
        kind="newPassword"
        icon="lock-outline"
        onSubmitEditing={form.submit}
        {...form.bindField('password')}
      />
      <FormSubmit form={form} submitLabel={t('identity.signUp')} />
    </HeroLayout>
  );
}
