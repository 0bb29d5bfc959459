import { beforeEach, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
} from '../../support/api';

const server = setUpTestServer();
let organization, admin;

beforeEach(async () => {
  organization = await createTestOrganization(server);
  admin = organization.admin;
});

const listLabels = async (query = {}, caller = admin) =>
  (await caller.call('listUnits', { query })).items.map(unit => unit.label);

test('a range creates the missing units, which are paged in natural order', async () => {
  await createTestUnit(organization, 'a-10');
  expect(
    await admin.call('createUnitRange', {
      body: { firstLabel: 'A-1', lastLabel: 'A-120', ownershipShare: '0.1' },
    }),
  ).toEqual({ createdCount: 119, skippedCount: 1 });

  const { nextCursor } = await admin.call('listUnits', { query: { limit: 8 } });
  expect(await listLabels({ limit: 3, cursor: nextCursor })).toEqual(['A-9', 'a-10', 'A-11']);
  expect(await admin.call('getUnitTotals')).toEqual({
    unitCount: 120,
    vacantCount: 120,
    shareTotal: '11.9',
  });
});

test('concurrent requests for one range create each unit once', async () => {
  const results = await runConcurrently(4, () =>
    admin.call('createUnitRange', { body: { firstLabel: '1', lastLabel: '30' } }),
  );
  expect(results.reduce((sum, result) => sum + result.createdCount, 0)).toBe(30);
  expect(await listLabels()).toHaveLength(30);
});

test('rejects a range whose labels differ in more than one number', async () => {
  expectFieldError(
    await admin.send('createUnitRange', { body: { firstLabel: 'A-1', lastLabel: 'B-5' } }),
    'lastLabel',
    'invalid_unit_range',
  );
});

test.each([
  ['1.250000', '1.25'],
  ['2,5 %', '2.5'],
  ['100', '100'],
  ['0.000001', '0.000001'],
  ['', null],
])('stores the share "%s" as %s', async (ownershipShare, expected) => {
  const unit = await admin.call('createUnit', { body: { label: 'A-1', ownershipShare } });
  expect(unit.ownershipShare).toBe(expected);
});

test('rejects a share that is not positive, is too precise or is ambiguous', async () => {
  for (const ownershipShare of ['0', '-1', '1e3', '0.0000001', '1234567', '1,250'])
    expectFieldError(
      await admin.send('createUnit', { body: { label: 'A-1', ownershipShare } }),
      'ownershipShare',
      'invalid_ownership_share',
    );
});

test('a rename changes the order, keeps the share and refuses a taken label', async () => {
  const params = await admin.call('createUnit', { body: { label: 'A-1', ownershipShare: '3' } });
  await createTestUnit(organization, 'A-2');
  expectError(
    await admin.send('updateUnit', { params, body: { label: 'a-2' } }),
    409,
    'unit_label_taken',
  );
  expect(await admin.call('updateUnit', { params, body: { label: 'A-10' } })).toMatchObject({
    ownershipShare: '3',
  });
  expect(await listLabels()).toEqual(['A-2', 'A-10']);
});

test('deletes an unused unit, and returns 409 unit_in_use for one that can be archived', async () => {
  await admin.call('deleteUnit', { params: { id: await createTestUnit(organization, 'A-1') } });
  const params = { id: await createTestUnit(organization, 'A-2') };
  await createTestMember(organization, 'owner', { unitId: params.id });
  expectError(await admin.send('deleteUnit', { params }), 409, 'unit_in_use');

  await admin.call('updateUnit', { params, body: { isArchived: true } });
  expect(await listLabels()).toEqual([]);
  expect((await admin.call('listUnitOptions')).items).toEqual([]);
  expect(await listLabels({ isArchived: true })).toEqual(['A-2']);

  await admin.call('updateUnit', { params, body: { isArchived: false } });
  expect(await listLabels()).toEqual(['A-2']);
});

test("lists a unit's owners first, and shows a resident their own unit only", async () => {
  const unitId = await createTestUnit(organization, 'A-3');
  const neighborUnitId = await createTestUnit(organization, 'A-4');
  const tenant = await createTestMember(organization, 'resident', {
    unitId,
    fullName: 'Eva Marín',
  });
  await createTestMember(organization, 'owner', { unitId, fullName: 'Ana Ruiz' });

  const firstPage = await admin.call('listUnitMembers', {
    params: { id: unitId },
    query: { limit: 1 },
  });
  const secondPage = await admin.call('listUnitMembers', {
    params: { id: unitId },
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { fullName: 'Ana Ruiz', relation: 'owner' },
    { fullName: 'Eva Marín', relation: 'tenant' },
  ]);
  expect((await admin.call('listUnits', { query: { search: 'eva' } })).items).toMatchObject([
    { label: 'A-3', memberCount: 2, firstMemberName: 'Ana Ruiz' },
  ]);
  expect(await listLabels({}, tenant)).toEqual(['A-3']);
  expect(await listLabels({ search: 'a4' }, tenant)).toEqual([]);
  expectError(await tenant.send('getUnit', { params: { id: neighborUnitId } }), 404, 'not_found');
});

test('creates, moves and archives a location', async () => {
  const location = await admin.call('createLocation', {
    body: { name: 'Gate', lat: 19.4, lng: -99.1 },
  });
  const params = { id: location.id };
  expect(location.radiusM).toBe(100);
  expectFieldError(
    await admin.send('updateLocation', { params, body: { lat: 91 } }),
    'lat',
    'too_large',
  );

  await admin.call('updateLocation', { params, body: { lat: 0, radiusM: 40 } });
  await admin.call('updateLocation', { params, body: { isArchived: true } });
  expect((await admin.call('listLocationOptions')).items).toEqual([]);
  expect((await admin.call('listLocations', { query: { isArchived: true } })).items).toEqual([
    { ...location, lat: 0, radiusM: 40, isArchived: true },
  ]);
});

test("returns 404 for another organization's unit, location and role", async () => {
  const other = await createTestOrganization(server);
  const location = await other.admin.call('createLocation', {
    body: { name: 'Gate', lat: 0, lng: 0 },
  });
  const routesById = {
    [await createTestUnit(other, 'A-1')]: [
      'getUnit',
      'listUnitMembers',
      'updateUnit',
      'deleteUnit',
    ],
    [location.id]: ['getLocation', 'updateLocation'],
    [other.roleIds.owner]: ['getRole', 'updateRole', 'deleteRole'],
  };
  for (const [id, names] of Object.entries(routesById)) {
    for (const name of names)
      expectError(
        await admin.send(name, {
          params: { id },
          body: name.startsWith('update') ? {} : undefined,
        }),
        404,
        'not_found',
      );
  }
});
