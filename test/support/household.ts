import { createTestMember, createTestOrganization, createTestUnit } from '../../dev/factories';

/** A new organization in which Ana Ruiz rents unit A-3 and a neighbor rents B-1. */
export async function createTestHousehold(server) {
  const organization = await createTestOrganization(server);
  const unitId = await createTestUnit(organization, 'A-3');
  const neighborUnitId = await createTestUnit(organization, 'B-1');
  return {
    organization,
    unitId,
    neighborUnitId,
    admin: organization.admin,
    resident: await createTestMember(organization, 'resident', { unitId, fullName: 'Ana Ruiz' }),
    neighbor: await createTestMember(organization, 'resident', { unitId: neighborUnitId }),
  };
}
