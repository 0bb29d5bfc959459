import { describe, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  setUpFixture,
  setUpTestServer,
} from '../../support/api';
import { inviteResident, listMembers } from './fixtures';

const server = setUpTestServer();
const organization = setUpFixture(() => createTestOrganization(server));

describe('directory', () => {
  test('filters by status and role, and searches names, contacts and units', async () => {
    const { admin, roleIds } = organization;
    await createTestMember(organization, 'owner', {
      fullName: 'Ana Ruiz',
      phone: '5512345678',
      unitId: await createTestUnit(organization, 'Z-3'),
    });
    await inviteResident(organization, { fullName: 'Luz Soto', email: 'lsoto@gatefold.test' });
    const listNames = async query =>
      (await listMembers(admin, query)).map(member => member.fullName);

    expect(await listNames({})).toEqual(['Ana Ruiz', 'Luz Soto', 'Test Administrator']);
    for (const query of [
      { roleId: roleIds.owner },
      { search: 'ruiz' },
      { search: 'z3' },
      { search: '12345678' },
    ])
      expect(await listNames(query)).toEqual(['Ana Ruiz']);
    for (const query of [{ status: 'invited' }, { search: 'LSOTO@' }])
      expect(await listNames(query)).toEqual(['Luz Soto']);
  });

  test('pages through invitations that have no name', async () => {
    const { admin } = organization;
    for (const body of [{}, {}, { email: 'only@gatefold.test' }])
      await inviteResident(organization, body);
    const ids = [];
    let cursor;
    do {
      const page = await admin.call('listMembers', { query: { limit: 1, cursor } });
      ids.push(page.items[0].id);
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids).toEqual((await listMembers(admin)).map(member => member.id));
    expect(ids).toHaveLength(4);
  });

  test('finds a member by a phone number with separators', async () => {
    const { id } = await inviteResident(organization, { phone: '+52 55 1234 5678' });
    expect(await listMembers(organization.admin, { search: '(55) 1234-5678' })).toMatchObject([
      { id },
    ]);
  });
});
