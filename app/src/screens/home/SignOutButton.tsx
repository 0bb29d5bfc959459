import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';

export function SignOutButton(): ReactElement {
  const { t } = useLocalization();
  const { session } = useRuntime();
  return (
    <ActionButton
      variant="redText"
      icon="logout"
      label={t('home.signOut')}
      confirmation={{ title: t('home.signOutTitle'), message: t('home.signOutMessage') }}
      onPress={session.signOut}
    />
  );
}
