import { useState, type ReactElement } from 'react';
import {
  AppText,
  Avatar,
  Column,
  GradientPanel,
  MenuGroup,
  Row,
  SectionHeading,
} from '@components/common';
import { ScreenLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { brandColors } from '@theme/colors';
import { formatPhone } from '@utils/formatPhone';
import { SignOutButton } from '../home/SignOutButton';
import { EmailSheet, PasswordSheet, PersonalDataSheet } from './AccountSheets';
import { DeletionNotice } from './DataDeletionScreen';
import { MembershipCard } from './MembershipCard';
import { PreferencesSection } from './PreferencesSection';

export function ProfileScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { user, memberships } = useAccount();
  const [openSheet, setOpenSheet] = useState<'personalData' | 'email' | 'password'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const openDeletion = (): void => navigate('DataDeletion');

  return (
    <ScreenLayout title={t('home.profile')}>
      <GradientPanel>
        <Row gap={16}>
          <Avatar name={user.fullName} size={60} hasRing />
          <Column gap={2} fill>
            <AppText variant="heading" color={brandColors.white}>
              {user.fullName}
            </AppText>
            <AppText variant="caption" color={brandColors.paleNavy}>
              {user.phone ? `${user.email}\n${formatPhone(user.phone)}` : user.email}
            </AppText>
          </Column>
        </Row>
      </GradientPanel>
      <DeletionNotice action={{ label: t('profile.deletion.review'), onPress: openDeletion }} />

      <SectionHeading title={t('profile.signInSection')} />
      <MenuGroup
        rows={[
          {
            icon: 'account-edit-outline',
            title: t('profile.personalData'),
            subtitle: t('profile.personalDataHint'),
            onPress: () => setOpenSheet('personalData'),
          },
          {
            icon: 'email-outline',
            title: t('profile.changeEmail'),
            onPress: () => setOpenSheet('email'),
          },
          {
            icon: 'lock-outline',
            title: t('identity.changePassword'),
            onPress: () => setOpenSheet('password'),
          },
          {
            icon: 'devices',
            title: t('profile.devices.title'),
            onPress: () => navigate('SignedInDevices'),
          },
        ]}
      />
      <PreferencesSection />

      {memberships.length > 0 && <SectionHeading title={t('profile.organizations')} />}
      {memberships.map(membership => (
        <MembershipCard key={membership.id} membership={membership} />
      ))}

      <SectionHeading title={t('profile.privacy')} />
      <MenuGroup
        rows={[
          {
            icon: 'trash-can-outline',
            tone: 'red',
            title: t('profile.deletion.title'),
            onPress: openDeletion,
          },
        ]}
      />
      <SignOutButton />

      {openSheet === 'personalData' && <PersonalDataSheet onClose={closeSheet} />}
      {openSheet === 'email' && <EmailSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </ScreenLayout>
  );
}
