import { setImmediate } from 'node:timers/promises';
import type { ImportError, ImportResult, ImportRow, Role } from '@gatefold/contract';
import type { MemberContext } from '../../../context';
import { ApiError } from '../../../http/ApiError';
import { getLocalDate } from '../../../utils/calendar';
import { groupBy, splitIntoChunks } from '../../../utils/collections';
import { recordAuditEvent } from '../../audit/audit.service';
import { getOrganization } from '../../organization/organization.repository';
import { listAllRoles } from '../../organization/roles.repository';
import { insertUnits } from '../../organization/units.repository';
import { enqueueInvitationMails } from '../invitation.mail';
import { generateInvitation } from '../inviteCodes';
import { changeMembers } from '../memberChanges';
import { insertUnitLinks, listUnitLinks } from '../memberLinks.repository';
import { insertMembers, listMemberRows, type NewMemberRow } from '../members.repository';
import { listStoredUnits, updateInvitationAddresses } from './import.repository';
import { ImportPlan, type PlannedRow } from './ImportPlan';
import { matchUnits } from './matchUnits';
import { createEntryParser, type Entry } from './parseEntry';
import { PersonIndex, type Person } from './PersonIndex';
import { readTable, type Table } from './readTable';

const REPORTED_ERROR_LIMIT = 200;
const ROWS_PER_EVENT_LOOP_TURN = 250;

/** Yields to the event loop between chunks, so that a large table delays no other request. */
async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items, ROWS_PER_EVENT_LOOP_TURN)) {
    results.push(...chunk.map(mapItem));
    await setImmediate();
  }
  return results;
}

async function createPlan(
  context: MemberContext,
  roles: readonly Role[],
  entries: readonly Entry[],
): Promise<ImportPlan> {
  const [members, links, storedUnits] = await Promise.all([
    listMemberRows(context),
    listUnitLinks(context, {}),
    listStoredUnits(context),
  ]);
  const linksByMemberId = groupBy(links, link => link.memberId);
  const persons = new PersonIndex();
  for (const member of members) {
    const linksByUnitId = new Map(linksByMemberId.get(member.id)?.map(link => [link.unitId, link]));
    persons.addPerson(
      { ...member, linksByUnitId, role: roles.find(role => role.id === member.roleId) },
      [...linksByUnitId.keys()],
    );
  }

  const unitsByLabel = matchUnits(
    storedUnits,
    entries.flatMap(entry => entry.unitLabel ?? []),
  );
  const rentedUnitIds = new Set(
    entries
      .filter(entry => entry.relation === 'tenant')
      .map(entry => unitsByLabel.get(entry.unitLabel ?? '')?.id),
  );
  const plan = new ImportPlan(context, { persons, unitsByLabel, rentedUnitIds });
  await mapInChunks(entries, entry => plan.addEntry(entry));
  return plan;
}

async function planImport(
  context: MemberContext,
  table: Table,
): Promise<{ plan: ImportPlan; errors: ImportError[] }> {
  const [roles, organization] = await Promise.all([
    listAllRoles(context),
    getOrganization(context),
  ]);
  const results = await mapInChunks(table.rows, createEntryParser(roles, organization.type));
  const plan = await createPlan(
    context,
    roles,
    results.flatMap(result => (Array.isArray(result) ? [] : result)),
  );
  const errors = [
    ...table.errors,
    ...results.flatMap(result => (Array.isArray(result) ? result : [])),
    ...plan.errors,
  ];
  return { plan, errors: errors.sort((first, second) => first.row - second.row) };
}

function assertNoErrors(errors: readonly ImportError[]): void {
  const [firstError] = errors;
  if (!firstError) return;
  throw new ApiError(
    errors.some(error => error.code === 'permission_denied')
      ? 'permission_denied'
      : 'validation_failed',
    `Nothing was imported: error count is ${errors.length}, starting with ${firstError.code} in row ${firstError.row}`,
    {
      errors: errors.slice(0, REPORTED_ERROR_LIMIT).map(({ row, column, code, params }) => ({
        path: column ? `rows.${row}.${column}` : `rows.${row}`,
        code,
        params: { ...params, row },
      })),
    },
  );
}

/** Resolves to the invitations that it created or renewed. */
async function applyPlan(context: MemberContext, plan: ImportPlan): Promise<NewMemberRow[]> {
  const createdAt = context.clock.now();
  const startDate = getLocalDate(createdAt, context.timeZone);
  const buildInvitation = ({
    id,
    status,
    role,
    fullName,
    email,
    phone,
    importKey,
  }: Person): NewMemberRow => ({
    ...generateInvitation(createdAt),
    id,
    status,
    roleId: role?.id,
    fullName,
    email,
    phone,
    importKey,
    inviterMemberId: context.member.id,
    createdAt,
  });
  const newInvitations = plan.newPersons.map(buildInvitation);
  const renewedInvitations = plan.addressedPersons.map(buildInvitation);
  const invitations = [...newInvitations, ...renewedInvitations];

  await insertUnits(
    context,
    [...plan.newUnits].map(({ id, label }) => ({ id, label })),
  );
  await insertMembers(context, newInvitations);
  await updateInvitationAddresses(context, renewedInvitations);
  await insertUnitLinks(
    context,
    plan.newLinks.map(link => ({ ...link, startDate })),
  );
  // A queue of their own keeps these mails from delaying password resets and single invitations.
  await enqueueInvitationMails(context, invitations, 'bulkMail');

  const count = plan.rows.filter(row => row.action !== 'none').length;
  if (count > 0) await recordAuditEvent(context, { action: 'members.imported', params: { count } });
  return invitations;
}

function describeRow(
  { entry, action, unit, person }: PlannedRow,
  inviteCode: string | null = null,
): ImportRow {
  const link = unit && person?.linksByUnitId.get(unit.id);
  return {
    row: entry.row,
    action,
    fullName: entry.fullName,
    email: entry.email,
    phone: entry.phone,
    role: person?.role ?? null,
    unitLabel: unit?.label ?? null,
    isNewUnit: unit?.isNew ?? false,
    relation: link?.relation ?? null,
    isOccupant: link?.isOccupant ?? false,
    inviteCode,
  };
}

/** Applies every row or none. A dry run reports the same plan and stores nothing. */
export async function importMembers(
  context: MemberContext,
  bytes: Buffer,
  isDryRun: boolean,
): Promise<ImportResult> {
  const table = readTable(bytes);

  async function runImport(context: MemberContext): Promise<ImportResult> {
    const { plan, errors } = await planImport(context, table);
    if (!isDryRun) assertNoErrors(errors);
    const invitations = isDryRun ? [] : await applyPlan(context, plan);
    const codesByMemberId = new Map(invitations.map(({ id, inviteCode }) => [id, inviteCode]));
    const codeCount = plan.newPersons.filter(person => !person.email).length;
    return {
      rows: plan.rows.map(row =>
        describeRow(row, row.person && codesByMemberId.get(row.person.id)),
      ),
      errors,
      ignoredColumns: table.ignoredColumns,
      summary: {
        newUnitCount: plan.newUnits.size,
        mailCount: plan.newPersons.length - codeCount + plan.addressedPersons.length,
        codeCount,
      },
    };
  }

  return isDryRun ? runImport(context) : changeMembers(context, runImport);
}
