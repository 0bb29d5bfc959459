import type { DevicePermission, PermissionManager, PermissionStatus } from '../types';

type BrowserPermission = { name: PermissionName; showPrompt(): Promise<boolean> };

const BROWSER_PERMISSIONS: Partial<Record<DevicePermission, BrowserPermission>> = {
  notifications: {
    name: 'notifications',
    showPrompt: async () => (await Notification.requestPermission()) === 'granted',
  },
  location: {
    name: 'geolocation',
    showPrompt: () =>
      new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(
          () => resolve(true),
          error => resolve(error.code !== error.PERMISSION_DENIED),
          { timeout: 1 },
        ),
      ),
  },
  camera: {
    name: 'camera',
    async showPrompt() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      for (const track of stream.getTracks()) track.stop();
      return true;
    },
  },
};

export function createPermissionManager(): PermissionManager {
  // Safari and Firefox keep reporting `prompt` after a grant that lasts for the visit.
  const visitGrants = new Set<DevicePermission>();

  async function getStatus(permission: DevicePermission): Promise<PermissionStatus> {
    const name = BROWSER_PERMISSIONS[permission]?.name;
    const result = name && (await navigator.permissions.query({ name }).catch(() => undefined));
    if (!result) return 'unsupported';
    if (result.state === 'denied') return 'blocked';
    return result.state === 'granted' || visitGrants.has(permission) ? 'granted' : 'denied';
  }

  return {
    getStatus,
    async requestPermission(permission) {
      const status = await getStatus(permission);
      if (status !== 'denied') return status;
      if (await BROWSER_PERMISSIONS[permission]?.showPrompt().catch(() => false))
        visitGrants.add(permission);
      return getStatus(permission);
    },
    openSettings: async () => false,
  };
}
