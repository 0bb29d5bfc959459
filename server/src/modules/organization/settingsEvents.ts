import {
  MODULE_KEYS,
  type AuditAction,
  type MessageParams,
  type OrganizationRecord,
} from '@gatefold/contract';

const SETTING_ACTIONS = [
  ['name', 'organization.renamed'],
  ['type', 'organization.type_changed'],
  ['timeZone', 'organization.time_zone_changed'],
  ['currency', 'organization.currency_changed'],
  ['onDutyPhone', 'organization.on_duty_phone_changed'],
  ['emergencyNumber', 'organization.emergency_number_changed'],
] as const;

/** One audit event for each setting or module that differs. */
export function listSettingsEvents(
  previous: OrganizationRecord,
  current: OrganizationRecord,
): { action: AuditAction; params: MessageParams }[] {
  // A phone number can be a member's own, so the events omit it.
  const { name, timeZone, currency, modules } = current;
  return [
    ...SETTING_ACTIONS.filter(([field]) => previous[field] !== current[field]).map(
      ([, action]) => ({ action, params: { name, timeZone, currency } }),
    ),
    ...MODULE_KEYS.filter(key => previous.modules.includes(key) !== modules.includes(key)).map(
      moduleKey => ({
        action:
          `organization.module_${modules.includes(moduleKey) ? 'enabled' : 'disabled'}` as const,
        params: { moduleKey },
      }),
    ),
  ];
}
