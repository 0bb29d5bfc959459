import { foldText, MODULE_KEYS, PROPOSED_MODULES } from '@gatefold/contract';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  signUpUser,
  type MemberCaller,
  type TestOrganization,
  type UserCaller,
} from '../factories';
import type { LocalServer } from '../startLocalServer';
import { TEST_EMAIL_DOMAIN, TEST_LOGINS, type TestLoginKey } from '../testLogins';

const UNIT_LABELS = ['A-1', 'A-2', 'A-3', 'A-4', 'B-1', 'B-2', 'B-3', 'B-12', 'C-7'] as const;
type UnitLabel = (typeof UNIT_LABELS)[number];

const NEIGHBORS: [fullName: string, unitLabel: UnitLabel][] = [
  ['Jorge Lima', 'C-7'],
  ['Valeria Ortiz', 'A-1'],
  ['Daniel Okafor', 'A-2'],
  ['María Fernanda Castañeda de la Peña', 'A-4'],
  ['Tomás Ibarra', 'B-1'],
  ['Hannah Weiss', 'B-3'],
  ['Raúl Muñoz', 'B-12'],
];

type UnitMember = MemberCaller & { unitId: string };

export type SampleOrganizations = {
  community: TestOrganization;
  business: TestOrganization;
  facility: TestOrganization;
  /** The members and units of `community`. */
  members: Record<TestLoginKey, MemberCaller>;
  neighbors: UnitMember[];
  unitIds: Record<UnitLabel, string>;
  businessStaff: Record<'designer' | 'salesperson' | 'analyst', UnitMember>;
  facilityStaff: { guard: MemberCaller; operator: UnitMember };
};

export async function createSampleOrganizations(
  server: LocalServer,
  timeZone: string,
): Promise<SampleOrganizations> {
  const signUpLogin = (key: TestLoginKey): Promise<UserCaller> =>
    signUpUser(server, {
      email: `${key}@${TEST_EMAIL_DOMAIN}`,
      fullName: TEST_LOGINS[key].fullName,
    });

  const signUpPerson = (fullName: string): Promise<UserCaller> =>
    signUpUser(server, {
      email: `${foldText(fullName).split(' ').slice(0, 2).join('.')}@${TEST_EMAIL_DOMAIN}`,
      fullName,
    });

  // The phone numbers are in the North American range that is reserved for fiction.
  const settings = {
    user: await signUpLogin('admin'),
    timeZone,
    onDutyPhone: '+12025550100',
    emergencyNumber: '911',
  };
  const community = await createTestOrganization(server, {
    ...settings,
    modules: [...MODULE_KEYS],
  });
  const business = await createTestOrganization(server, {
    ...settings,
    name: 'Altavista Design',
    type: 'business',
    modules: PROPOSED_MODULES.business,
  });
  const facility = await createTestOrganization(server, {
    ...settings,
    name: 'North Logistics Park',
    type: 'facility',
    modules: PROPOSED_MODULES.facility,
  });

  const unitIds = {} as Record<UnitLabel, string>;
  for (const label of UNIT_LABELS) unitIds[label] = await createTestUnit(community, label);
  for (const label of ['Dock 2', 'Cold store']) await createTestUnit(facility, label);

  let phoneIndex = 10;
  const createPhone = (): string => `+120255501${phoneIndex++}`;
  type MemberArguments = Parameters<typeof createTestMember>;
  const addLogin = async (
    key: TestLoginKey,
    role: MemberArguments[1],
    options?: MemberArguments[2],
  ): Promise<MemberCaller> =>
    createTestMember(community, role, {
      user: await signUpLogin(key),
      phone: createPhone(),
      ...options,
    });

  const members = {
    admin: community.admin,
    owner: await addLogin('owner', 'owner', {
      units: [
        { unitId: unitIds['A-3'], relation: 'owner' },
        { unitId: unitIds['B-2'], relation: 'owner', isOccupant: false },
      ],
    }),
    resident: await addLogin('resident', 'resident', { unitId: unitIds['B-2'] }),
    guard: await addLogin('guard', 'security'),
    supervisor: await addLogin('supervisor', 'supervisor'),
    employee: await addLogin('employee', 'employee'),
    accountant: await addLogin('accountant', {
      name: 'Accountant',
      permissions: { accounting: 'admin', announcements: 'read' },
    }),
    vendor: await addLogin('vendor', {
      name: 'Vendor contact',
      permissions: { maintenance: 'write' },
    }),
  };

  const addUnitMember = async (
    organization: TestOrganization,
    role: MemberArguments[1],
    fullName: string,
    unitId: string,
  ): Promise<UnitMember> =>
    Object.assign(
      await createTestMember(organization, role, {
        user: await signUpPerson(fullName),
        unitId,
        phone: createPhone(),
      }),
      { unitId },
    );
  const neighbors = [];
  for (const [fullName, label] of NEIGHBORS)
    neighbors.push(await addUnitMember(community, 'owner', fullName, unitIds[label]));

  const addEmployee = async (
    organization: TestOrganization,
    fullName: string,
    unitLabel: string,
  ): Promise<UnitMember> =>
    addUnitMember(
      organization,
      'employee',
      fullName,
      await createTestUnit(organization, unitLabel),
    );
  const businessStaff = {
    designer: await addEmployee(business, 'Mariana Solís', 'Studio'),
    salesperson: await addEmployee(business, 'Felipe Arce', 'Sales'),
    analyst: await addEmployee(business, 'Noemí Cordero', 'Finance'),
  };
  const facilityStaff = {
    guard: await createTestMember(facility, 'security', {
      user: await signUpPerson('Rubén Tapia'),
      phone: createPhone(),
    }),
    operator: await addEmployee(facility, 'Leticia Bravo', 'Dock 1'),
  };
  return {
    community,
    business,
    facility,
    members,
    neighbors,
    unitIds,
    businessStaff,
    facilityStaff,
  };
}
