import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListCard, Notice } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { useRevokeOtherSessions, useRevokeSession, useSessions } from '@services/profile.service';

export function SignedInDevicesScreen(): ReactElement {
  const { t, formatDate, getLocalDate } = useLocalization();
  const sessions = useSessions();
  const revokeSession = useRevokeSession();
  const revokeOtherSessions = useRevokeOtherSessions();
  const signOutProps = {
    icon: 'logout',
    confirmation: { title: t('home.signOutTitle'), message: t('profile.devices.signOutMessage') },
    successMessage: t('profile.devices.signedOut'),
  } as const;

  return (
    <ListLayout
      title={t('profile.devices.title')}
      query={sessions}
      header={<Notice message={t('profile.devices.hint')} />}
      empty={{ icon: 'devices', message: t('profile.devices.empty') }}
      footer={
        sessions.data?.some(session => !session.isCurrent) && (
          <ActionButton
            {...signOutProps}
            variant="outline"
            label={t('profile.devices.signOutOthers')}
            onPress={() => revokeOtherSessions({})}
          />
        )
      }
      renderItem={({ id, deviceName, isCurrent, createdAt, lastActiveAt }) => {
        const name = deviceName ?? t('profile.devices.unnamed');
        return (
          <ListCard
            icon="devices"
            title={name}
            subtitle={[
              t('profile.devices.lastUsed', { date: formatDate(getLocalDate(lastActiveAt)) }),
              t('profile.devices.signedIn', { date: formatDate(getLocalDate(createdAt)) }),
            ].join('\n')}
            status={isCurrent ? { label: t('profile.devices.current'), tone: 'green' } : undefined}
          >
            {!isCurrent && (
              <ActionButton
                key={id}
                {...signOutProps}
                variant="redText"
                label={t('home.signOut')}
                accessibilityLabel={t('profile.devices.signOutNamed', { name })}
                onPress={() => revokeSession({ params: { id } })}
              />
            )}
          </ListCard>
        );
      }}
    />
  );
}
