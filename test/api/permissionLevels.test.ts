import { beforeEach, describe, expect, test } from 'vitest';
import { createTestMember, setUpTestServer, signUpUser } from '../support/api';
import { buildPassBody, createGateFixture } from '../support/gate';
import { createOrganizationClient } from '../support/publicApi';

const LEVELS = [undefined, 'read', 'write', 'admin'];

const server = setUpTestServer();
let gate, admin;

beforeEach(async () => {
  gate = await createGateFixture(server);
  admin = createOrganizationClient(gate.admin);
});

const createId = async (path, body) => (await admin.createRecord(path, body)).id;

/** Each row has the lowest level that may send the request, the request and its body. */
const REQUEST_BUILDERS = {
  organization: async () => [
    ['read', `GET /units/${gate.unitId}`],
    ['read', 'GET /locations'],
    ['write', 'POST /units', { label: 'B-1' }],
    ['write', 'POST /locations', { name: 'Gate', lat: 1, lng: 1 }],
    ['admin', 'PATCH', { modules: [] }],
    ['admin', 'POST /roles', { name: 'Guest', permissions: {} }],
    ['admin', 'GET /audit-events'],
  ],

  async members() {
    const roleId = await createId('/roles', { name: 'Guest', permissions: {} });
    const { id, inviteCode } = await admin.createRecord('/members', { roleId });
    await (await signUpUser(server)).call('joinOrganization', { body: { inviteCode } });
    return [
      ['read', 'GET /members'],
      ['write', 'POST /members', { roleId }],
      ['write', `PATCH /members/${id}`, { status: 'active' }],
      [
        'admin',
        `PATCH /members/${id}`,
        { roleId: await createId('/roles', { name: 'Visitor', permissions: {} }) },
      ],
      ['admin', `PATCH /members/${id}`, { status: 'suspended' }],
      ['admin', `DELETE /members/${id}`],
      ['admin', 'GET /deletion-requests'],
    ];
  },

  async sos() {
    const id = await createId('/sos-alerts', { trigger: 'screen' });
    return [
      [undefined, 'POST /sos-alerts', { trigger: 'screen' }],
      ['read', `GET /sos-alerts/${id}`],
      ['write', `PATCH /sos-alerts/${id}`, { status: 'acknowledged' }],
      ['admin', `PUT /sos-alerts/${id}/responder`, { responderId: gate.guard.memberId }],
    ];
  },

  async visitors() {
    const { id } = await gate.createPass();
    return [
      ['read', 'GET /passes'],
      ['write', 'POST /passes', buildPassBody(server)],
      ['admin', `GET /passes/${id}`],
      ['admin', `PATCH /passes/${id}`, { status: 'revoked' }],
    ];
  },

  async gate() {
    const { code } = await gate.createPass();
    return [
      ['read', 'GET /access-events'],
      ['read', 'GET /on-site-visitors'],
      ['read', `GET /units/${gate.unitId}`],
      ['write', 'POST /pass-validations', { code, direction: 'in' }],
      ['write', 'POST /access-events', { code, direction: 'in', decision: 'allow' }],
      ['admin', 'POST /denylist-entries', { kind: 'plate', value: 'ABC123' }],
      ['admin', 'GET /access-events.csv'],
    ];
  },

  async access({ memberId }) {
    const ownId = await createId('/credentials', { memberId, kind: 'card', value: '1' });
    const otherId = await createId('/credentials', {
      memberId: admin.memberId,
      kind: 'card',
      value: '2',
    });
    return [
      ['read', `GET /credentials/${ownId}`],
      ['write', `POST /credentials/${ownId}/loss-report`],
      ['admin', `GET /credentials/${otherId}`],
      ['admin', `POST /credentials/${otherId}/loss-report`],
      ['admin', 'POST /credentials', { memberId, kind: 'card', value: '3' }],
      ['admin', 'POST /access-points', { name: 'Lobby' }],
    ];
  },

  async integrations() {
    const body = { name: 'Tank', type: 'sensor' };
    const id = await createId('/integrations', body);
    return [
      ['read', 'GET /integrations'],
      ['read', `GET /integrations/${id}/events`],
      ['write', 'POST /integrations', body],
      ['admin', `POST /integrations/${id}/key-rotation`, {}],
      ['admin', `PATCH /integrations/${id}`, { status: 'revoked' }],
    ];
  },
};

describe.each(Object.keys(REQUEST_BUILDERS))('a custom role with only %s', key => {
  test.each(LEVELS)(
    'at level %s may send the requests of that level and no higher',
    async level => {
      const client = createOrganizationClient(
        await createTestMember(gate.organization, { permissions: { [key]: level } }),
      );
      for (const [requiredLevel, request, body] of await REQUEST_BUILDERS[key](client)) {
        const isGranted = LEVELS.indexOf(level) >= LEVELS.indexOf(requiredLevel);
        expect((await client.send(request, body)).status, request).toBeOneOf(
          isGranted ? [200, 201, 204] : [403, 404],
        );
      }
    },
  );
});
