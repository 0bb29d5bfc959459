import type { Controller, RuntimeCore } from '../runtime.types';

export type SosController = Controller;

export function createSosController(_core: RuntimeCore): SosController {
  return { async start() {} };
}
