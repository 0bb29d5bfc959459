import { Fragment, type ReactElement } from 'react';
import { AppText, MenuGroup, SectionHeading } from '@components/common';
import { ScreenFrame, ScrollContent } from '@components/layouts';
import { useAppModules } from '@hooks/useAppModules';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { AccountHeader } from './AccountHeader';
import { SignOutButton } from './SignOutButton';

export function MenuScreen(): ReactElement {
  const { t } = useLocalization();
  const { user } = useAccount();
  const { menuGroups } = useAppModules();
  const { navigate } = useAppNavigation();
  const { appVersion } = useRuntime().device.environment;

  return (
    <ScreenFrame header={<AccountHeader caption={user.email} />}>
      <ScrollContent>
        {menuGroups.map(({ key, entries }) => (
          <Fragment key={key}>
            <SectionHeading title={t(`home.menuGroups.${key}`)} />
            <MenuGroup
              rows={entries.map(({ screen, titleKey, icon }) => ({
                icon,
                title: t(titleKey),
                onPress: () => navigate(screen),
              }))}
            />
          </Fragment>
        ))}
        <SignOutButton />
        <AppText variant="caption" tone="secondary" align="center">
          {t('home.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </ScreenFrame>
  );
}
