import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createTemporaryDatabase } from '../../dev/database/temporaryDatabase';
import { startProductionServer } from '../../dev/productionServer';

/** A real SMTP server. `mode` is `up`, `down` (refuses) or `hanging` (never greets). */
async function startSmtpServer() {
  const state = { mode: 'up', mails: [] };
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onConnect: (_session, respond) =>
      state.mode !== 'hanging' && respond(state.mode === 'down' ? new Error('Unavailable') : null),
    async onData(stream, _session, respond) {
      state.mails.push(await simpleParser(stream));
      respond();
    },
  }).on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    listMails: recipient => state.mails.filter(mail => mail.to.text === recipient),
    close: () => smtp.close(),
  });
}

/** Answers as Kannel's `sendsms` does, with the same modes as the SMTP server. */
async function startSmsServer() {
  const state = { mode: 'up', messages: [] };
  const listener = createServer((request, response) => {
    if (state.mode === 'down') request.destroy();
    if (state.mode !== 'up') return;
    state.messages.push(Object.fromEntries(new URLSearchParams(request.url.split('?')[1])));
    response.writeHead(202).end('0: Accepted for delivery');
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(state, {
    url: `http://127.0.0.1:${listener.address().port}/cgi-bin/sendsms`,
    close: () => listener.close().closeAllConnections(),
  });
}

/** An empty MySQL database with mail and SMS servers, for running the production build. */
export async function createDeployment(databaseServerUrl = process.env.DATABASE_URL) {
  const directory = await mkdtemp(join(tmpdir(), 'gatefold-'));
  const [database, smtp, sms] = await Promise.all([
    createTemporaryDatabase(databaseServerUrl),
    startSmtpServer(),
    startSmsServer(),
  ]);
  const servers = [];

  return {
    directory,
    databaseUrl: database.url,
    smtp,
    sms,
    async startServer(settings = {}) {
      const server = await startProductionServer(directory, {
        DATABASE_URL: database.url,
        SMTP_URL: smtp.url,
        SMS_GATEWAY_URL: sms.url,
        ...settings,
      });
      servers.push(server);
      return server;
    },
    async removeDeployment() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      smtp.close();
      sms.close();
      await Promise.all([database.dropDatabase(), rm(directory, { recursive: true })]);
    },
  };
}
