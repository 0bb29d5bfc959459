import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { isPortOpen } from '../../dev/childProcess';
import { TEST_EMAIL_DOMAIN, TEST_PASSWORD } from '../../dev/testLogins';
import { hasMysql, signUpUser } from '../support/api';
import { createDeployment } from '../support/production';
import { createCertificate, sendHttpsRequest } from '../support/tls';

test.each(['server/dist', 'app/web/dist/assets'])(
  '%s holds no test login and nothing from dev/',
  directory => {
    const names = readdirSync(directory).filter(name => name.endsWith('.js'));
    expect(names.length).toBeGreaterThan(0);
    const markers = [
      TEST_EMAIL_DOMAIN,
      TEST_PASSWORD,
      'deviceSimulator',
      'pressVolumeDown',
      'FakePushGateway',
      'libsql',
      '../dev/',
    ];
    for (const name of names) {
      const source = readFileSync(join(directory, name), 'utf8');
      expect(
        markers.filter(marker => source.includes(marker)),
        name,
      ).toEqual([]);
    }
  },
);

describe.skipIf(!hasMysql)('npm start', () => {
  let deployment;
  beforeAll(async () => void (deployment = await createDeployment()));
  afterAll(() => deployment.removeDeployment());

  test.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'postgres://user:secret@localhost/gatefold'],
    ['SMTP_URL', ' '],
    ['MAIL_FROM', 'Gatefold'],
    ['PUBLIC_URL', 'gatefold.test'],
    ['PUBLIC_URL', 'http://gatefold.test'],
    ['PUBLIC_URL', 'https://gatefold.test'],
    ['SMS_GATEWAY_URL', undefined],
    ['HOST', '0.0.0.0'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
    ['TLS_CERT_FILE', 'missing.pem'],
    ['UPLOAD_DIRECTORY', undefined],
    ['UPLOAD_DIRECTORY', 'package.json'],
    ['REDIS_URL', 'localhost'],
  ])('exits with one line that names %s when it is %j', async (name, value) => {
    const error = await deployment.startServer({ [name]: value }).catch(failure => failure);
    expect(error.exitCode).toBe(1);
    expect(error.message).toMatch(new RegExp(`^${name} [^\\n]+\\n$`));
    expect(error.message).not.toContain('secret');
  });

  test('exits with one line when the database does not exist', async () => {
    const url = Object.assign(new URL(deployment.databaseUrl), {
      pathname: '/gatefold_temporary_missing',
    });
    await expect(deployment.startServer({ DATABASE_URL: url.href })).rejects.toThrow(
      /^DATABASE_URL .*ER_BAD_DB_ERROR\)\n$/,
    );
  });

  test('serves the browser build, sends mail by SMTP, logs no secret and stops cleanly', async () => {
    const server = await deployment.startServer();
    const page = await fetch(`${server.url}/visitors/new`);
    expect(page.headers.get('content-security-policy')).toContain("script-src 'self'");
    const script = await fetch(server.url + /src="(\/assets\/[^"]+)"/.exec(await page.text())[1]);
    expect(script.headers.get('cache-control')).toContain('immutable');
    expect(script.headers.get('content-encoding')).toMatch(/gzip|br/);
    // V8 ignores this compile hint unless it precedes all code.
    expect((await script.text()).split('\n', 1)).toEqual(['//# allFunctionsCalledOnLoad']);

    const caller = await signUpUser(server, { language: 'es' });
    const { email } = caller.user;
    await caller.call('requestPasswordReset', { body: { email } });
    await expect
      .poll(() => deployment.smtp.listMails(email))
      .toMatchObject([{ subject: expect.stringContaining('contraseña') }]);

    expect(await server.stop('SIGTERM')).toBe(0);
    const logEntries = server
      .readLog()
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(logEntries).toContainEqual(
      expect.objectContaining({ route: '/api/v1/auth/sign-up', status: 201 }),
    );
    expect(
      [caller.token, email, TEST_PASSWORD].filter(secret => server.readLog().includes(secret)),
    ).toEqual([]);
  });

  test('answers a keep-alive request that is in progress at SIGTERM, and then stops cleanly', async () => {
    const server = await deployment.startServer();
    const signIn = request(`${server.url}/api/v1/auth/sign-in`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(signIn, 'continue');
    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => isPortOpen(server.port)).toBe(false);

    signIn.end(JSON.stringify({ email: `nobody@${TEST_EMAIL_DOMAIN}`, password: TEST_PASSWORD }));
    const [response] = await once(signIn, 'response');
    expect(response.resume().statusCode).toBe(401);
    expect(await exitCode).toBe(0);
  });

  test('serves HTTPS with TLS_CERT_FILE and TLS_KEY_FILE', async () => {
    const { certificatePath, keyPath, ca } = createCertificate(deployment.directory);
    const { port } = await deployment.startServer({
      TLS_CERT_FILE: certificatePath,
      TLS_KEY_FILE: keyPath,
      PUBLIC_URL: 'https://gatefold.test',
    });

    expect((await sendHttpsRequest(`https://127.0.0.1:${port}/health`, { ca })).status).toBe(200);
  });

  test("serves an openapi.json that passes Redocly's linter", async () => {
    const { url } = await deployment.startServer();
    const env = {
      ...process.env,
      REDOCLY_TELEMETRY: 'off',
      REDOCLY_SUPPRESS_UPDATE_NOTICE: 'true',
    };
    const report = execFileSync(
      'node_modules/.bin/redocly',
      ['lint', '--format=json', '--skip-rule=info-license', `${url}/api/v1/openapi.json`],
      { env, stdio: 'pipe' },
    );
    expect(JSON.parse(report).problems).toEqual([]);
  });
});
