import { MODULE_KEYS, type ModuleKey } from '../core/permissions';

/** The module whose switch mutes `type`. Undefined for SOS, gate requests and account notices. */
export function getMutingModule(type: string): ModuleKey | undefined {
  if (type === 'visitors.access_requested') return undefined;
  const [topic] = type.split('.');
  return MODULE_KEYS.find(key => key === topic);
}
