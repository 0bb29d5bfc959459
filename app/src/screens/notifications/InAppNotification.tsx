import type { Notification } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Touchable } from '@components/buttons';
import { Card, Column, ListRow } from '@components/common';
import { TopOverlay } from '@components/layouts/TopOverlay';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { useNotificationRow } from './useNotificationRow';

type InAppNotificationProps = { notification: Notification; onClose(): void };

export function InAppNotification({ notification, onClose }: InAppNotificationProps): ReactElement {
  const { t } = useLocalization();
  const { notifications } = useRuntime();
  const row = useNotificationRow(notification);

  function handlePress(): void {
    onClose();
    notifications.openNotification(notification);
  }

  return (
    <TopOverlay zIndex={1} avoidsBackButton>
      <Card isElevated edgeTone={row.tone} style={styles.card}>
        <Column fill aria-live="polite" testID="notification-banner">
          <Touchable onPress={handlePress}>
            <ListRow {...row} icon={undefined} />
          </Touchable>
        </Column>
        <IconButton icon="close" label={t('notifications.closeBanner')} onPress={onClose} />
      </Card>
    </TopOverlay>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 10,
    paddingRight: 4,
  },
});
