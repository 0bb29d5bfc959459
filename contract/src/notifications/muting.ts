import { MODULE_KEYS, type ModuleKey } from '../core/permissions';
import type { NotificationType } from '../registry';

const GATE_REQUEST_TYPE: NotificationType = 'visitors.access_requested';

/** The module whose switch mutes `type`. Undefined for SOS, gate requests and account notices. */
export function getMutingModule(type: string): ModuleKey | undefined {
  if (type === GATE_REQUEST_TYPE) return undefined;
  const [topic] = type.split('.');
  return MODULE_KEYS.find(key => key === topic);
}
