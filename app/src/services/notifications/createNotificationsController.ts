import type { Controller, RuntimeCore } from '../runtime.types';

export type NotificationsController = Controller;

export function createNotificationsController(_core: RuntimeCore): NotificationsController {
  return { async start() {} };
}
