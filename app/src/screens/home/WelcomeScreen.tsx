import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { EqualColumns } from '@components/common';
import { HeroLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { InactiveMembershipRow } from './InactiveMembershipRow';
import { SignOutButton } from './SignOutButton';

/** Replaces Home while the user has no active membership: create, join, or wait for approval. */
export function WelcomeScreen(): ReactElement {
  const { t } = useLocalization();
  const { user, memberships } = useAccount();
  const { navigate } = useAppNavigation();
  const isWaiting = memberships.some(({ status }) => status === 'pending');

  return (
    <HeroLayout
      title={isWaiting ? t('home.waitingTitle') : t('home.welcome', { name: user.fullName })}
      subtitle={t(isWaiting ? 'home.waitingHint' : 'home.welcomeHint')}
      belowCard={
        <EqualColumns>
          <Button
            variant="text"
            icon="account-outline"
            label={t('home.profile')}
            onPress={() => navigate('Profile')}
          />
          <SignOutButton />
        </EqualColumns>
      }
    >
      {memberships.map(membership => (
        <InactiveMembershipRow key={membership.id} membership={membership} />
      ))}
      <Button
        variant={isWaiting ? 'outline' : 'gold'}
        icon="key-outline"
        label={t('home.join')}
        onPress={() => navigate('JoinOrganization')}
      />
      <Button
        variant={isWaiting ? 'text' : 'outline'}
        icon="plus"
        label={t('home.create')}
        onPress={() => navigate('CreateOrganization')}
      />
    </HeroLayout>
  );
}
