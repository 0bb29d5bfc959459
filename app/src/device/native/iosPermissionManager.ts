import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { DevicePermission, PermissionManager, PermissionStatus } from '../types';
import { NativeLocationAuthorization } from './specs/NativeLocationAuthorization';

// iOS prompts once for each permission: "not determined" maps to `denied`, a refusal to `blocked`.

async function getLocationStatus(includesBackground: boolean): Promise<PermissionStatus> {
  if (!NativeLocationAuthorization) return 'unsupported';
  const { status, isPrecise } = await NativeLocationAuthorization.getAuthorization();
  if (status === 'notDetermined') return 'denied';
  if (status === 'denied') return 'blocked';
  if (includesBackground) return status === 'always' ? 'granted' : 'denied';
  return isPrecise ? 'granted' : 'limited';
}

async function getNotificationStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'denied';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'blocked' : 'granted';
}

function getCameraStatus(): PermissionStatus {
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'not-determined') return 'denied';
  return status === 'authorized' ? 'granted' : 'blocked';
}

async function getStatus(permission: DevicePermission): Promise<PermissionStatus> {
  if (permission === 'batteryExemption') return 'unsupported';
  if (permission === 'camera') return getCameraStatus();
  if (permission === 'notifications') return getNotificationStatus();
  return getLocationStatus(permission === 'backgroundLocation');
}

export const iosPermissionManager: PermissionManager = {
  getStatus,
  async requestPermission(permission) {
    if (permission === 'batteryExemption') return 'unsupported';
    if (permission === 'camera') await VisionCamera.requestCameraPermission();
    else if (permission === 'notifications') await notifee.requestPermission();
    else
      await NativeLocationAuthorization?.requestAuthorization(permission === 'backgroundLocation');

    const status = await getStatus(permission);
    return status === 'denied' ? 'blocked' : status;
  },
  async openSettings() {
    await Linking.openSettings();
    return true;
  },
};
