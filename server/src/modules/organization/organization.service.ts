import {
  BUILT_IN_ROLE_KEYS,
  BUILT_IN_ROLES,
  hasPermission,
  SETUP_STEPS,
  type OrganizationRecord,
  type SetupStep,
} from '@gatefold/contract';
import type { MemberContext, UserContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { publishProfileChange } from '../../realtime/publish';
import { createId } from '../../utils/ids';
import { recordAuditEvent } from '../audit/audit.service';
import { getUser } from '../identity/users.repository';
import { insertMembers } from '../members/members.repository';
import { listMemberships } from '../members/memberships.repository';
import type { RequestBody } from '../serverModule';
import {
  getOrganization,
  insertOrganization,
  replaceModules,
  updateOrganizationRow,
} from './organization.repository';
import { insertRoles } from './roles.repository';
import { listSettingsEvents } from './settingsEvents';
import { getSetupProgress } from './setup.repository';

export function createOrganization(
  userContext: UserContext,
  id: string,
  { modules, ...settings }: RequestBody<'createOrganization'>,
): Promise<OrganizationRecord> {
  return runInTransaction({ ...userContext, organizationId: id }, async context => {
    const { database, userId } = context;
    const createdAt = context.clock.now();
    const { fullName, email, phone } = await getUser(database, userId);
    const roles = BUILT_IN_ROLE_KEYS.map(key => ({ id: createId(), key, ...BUILT_IN_ROLES[key] }));
    const roleId = roles.find(role => role.key === 'administrator')?.id;
    const member = { id: createId() };

    await insertOrganization(database, { ...settings, id, createdAt });
    await replaceModules(context, modules);
    await insertRoles(context, roles, createdAt);
    await insertMembers(context, [
      { ...member, userId, roleId, status: 'active', fullName, email, phone, createdAt },
    ]);
    await recordAuditEvent(
      { ...context, member },
      { action: 'organization.created', params: { name: settings.name } },
    );
    publishProfileChange(context, { userIds: [userId] });
    return getOrganization(context);
  });
}

export async function findUserOrganization(
  { database, userId }: UserContext,
  id: string,
): Promise<OrganizationRecord | undefined> {
  const memberships = await listMemberships(database, userId);
  return memberships.find(
    membership => membership.organizationId === id && membership.role?.key === 'administrator',
  )?.organization;
}

export function updateOrganization(
  context: MemberContext,
  changes: RequestBody<'updateOrganization'>,
): Promise<OrganizationRecord> {
  return runInTransaction(context, async context => {
    const { modules, ...settings } = changes;
    // The empty update locks the row, so that `previous` is the state that this change replaces.
    await updateOrganizationRow(context, {});
    const previous = await getOrganization(context);
    await updateOrganizationRow(context, settings);
    if (modules) await replaceModules(context, modules);
    const organization = await getOrganization(context);
    await recordAuditEvent(context, ...listSettingsEvents(previous, organization));
    publishProfileChange(context, { organizationId: context.organizationId });
    return organization;
  });
}

export async function getSetupChecklist(
  context: MemberContext,
): Promise<{ pendingSetupSteps: SetupStep[] } | undefined> {
  if (!hasPermission(context.member, 'organization:admin')) return undefined;
  const progress = await getSetupProgress(context);
  const pendingSetupSteps = SETUP_STEPS.filter(step => !progress[step]);
  return progress.isSetupDismissed || pendingSetupSteps.length === 0
    ? undefined
    : { pendingSetupSteps };
}
