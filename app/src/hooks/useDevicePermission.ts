import { useQuery } from '@tanstack/react-query';
import type { DevicePermission, PermissionStatus } from '@device/types';
import {
  createDevicePermissionQuery,
  DEVICE_PERMISSION_KEY,
} from '@services/devicePermissionQuery';
import { refreshQueries } from '@services/queryCache';
import { useRuntime } from '@services/RuntimeContext';
import { showToast } from '@utils/showToast';
import { useLocalization } from './useLocalization';

type DevicePermissionState = {
  /** Undefined until the first read. It is read again when the app returns to the foreground. */
  status: PermissionStatus | undefined;
  /** True for `denied` and `blocked`. */
  isDenied: boolean;
  /** Shows the system prompt, where the system still offers one. */
  requestPermission(): Promise<PermissionStatus>;
  /** Prompts, or opens the system settings when a prompt cannot grant the permission. */
  fixPermission(): Promise<void>;
};

export function useDevicePermission(permission: DevicePermission): DevicePermissionState {
  const { t } = useLocalization();
  const { device, queryClient } = useRuntime();
  const { permissionManager } = device;
  const { data: status } = useQuery(createDevicePermissionQuery(device, permission));
  // One grant can change another status, as precise location does for background location.
  const refreshStatuses = (): Promise<void> =>
    refreshQueries(queryClient, { queryKey: [DEVICE_PERMISSION_KEY] });

  const requestPermission = (): Promise<PermissionStatus> =>
    permissionManager.requestPermission(permission).finally(refreshStatuses);

  async function fixPermission(): Promise<void> {
    const result = status === 'blocked' ? status : await requestPermission();
    const requiresSettings = result === 'blocked' || (result === 'limited' && status === result);
    if (!requiresSettings) return;
    if (await permissionManager.openSettings(permission)) await refreshStatuses();
    else showToast(t('notifications.browserPermissionHint'), 'error');
  }

  return {
    status,
    isDenied: status === 'denied' || status === 'blocked',
    requestPermission,
    fixPermission,
  };
}
