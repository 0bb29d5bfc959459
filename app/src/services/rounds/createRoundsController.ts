import type { Controller, RuntimeCore } from '../runtime.types';

export type RoundsController = Controller;

export function createRoundsController(_core: RuntimeCore): RoundsController {
  return { async start() {} };
}
