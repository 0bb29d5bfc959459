import { DAY_MS } from '@gatefold/contract';
import { up as runErasureMigration } from '@gatefold/server/database/migrations/024-erasure';
import { beforeEach, expect, test } from 'vitest';
import { uploadTestPhoto } from '../../../dev/photos';
import { createTestMember, hasMysql, setUpTestServer, signUpUser } from '../../support/api';
import { eraseMember } from '../../support/erasure';
import { createTestHousehold } from '../../support/household';

const OTHER_NAME = 'Nora Beltrán';
const ERASED_FIELDS = { recipientName: null, collectedByName: null, photoIds: [] };

const server = setUpTestServer();
let organization, admin, resident, unitId, neighborUnitId;

beforeEach(async () => {
  ({ organization, admin, resident, unitId, neighborUnitId } = await createTestHousehold(server));
});

/** A delivery with a photo, which is addressed to and collected by `name`. */
async function createCollectedDelivery(name, body = {}) {
  const photoIds = [await uploadTestPhoto(admin)];
  const { id } = await admin.call('createDelivery', {
    body: { unitId, carrier: 'DHL', recipientName: name, photoIds, ...body },
  });
  return admin.call('updateDelivery', {
    params: { id },
    body: { status: 'collected', collectedByName: name },
  });
}

async function expectDeliveries({ erased = [], unchanged = [] }) {
  for (const expected of [...unchanged, ...erased.map(row => ({ ...row, ...ERASED_FIELDS }))])
    expect(await admin.call('getDelivery', { params: { id: expected.id } })).toEqual(expected);
}

function inviteToUnit(fullName) {
  return admin.call('inviteMember', {
    body: {
      fullName,
      roleId: organization.roleIds.resident,
      units: [{ unitId, relation: 'tenant' }],
    },
  });
}

async function acceptInvitation({ inviteCode }, fullName) {
  const applicant = await signUpUser(server, { fullName });
  await applicant.call('joinOrganization', { body: { inviteCode } });
  return applicant;
}

const updateMember = (id, body) => admin.call('updateMember', { params: { id }, body });

test("erases the member's deliveries after a move and a change of name, however the name was typed", async () => {
  const erased = [
    await createCollectedDelivery('Ana Ruiz'),
    await createCollectedDelivery('ana  RUÍZ'),
  ];
  await updateMember(resident.memberId, { units: [] });
  await resident.call('updateProfile', { body: { fullName: 'Ana Soto' } });

  await eraseMember(organization, resident);
  await expectDeliveries({ erased });
});

test('keeps the deliveries of a non-member whose name the member took', async () => {
  const unchanged = [await createCollectedDelivery(OTHER_NAME)];
  await resident.call('updateProfile', { body: { fullName: OTHER_NAME } });

  await eraseMember(organization, resident);
  await expectDeliveries({ unchanged });
});

test("keeps the same name in another unit, and before and after the member's stay", async () => {
  const unchanged = [await createCollectedDelivery(OTHER_NAME)];
  const member = await createTestMember(organization, 'resident', { unitId, fullName: OTHER_NAME });
  const erased = [await createCollectedDelivery(OTHER_NAME)];
  unchanged.push(await createCollectedDelivery(OTHER_NAME, { unitId: neighborUnitId }));
  await updateMember(member.memberId, { units: [] });
  unchanged.push(await createCollectedDelivery(OTHER_NAME));

  await eraseMember(organization, member);
  await expectDeliveries({ erased, unchanged });
});

test('keeps a name that two members of the unit share until both are erased', async () => {
  const other = await createTestMember(organization, 'resident', { unitId, fullName: 'Ana Ruiz' });
  const deliveries = [await createCollectedDelivery('Ana Ruiz')];

  await eraseMember(organization, resident);
  await expectDeliveries({ unchanged: deliveries });
  await eraseMember(organization, other);
  await expectDeliveries({ erased: deliveries });
});

test.each([
  [OTHER_NAME, 'erased'],
  ['Luis Beltrán', 'unchanged'],
])(
  'when %s accepts an invitation, an earlier delivery for the invitee is %s',
  async (fullName, outcome) => {
    const invitation = await inviteToUnit(OTHER_NAME);
    const delivery = await createCollectedDelivery(OTHER_NAME);
    const member = await acceptInvitation(invitation, fullName);
    await updateMember(invitation.id, { status: 'active' });

    await eraseMember(organization, member);
    await expectDeliveries({ [outcome]: [delivery] });
  },
);

test('an applicant who was never approved erases no delivery', async () => {
  const applicant = await acceptInvitation(await inviteToUnit('Luis Beltrán'), OTHER_NAME);
  const unchanged = [await createCollectedDelivery(OTHER_NAME)];

  await eraseMember(organization, applicant);
  await expectDeliveries({ unchanged });
});

test('the migration links stored deliveries to current and former members, and changes none', async () => {
  const unchanged = [
    await createCollectedDelivery(OTHER_NAME),
    await createCollectedDelivery('Ana Ruiz', { unitId: neighborUnitId }),
  ];
  server.clock.advanceTime(2 * DAY_MS);
  const members = [resident];
  for (const fullName of [OTHER_NAME, 'Luis Beltrán'])
    members.push(await createTestMember(organization, 'resident', { unitId, fullName }));
  const erased = [];
  for (const { user } of members) erased.push(await createCollectedDelivery(user.fullName));
  await admin.call('removeMember', { params: { id: resident.memberId } });
  await updateMember(members[2].memberId, { units: [] });

  const database = server.database.withoutPlugins();
  for (const table of ['delivery_name_links', 'former_identifiers'])
    await database.schema.dropTable(table).execute();
  await runErasureMigration(database);
  // MySQL cannot roll back DDL, so an interrupted migration runs again.
  if (hasMysql) await runErasureMigration(database);
  await expectDeliveries({ unchanged: [...unchanged, ...erased] });

  for (const member of members) await eraseMember(organization, member);
  await expectDeliveries({ erased, unchanged });
});
