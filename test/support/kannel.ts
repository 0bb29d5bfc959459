import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { findFreePort, startServiceProcess } from '../../dev/childProcess';

const FAKESMSC_PATH = '/usr/lib/kannel/test/fakesmsc';

export const hasKannel = existsSync(FAKESMSC_PATH);

/** fakesmsc logs each part as URL-encoded UCS-2. */
function decodePart(encodedText) {
  const binaryText = encodedText
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(binaryText, 'latin1').swap16().toString('utf16le');
}

/** Runs Debian's bearerbox, smsbox and fakesmsc for loopback clients until the test ends. */
export async function startKannel(sendsmsUserSettings = '') {
  const directory = mkdtempSync(join(tmpdir(), 'gatefold-kannel-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const [adminPort, boxPort, smscPort, sendsmsPort] = await Promise.all(
    Array.from({ length: 4 }, findFreePort),
  );
  const configurationPath = join(directory, 'kannel.conf');
  writeFileSync(
    configurationPath,
    `group = core
admin-port = ${adminPort}
admin-interface = 127.0.0.1
admin-password = test
smsbox-port = ${boxPort}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${smscPort}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsmsPort}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = gatefold
password = test
${sendsmsUserSettings}
`,
  );

  for (const [name, port] of Object.entries({ bearerbox: boxPort, smsbox: sendsmsPort })) {
    const box = await startServiceProcess([`/usr/sbin/${name}`, configurationPath], {
      port,
      logPath: join(directory, `${name}.log`),
    });
    onTestFinished(() => box.stop('SIGKILL'));
  }
  const smsc = spawn(FAKESMSC_PATH, [
    '-H',
    '127.0.0.1',
    '-r',
    String(smscPort),
    '-m',
    '0',
    '1 2 text unused',
  ]);
  onTestFinished(() => void smsc.kill('SIGKILL'));
  let smscLog = '';
  smsc.stderr.on('data', chunk => (smscLog += chunk));

  return {
    sendsmsUrl: `http://127.0.0.1:${sendsmsPort}/cgi-bin/sendsms?username=gatefold&password=test&from=Gatefold`,
    /** The text of all parts that reached the SMS center, in the order of their headers. */
    readReceivedText: () =>
      [...smscLog.matchAll(/Got message \d+: <(.*)>/g)]
        .map(([, message]) => message)
        .sort()
        .map(message => decodePart(message.split(' ').at(-1)))
        .join(''),
  };
}
