import {
  getMutingModule,
  hasPermission,
  MODULE_KEYS,
  NOTIFICATION_TYPES,
  type ModuleKey,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Card, ListCard, Notice, SectionHeading } from '@components/common';
import { SwitchField } from '@components/inputs';
import { DetailLayout } from '@components/layouts';
import { useAction } from '@hooks/useAction';
import { useLocalization } from '@hooks/useLocalization';
import { getMemberAccess, useAccount } from '@hooks/useMembership';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '@services/notifications.service';
import { useRuntime } from '@services/RuntimeContext';
import { moduleIcons } from '@theme/icons';
import { toggleItem } from '@utils/toggleItem';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

const NOTIFYING_MODULES = MODULE_KEYS.filter(key =>
  NOTIFICATION_TYPES.some(type => getMutingModule(type) === key),
);

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const { platform } = useRuntime().device.environment;
  const { memberships } = useAccount();
  const query = useNotificationSettings();
  const updateSettings = useUpdateNotificationSettings();
  const saveMutedModules = useAction(async (mutedModules: ModuleKey[]) => {
    await updateSettings({ body: { mutedModules } });
    // The next change starts from the stored list, so the switches stay disabled until it is loaded.
    await query.refetch({ cancelRefetch: false });
  });
  const modules = NOTIFYING_MODULES.filter(key =>
    memberships.some(membership => hasPermission(getMemberAccess(membership), `${key}:read`)),
  );

  return (
    <DetailLayout title={t('notifications.settingsTitle')} query={query}>
      {({ mutedModules }) => (
        <>
          <NotificationPermissionNotice />
          <Notice message={t(`notifications.limits.${platform}`)} />
          <ListCard
            icon={moduleIcons.sos}
            tone="red"
            title={t('notifications.alwaysOn')}
            subtitle={t('notifications.alwaysOnHint')}
          />
          {modules.length > 0 && (
            <>
              <SectionHeading title={t('notifications.modulesHeading')} />
              <AppText variant="caption" tone="secondary">
                {t('notifications.modulesHint')}
              </AppText>
              <Card>
                {modules.map(key => (
                  <SwitchField
                    key={key}
                    icon={moduleIcons[key]}
                    label={t(`home.modules.${key}`)}
                    value={!mutedModules.includes(key)}
                    isDisabled={saveMutedModules.isPending}
                    onChange={() => saveMutedModules.run(toggleItem(mutedModules, key))}
                  />
                ))}
              </Card>
            </>
          )}
        </>
      )}
    </DetailLayout>
  );
}
