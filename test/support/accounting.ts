import { createTestMember, createTestOrganization } from '../../dev/factories';

/** Units, … with `shares`, the long-standing owner of A-1, and a member with only `accounting: admin`. */
export async function createLedgerFixture(server, { shares = ['1', '1', '1'], ...settings } = {}) {
  const organization = await createTestOrganization(server, settings);
  const unitIds = [];
  for (const [index, ownershipShare] of shares.entries()) {
    const unit = await organization.admin.call('createUnit', {
      body: { label: `A-${index + 1}`, ownershipShare },
    });
    unitIds.push(unit.id);
  }
  const [unitId] = unitIds;
  const accountant = await createTestMember(organization, { permissions: { accounting: 'admin' } });
  const owner = await createTestMember(organization, 'owner', {
    fullName: 'Ana Ruiz',
    units: [{ unitId, relation: 'owner', startDate: '2020-01-01' }],
  });
  const buildEntryBody = (overrides = {}) => ({
    unitId,
    kind: 'charge',
    amount: '100.00',
    description: 'Dues',
    date: '2027-03-01',
    ...overrides,
  });

  return {
    organization,
    accountant,
    owner,
    unitId,
    unitIds,
    buildEntryBody,
    postEntry: (overrides = {}) =>
      accountant.call('createLedgerEntry', { body: buildEntryBody(overrides) }),
    reverseEntry: ({ id }, body = {}) =>
      accountant.send('reverseLedgerEntry', {
        params: { id },
        body: { reason: 'Mistake', ...body },
      }),
    getLedger: (caller = accountant, id = unitId, query = {}) =>
      caller.call('getUnitLedger', { params: { id }, query }),
  };
}
