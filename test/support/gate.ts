import { HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { ApiCaller } from '../../dev/ApiCaller';
import { createTestMember, createTestOrganization, createTestUnit } from '../../dev/factories';
import { listPushes } from './notifications';

/** A guest's single-use pass that started a minute ago and ends in 2 hours. */
export function buildPassBody({ clock }, overrides = {}) {
  return {
    visitorName: 'Marta Gómez',
    type: 'guest',
    multiUse: false,
    validFrom: clock.getInstant(-MINUTE_MS),
    validTo: clock.getInstant(2 * HOUR_MS),
    ...overrides,
  };
}

/** An organization with a resident in A-3, a guard, and shorthands for their requests. */
export async function createGateFixture(server, settings = {}) {
  const organization = await createTestOrganization(server, settings);
  const { admin } = organization;
  const unitId = await createTestUnit(organization, 'A-3');
  const [resident, guard] = await Promise.all([
    createTestMember(organization, 'resident', {
      unitId,
      fullName: 'Ana Ruiz',
      phone: '+12025550111',
    }),
    createTestMember(organization, 'security', { fullName: 'Carlos Díaz' }),
  ]);
  const sendEvent = (body, caller = guard) =>
    caller.send('createAccessEvent', { body: { direction: 'in', decision: 'allow', ...body } });

  return {
    organization,
    admin,
    unitId,
    resident,
    guard,
    sendEvent,
    logEvent: async (body, caller) => (await sendEvent(body, caller)).body,
    createPass: overrides =>
      resident.call('createPass', { body: buildPassBody(server, overrides) }),
    revokePass: ({ id }) =>
      resident.call('updatePass', { params: { id }, body: { status: 'revoked' } }),
    checkCode: (code, direction = 'in') =>
      guard.call('validatePass', { body: { code, direction } }),
    listEvents: async query =>
      (await admin.call('listAccessEvents', { query: { limit: 200, ...query } })).items,
    listOnSiteVisitors: async () => (await admin.call('listOnSiteVisitors')).items,
    addDenylistEntry: (kind, value, note) =>
      admin.call('createDenylistEntry', { body: { kind, value, note } }),
    updateResident: body => admin.call('updateMember', { params: { id: resident.memberId }, body }),
    listPushes: (member, type) => listPushes(server, member, type),
  };
}

/** Registers a reader at a new access point. */
export async function createTestReader(admin, name = 'Lobby door') {
  const { id: accessPointId } = await admin.call('createAccessPoint', { body: { name } });
  const integration = await admin.call('createIntegration', {
    body: { name: `${name} reader`, type: 'card_reader', accessPointId },
  });
  const send = createEquipmentSender(admin.serverUrl, integration.apiKey);
  return {
    ...integration,
    send,
    requestDecision: async (kind, value, direction = 'in') =>
      (await send('decideAccess', { body: { kind, value, direction } })).body,
  };
}

export function createEquipmentSender(serverUrl, apiKey) {
  const caller = new ApiCaller(serverUrl);
  return (name, input = {}) =>
    caller.send(name, { ...input, headers: { 'x-api-key': apiKey, ...input.headers } });
}
