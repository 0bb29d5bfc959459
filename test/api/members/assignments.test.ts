import { DAY_MS } from '@gatefold/contract';
import { describe, expect, test } from 'vitest';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expectError,
  expectFieldError,
  setUpFixture,
  setUpTestServer,
} from '../../support/api';
import { sendMemberUpdate } from './fixtures';

const server = setUpTestServer();
const organization = setUpFixture(() => createTestOrganization(server));

const listUnits = async member => (await member.call('getProfile')).memberships[0].units;

describe('units and locations', () => {
  test('a link that stays keeps its start date and occupancy', async () => {
    const keptId = await createTestUnit(organization, 'A-1');
    const endedId = await createTestUnit(organization, 'A-2');
    const addedId = await createTestUnit(organization, 'A-3');
    const owner = await createTestMember(organization, 'owner', {
      units: [
        { unitId: keptId, relation: 'owner', isOccupant: false },
        { unitId: endedId, relation: 'tenant' },
      ],
    });
    server.clock.advanceTime(10 * DAY_MS);
    await sendMemberUpdate(organization.admin, owner.memberId, {
      units: [keptId, addedId].map(unitId => ({ unitId, relation: 'owner' })),
    });
    expect(await listUnits(owner)).toMatchObject([
      { label: 'A-3', isOccupant: true, startDate: '2027-03-11' },
      { label: 'A-1', isOccupant: false, startDate: '2027-03-01' },
    ]);
  });

  test('a member has several locations, and a unit only once', async () => {
    const { admin } = organization;
    const locations = await Promise.all(
      ['North', 'South'].map(name =>
        admin.call('createLocation', { body: { name, lat: 1, lng: 1 } }),
      ),
    );
    const { body } = await sendMemberUpdate(admin, admin.memberId, {
      locationIds: locations.map(({ id }) => id),
    });
    expect(body.locations).toMatchObject([{ name: 'North' }, { name: 'South' }]);
    const unit = { unitId: await createTestUnit(organization, 'A-1'), relation: 'owner' };
    expectFieldError(
      await sendMemberUpdate(admin, admin.memberId, { units: [unit, unit] }),
      'units',
      'unit_repeated',
    );
  });

  test.each([
    [true, 0],
    [false, 1],
  ])(
    'a sale by owners with isOccupant %s keeps tenants and %i household links',
    async (isOccupant, householdLinkCount) => {
      const unitId = await createTestUnit(organization, 'A-1');
      const [seller, ...others] = await Promise.all(
        ['owner', 'owner', 'household', 'tenant'].map(relation =>
          createTestMember(organization, 'owner', {
            units: [{ unitId, relation, isOccupant: isOccupant || relation !== 'owner' }],
          }),
        ),
      );
      const buyer = await createTestMember(organization, 'owner');
      const sale = {
        params: { id: seller.memberId },
        body: { unitId, buyerMemberId: buyer.memberId },
      };
      server.clock.advanceTime(DAY_MS);
      await organization.admin.call('recordUnitSale', sale);

      const links = await Promise.all([seller, ...others].map(listUnits));
      expect(links.map(units => units.length)).toEqual([0, 0, householdLinkCount, 1]);
      expect(await listUnits(buyer)).toMatchObject([
        { relation: 'owner', isOccupant: false, startDate: '2027-03-02' },
      ]);
      expectError(await organization.admin.send('recordUnitSale', sale), 404, 'not_found');
    },
  );
});
