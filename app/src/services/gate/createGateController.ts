import type { Controller, RuntimeCore } from '../runtime.types';

export type GateController = Controller;

export function createGateController(_core: RuntimeCore): GateController {
  return { async start() {} };
}
