import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { openLocalDatabase } from '../../dev/startLocalServer';
import { createTestMember, hasMysql, runConcurrently } from '../support/api';
import { createDeployment } from '../support/production';
import { createTestPhone } from '../support/runtime';
import { buildEntryBody, buildPassBody, createGateScenario } from './gateScenario';

const KILL_COUNT = 20;

/** Repeats a request whose connection failed, as the app does. */
async function callUntilAnswered(caller, routeName, body) {
  for (;;) {
    const response = await caller.send(routeName, { body }).catch(() => setTimeout(50));
    if (!response) continue;
    expect([200, 201]).toContain(response.status);
    return response.body;
  }
}

test.skipIf(!hasMysql)(
  'keeps every acknowledged write once, and every SOS push and SMS, across 20 kills',
  async () => {
    const deployment = await createDeployment();
    onTestFinished(deployment.removeDeployment);
    let server = await deployment.startServer();
    const { organization, unitId, guard, resident } = await createGateScenario(server);
    const senders = await runConcurrently(KILL_COUNT, index =>
      createTestMember(organization, 'resident', { fullName: `Sender ${100 + index}` }),
    );

    const guardPhone = await createTestPhone(guard);
    const displayedTexts = [];
    guardPhone.services.notificationPresenter.displayNotification = async ({ title, body }) =>
      void displayedTexts.push(`${title} ${body}`);
    await guardPhone.startApp();

    const expectedIds = { passes: [], accessEvents: [], ledgerEntries: [], sosAlerts: [] };
    let isWriting = true;
    const writers = runConcurrently(4, async () => {
      while (isWriting) {
        const pass = await callUntilAnswered(resident, 'createPass', buildPassBody());
        const event = await callUntilAnswered(guard, 'createAccessEvent', buildEntryBody(pass));
        const charge = {
          id: randomUUID(),
          unitId,
          kind: 'charge',
          amount: '1.00',
          description: 'Dues',
          date: '2027-01-01',
        };
        const entry = await callUntilAnswered(organization.admin, 'createLedgerEntry', charge);
        expect(event.result).toBe('allowed');
        expectedIds.passes.push(pass.id);
        expectedIds.accessEvents.push(event.id);
        expectedIds.ledgerEntries.push(entry.id);
      }
    });

    for (const [index, sender] of senders.entries()) {
      await setTimeout(200);
      const alert = callUntilAnswered(sender, 'createSosAlert', {
        id: randomUUID(),
        trigger: 'button',
      });
      // Half of the kills interrupt the request, and the others follow its commit at once.
      await (index % 2 === 0 ? setTimeout(index * 2) : alert);
      await server.stop('SIGKILL');
      server = await deployment.startServer({ PORT: String(server.port) });
      expectedIds.sosAlerts.push((await alert).id);
      guardPhone.scheduler.advanceTime(15_000);
    }
    isWriting = false;
    await writers;

    const database = openLocalDatabase(deployment.databaseUrl);
    onTestFinished(() => database.destroy());
    for (const [table, ids] of Object.entries(expectedIds)) {
      const rows = await database.selectFrom(table).select('id').execute();
      expect(rows.map(row => row.id).sort(), table).toEqual(ids.sort());
    }
    const { balance } = await organization.admin.call('getUnitLedger', { params: { id: unitId } });
    expect(balance).toBe(`-${expectedIds.ledgerEntries.length}.00`);

    const listMissingNames = texts =>
      senders
        .map(sender => sender.user.fullName)
        .filter(name => !texts.some(text => text.includes(name)));
    await expect
      .poll(() => listMissingNames(deployment.sms.messages.map(message => message.text)))
      .toEqual([]);
    await expect.poll(() => listMissingNames(displayedTexts)).toEqual([]);
  },
);
