import type { DevicePermission, DeviceServices, PermissionStatus } from '@device/types';

export const DEVICE_PERMISSION_KEY = 'devicePermission';

export function createDevicePermissionQuery(
  { permissionManager }: DeviceServices,
  permission: DevicePermission,
): { queryKey: string[]; queryFn(): Promise<PermissionStatus> } {
  return {
    queryKey: [DEVICE_PERMISSION_KEY, permission],
    queryFn: () => permissionManager.getStatus(permission),
  };
}
