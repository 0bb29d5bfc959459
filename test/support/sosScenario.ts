import { randomInt } from 'node:crypto';
import { createTestMember, createTestOrganization, createTestUnit } from '../../dev/factories';
import { listPushes } from './notifications';

/** An organization with its own on-duty phone, a resident of A-3 and a guard. */
export async function createSosScenario(server, settings = {}) {
  const onDutyPhone = `+999${randomInt(1e9, 1e10)}`;
  const organization = await createTestOrganization(server, {
    onDutyPhone,
    emergencyNumber: '911',
    ...settings,
  });
  const resident = await createTestMember(organization, 'resident', {
    fullName: 'María Gómez',
    phone: '+12025550142',
    unitId: await createTestUnit(organization, 'A-3'),
  });
  const guard = await createTestMember(organization, 'security', { fullName: 'Carlos Díaz' });

  return {
    organization,
    resident,
    guard,
    /** Waits for the jobs, because advancing the clock would expire the lease of a running job. */
    async raiseAlert(body = {}) {
      const alert = await resident.call('createSosAlert', { body: { trigger: 'button', ...body } });
      await server.runDueJobs();
      return alert;
    },
    listAlerts: async (query = {}) => (await guard.call('listSosAlerts', { query })).items,
    async listSmsTexts() {
      await server.runDueJobs();
      return server.smsGateway.sentMessages
        .filter(sms => sms.to === onDutyPhone)
        .map(sms => sms.text);
    },
    async listPushTypes(member = guard) {
      return (await listPushes(server, member, 'sos.')).map(push => push.type);
    },
  };
}

/** Resolves to the response, whatever its status. */
export function sendAlertStatus(caller, { id }, status, resolvedNote) {
  return caller.send('updateSosAlert', { params: { id }, body: { status, resolvedNote } });
}

export async function expireSessions(server, caller) {
  await server.database
    .updateTable('sessions')
    .set({ lastActiveAt: new Date('2020-01-01') })
    .where('userId', '=', caller.user.id)
    .execute();
}
