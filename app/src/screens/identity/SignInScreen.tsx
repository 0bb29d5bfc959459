import { signInSchema } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@components/buttons';
import { AppText, Row } from '@components/common';
import { TextField } from '@components/inputs';
import { FormSubmit, HeroLayout } from '@components/layouts';
import { useAppModules } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { updatePreferences } from '@store/preferences.slice';
import { selectOrganizationId } from '@store/session.slice';
import { useAppSelector } from '@store/useAppSelector';
import { ServerAddressSheet } from './ServerAddressSheet';

export function SignInScreen(): ReactElement {
  const { t, language } = useLocalization();
  const { session, store, device } = useRuntime();
  const { navigate } = useAppNavigation();
  const { modules } = useAppModules();
  const serverSheet = useDisclosure();
  const expiredUser = useAppSelector(state => state.session.profile?.user);
  const hasOrganization = Boolean(useAppSelector(selectOrganizationId));
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
    onSubmit: values => session.signIn(values),
  });

  const signedOutActions = (
    <>
      <AppText variant="caption" tone="secondary" align="center" style={styles.question}>
        {t('identity.newHere')}
      </AppText>
      <Button
        variant="outline"
        label={t('identity.signUpTitle')}
        onPress={() => navigate('SignUp')}
      />
      <Row wrap gap={0} style={styles.settings}>
        <Button
          variant="text"
          icon="translate"
          label={t('identity.otherLanguage')}
          onPress={() =>
            store.dispatch(updatePreferences({ language: language === 'en' ? 'es' : 'en' }))
          }
        />
        {device.environment.isServerUrlEditable && (
          <Button
            variant="text"
            icon="server-outline"
            label={t('identity.serverAddress')}
            onPress={serverSheet.open}
          />
        )}
      </Row>
      {serverSheet.isOpen && <ServerAddressSheet onClose={serverSheet.close} />}
    </>
  );

  return (
    <HeroLayout
      title={t(expiredUser ? 'identity.expiredTitle' : 'identity.signInTitle')}
      subtitle={t(hasOrganization ? 'identity.expiredHint' : 'identity.signInHint')}
      belowCard={
        expiredUser ? (
          <Button variant="redText" label={t('home.signOut')} onPress={session.signOut} />
        ) : (
          signedOutActions
        )
      }
    >
      {hasOrganization && modules.map(({ key, HomeHero }) => HomeHero && <HomeHero key={key} />)}
      <TextField
        label={t('identity.email')}
        kind="email"
        autoComplete="username"
        icon="email-outline"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      <TextField
        label={t('identity.password')}
        kind="password"
        icon="lock-outline"
        onSubmitEditing={form.submit}
        {...form.bindField('password')}
      />
      <Row style={styles.resetLink}>
        <Button
          variant="text"
          label={t('identity.forgotPassword')}
          onPress={() => navigate('ResetPassword')}
        />
      </Row>
      <FormSubmit form={form} submitIcon="login" submitLabel={t('identity.signIn')} />
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { justifyContent: 'flex-end', marginVertical: -10, marginRight: -12 },
  question: { marginTop: 6 },
  settings: { justifyContent: 'center' },
});
