import { randomUUID } from 'node:crypto';
import {
  foldText,
  MODULE_KEYS,
  type BuiltInRoleKey,
  type RolePermissions,
  type RouteInput,
  type User,
} from '@gatefold/contract';
import { ApiCaller } from './ApiCaller';
import { TEST_EMAIL_DOMAIN, TEST_PASSWORD } from './testLogins';

/** UTC−6 all year. */
export const TEST_TIME_ZONE = 'America/Mexico_City';

export type UserCaller = ApiCaller & { token: string; user: User };
export type MemberCaller = UserCaller & { organizationId: string; memberId: string };

export type TestOrganization = {
  id: string;
  admin: MemberCaller;
  roleIds: Record<BuiltInRoleKey, string>;
};

type UserDetails = Partial<RouteInput<'signUp'>['body']>;
type OrganizationOptions = Partial<RouteInput<'createOrganization'>['body']> & {
  user?: UserCaller;
};
type MemberOptions = Pick<RouteInput<'inviteMember'>['body'], 'units' | 'locationIds' | 'phone'> & {
  /** Default: a new user named `fullName`. */
  user?: UserCaller;
  fullName?: string;
  /** Shorthand for one occupied unit: owned with the `owner` role, rented with any other. */
  unitId?: string;
};

/** Unique, and readable where sample data shows it. */
function createEmailAddress(fullName: string): string {
  const firstName = /[a-z]+/.exec(foldText(fullName))?.[0] ?? 'user';
  return `${firstName}.${randomUUID().slice(0, 8)}@${TEST_EMAIL_DOMAIN}`;
}

export async function signUpUser(
  { url }: { url: string },
  details: UserDetails = {},
): Promise<UserCaller> {
  const { token, user } = await new ApiCaller(url).call('signUp', {
    body: {
      email: createEmailAddress(details.fullName ?? 'user'),
      password: TEST_PASSWORD,
      ...details,
      fullName: details.fullName ?? 'Test User',
    },
  });
  return Object.assign(new ApiCaller(url), { token, user });
}

function createMemberCaller(
  { serverUrl, token, user }: UserCaller,
  organizationId: string,
  memberId: string,
): MemberCaller {
  return Object.assign(new ApiCaller(serverUrl), { token, user, organizationId, memberId });
}

/** By default: a new administrator, every module, and `TEST_TIME_ZONE`. */
export async function createTestOrganization(
  server: { url: string },
  { user, ...settings }: OrganizationOptions = {},
): Promise<TestOrganization> {
  const creator = user ?? (await signUpUser(server, { fullName: 'Test Administrator' }));
  const { id } = await creator.call('createOrganization', {
    body: {
      name: 'Los Encinos',
      type: 'residential',
      modules: [...MODULE_KEYS],
      timeZone: TEST_TIME_ZONE,
      currency: 'MXN',
      ...settings,
    },
  });
  const { memberships } = await creator.call('getProfile');
  const membership = memberships.find(({ organizationId }) => organizationId === id);
  if (!membership) throw new Error(`The creator of organization ${id} is not its member`);

  const admin = createMemberCaller(creator, id, membership.id);
  const { items: roles } = await admin.call('listRoles');
  return { id, admin, roleIds: Object.fromEntries(roles.map(role => [role.key, role.id])) };
}

/** Invites, joins and approves. `role` is a built-in role's key, or the definition of a custom role. */
export async function createTestMember(
  { id: organizationId, admin, roleIds }: TestOrganization,
  role: BuiltInRoleKey | { name?: string; permissions: RolePermissions },
  { user, fullName, unitId, ...invitation }: MemberOptions = {},
): Promise<MemberCaller> {
  const roleId =
    typeof role === 'string'
      ? roleIds[role]
      : (await admin.call('createRole', { body: { name: randomUUID(), ...role } })).id;
  const units = unitId
    ? [{ unitId, relation: role === 'owner' ? ('owner' as const) : ('tenant' as const) }]
    : [];
  const { id, inviteCode } = await admin.call('inviteMember', {
    body: { roleId, units, ...invitation },
  });

  const invitee = user ?? (await signUpUser({ url: admin.serverUrl }, { fullName }));
  await invitee.call('joinOrganization', { body: { inviteCode: inviteCode ?? '' } });
  await admin.call('updateMember', { params: { id }, body: { status: 'active' } });
  return createMemberCaller(invitee, organizationId, id);
}

/** Resolves to the unit's id. */
export async function createTestUnit({ admin }: TestOrganization, label: string): Promise<string> {
  return (await admin.call('createUnit', { body: { label } })).id;
}
