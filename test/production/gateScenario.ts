import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@gatefold/contract';
import { createTestMember, createTestOrganization, createTestUnit } from '../support/api';

/** An organization with an on-duty phone, a guard and a resident. */
export async function createGateScenario(server) {
  const organization = await createTestOrganization(server, { onDutyPhone: '+12025550100' });
  const unitId = await createTestUnit(organization, 'A-3');
  const guard = await createTestMember(organization, 'security');
  const resident = await createTestMember(organization, 'resident', { unitId });
  return { organization, unitId, guard, resident };
}

export function buildPassBody() {
  const [validFrom, validTo] = [-HOUR_MS, HOUR_MS].map(offsetMs =>
    new Date(Date.now() + offsetMs).toISOString(),
  );
  return {
    id: randomUUID(),
    visitorName: 'Marta Gómez',
    type: 'guest',
    multiUse: false,
    validFrom,
    validTo,
  };
}

export function buildEntryBody({ code }) {
  return { id: randomUUID(), code, direction: 'in', decision: 'allow' };
}

/** Issues a pass and resolves to the result of its entry. */
export async function admitVisitor({ guard, resident }) {
  const pass = await resident.call('createPass', { body: buildPassBody() });
  return (await guard.call('createAccessEvent', { body: buildEntryBody(pass) })).result;
}
