import { expect, onTestFinished, test } from 'vitest';
import { findExecutable } from '../../dev/findExecutable';
import { hasMysql, runConcurrently } from '../support/api';
import { createDeployment } from '../support/production';
import { startMysql } from '../support/services';
import { admitVisitor, buildEntryBody, buildPassBody, createGateScenario } from './gateScenario';

test.skipIf(!hasMysql || !findExecutable('mysqld'))(
  'answers 503 while MySQL restarts under load, then recovers by itself',
  async () => {
    const mysql = await startMysql();
    onTestFinished(mysql.remove);
    const deployment = await createDeployment(`mysql://root@127.0.0.1:${mysql.port}/`);
    onTestFinished(deployment.removeDeployment);
    const scenario = await createGateScenario(await deployment.startServer());
    const { guard, resident } = scenario;

    const statuses = new Set();
    let isWriting = true;
    const writers = runConcurrently(8, async () => {
      while (isWriting) {
        const { status, body: pass } = await resident.send('createPass', { body: buildPassBody() });
        statuses.add(status);
        if (status === 201)
          statuses.add(
            (await guard.send('createAccessEvent', { body: buildEntryBody(pass) })).status,
          );
      }
    });
    const getHealthStatus = async () => (await guard.sendRequest('GET', '/health')).status;

    for (const signal of ['SIGTERM', 'SIGKILL']) {
      await admitVisitor(scenario);
      await mysql.process.stop(signal);
      expect(await getHealthStatus()).toBe(503);
      await mysql.start();
      await expect.poll(getHealthStatus).toBe(200);
    }
    isWriting = false;
    await writers;

    expect([...statuses].sort()).toEqual([201, 503]);
    expect(await admitVisitor(scenario)).toBe('allowed');
    await resident.call('createSosAlert', { body: { trigger: 'button' } });
    await expect.poll(() => deployment.sms.messages).toHaveLength(1);
  },
);
