import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { DevicePermission, PermissionManager, PermissionStatus } from '../types';
import { NativeBatteryExemption } from './specs/NativeBatteryExemption';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND_LOCATION_API_LEVEL = 29;
const POST_NOTIFICATIONS_API_LEVEL = 33;

function listRuntimePermissions(
  permission: Exclude<DevicePermission, 'batteryExemption'>,
): Permission[] {
  const apiLevel = Number(Platform.Version);
  switch (permission) {
    case 'camera':
      return ['android.permission.CAMERA'];
    case 'location':
      // Android 12 ignores a request for fine location alone.
      return [FINE_LOCATION, COARSE_LOCATION];
    case 'backgroundLocation':
      return apiLevel >= BACKGROUND_LOCATION_API_LEVEL
        ? ['android.permission.ACCESS_BACKGROUND_LOCATION']
        : [FINE_LOCATION];
    case 'notifications':
      return apiLevel >= POST_NOTIFICATIONS_API_LEVEL
        ? ['android.permission.POST_NOTIFICATIONS']
        : [];
  }
}

async function isGranted(permission: DevicePermission): Promise<boolean> {
  if (permission === 'batteryExemption') return (await NativeBatteryExemption?.isExempt()) ?? false;
  if (permission === 'notifications') {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  }
  const results = await Promise.all(
    listRuntimePermissions(permission).map(name => PermissionsAndroid.check(name)),
  );
  return results.every(Boolean);
}

export function createAndroidPermissionManager(): PermissionManager {
  // Android reports a permanent denial only in the result of a request.
  const blockedPermissions = new Set<DevicePermission>();

  async function getStatus(permission: DevicePermission): Promise<PermissionStatus> {
    if (await isGranted(permission)) {
      blockedPermissions.delete(permission);
      return 'granted';
    }
    if (permission === 'location' && (await PermissionsAndroid.check(COARSE_LOCATION)))
      return 'limited';
    return blockedPermissions.has(permission) ? 'blocked' : 'denied';
  }

  async function requestPermission(permission: DevicePermission): Promise<PermissionStatus> {
    if (permission === 'batteryExemption') {
      await NativeBatteryExemption?.requestExemption().catch(() =>
        blockedPermissions.add(permission),
      );
      return getStatus(permission);
    }
    // Android denies background location unless foreground location is already granted.
    if (permission === 'backgroundLocation' && !(await PermissionsAndroid.check(COARSE_LOCATION))) {
      const locationStatus = await requestPermission('location');
      if (locationStatus === 'denied' || locationStatus === 'blocked') return locationStatus;
    }

    const names = listRuntimePermissions(permission);
    const results =
      names.length > 0 ? Object.values(await PermissionsAndroid.requestMultiple(names)) : [];
    if (results.every(result => result === 'never_ask_again')) blockedPermissions.add(permission);
    return getStatus(permission);
  }

  return {
    getStatus,
    requestPermission,
    async openSettings(permission) {
      if (permission === 'notifications') await notifee.openNotificationSettings();
      else if (permission === 'batteryExemption') await notifee.openBatteryOptimizationSettings();
      else await Linking.openSettings();
      return true;
    },
  };
}
