import { expect, onTestFinished, test } from 'vitest';
import { connectSocket, hasMysql, runConcurrently } from '../support/api';
import { createDeployment } from '../support/production';
import { admitVisitor, createGateScenario } from './gateScenario';

test.skipIf(!hasMysql).each(['down', 'hanging'])(
  'SOS and the gate work while SMTP and the SMS gateway are %s',
  async mode => {
    const deployment = await createDeployment();
    onTestFinished(deployment.removeDeployment);
    const scenario = await createGateScenario(await deployment.startServer());
    const { organization, guard, resident } = scenario;
    const guardSocket = await connectSocket(guard);

    deployment.smtp.mode = deployment.sms.mode = mode;
    // More invitations than the mail queue runs at once.
    await runConcurrently(10, index =>
      organization.admin.call('inviteMember', {
        body: { roleId: organization.roleIds.resident, email: `invitee${index}@gatefold.test` },
      }),
    );
    const alert = await resident.call('createSosAlert', { body: { trigger: 'button' } });
    await expect
      .poll(() => guardSocket.listEvents('notification.created'))
      .toContainEqual(expect.objectContaining({ recordId: alert.id }));
    expect(await admitVisitor(scenario)).toBe('allowed');
    expect(deployment.sms.messages).toEqual([]);

    deployment.smtp.mode = deployment.sms.mode = 'up';
    await expect
      .poll(() => deployment.sms.messages, { timeout: 60_000 })
      .toMatchObject([{ to: '+12025550100' }]);
    await expect
      .poll(() => deployment.smtp.mails.filter(mail => mail.to.text.startsWith('invitee')), {
        timeout: 60_000,
      })
      .toHaveLength(10);
  },
);
