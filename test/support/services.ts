import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { findFreePort, startServiceProcess } from '../../dev/childProcess';

/** A program with its own directory and loopback port, which a test can stop and start again. */
async function startService(name, buildCommand) {
  const directory = mkdtempSync(join(tmpdir(), `gatefold-${name}-`));
  const port = await findFreePort();
  const command = await buildCommand(directory, port);
  const service = {
    port,
    directory,
    process: undefined,
    async start() {
      service.process = await startServiceProcess(command, {
        port,
        logPath: join(directory, 'output.log'),
      });
    },
    async remove() {
      await service.process.stop('SIGKILL');
      rmSync(directory, { recursive: true });
    },
  };
  await service.start();
  return service;
}

export function startValkey() {
  return startService('valkey', (directory, port) => [
    'valkey-server',
    '--bind',
    '127.0.0.1',
    '--port',
    String(port),
    '--dir',
    directory,
    '--save',
    '',
  ]);
}

export function startMysql() {
  return startService('mysql', (directory, port) => {
    const options = [
      '--no-defaults',
      `--user=${userInfo().username}`,
      `--datadir=${directory}/data`,
      '--innodb-flush-method=nosync',
    ];
    execFileSync('mysqld', [...options, '--initialize-insecure'], { stdio: 'pipe' });
    return [
      'mysqld',
      ...options,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      `--socket=${directory}/mysql.sock`,
      '--mysqlx=OFF',
      '--skip-log-bin',
    ];
  });
}

/** `buildServerBlock` receives the port to listen on. */
export function startNginx(buildServerBlock) {
  return startService('nginx', (directory, port) => {
    const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
      name => `${name}_temp_path ${directory}/${name};`,
    );
    writeFileSync(
      `${directory}/nginx.conf`,
      `daemon off; master_process off; pid ${directory}/nginx.pid; events {}
      http { access_log off; ${temporaryPaths.join(' ')} ${buildServerBlock(port)} }`,
    );
    return ['nginx', '-e', 'stderr', '-c', `${directory}/nginx.conf`];
  });
}

export const S3_CREDENTIALS = {
  accessKeyId: 'test-access-key',
  secretAccessKey: 'test-secret-key',
  region: 'us-east-1',
};

export function startSeaweedFs() {
  return startService('seaweedfs', async (directory, port) => {
    const credentials = [
      { accessKey: S3_CREDENTIALS.accessKeyId, secretKey: S3_CREDENTIALS.secretAccessKey },
    ];
    writeFileSync(
      `${directory}/s3.json`,
      JSON.stringify({ identities: [{ name: 'gatefold', credentials, actions: ['Admin'] }] }),
    );
    const portNames = [
      'master.port',
      'master.port.grpc',
      'volume.port',
      'volume.port.grpc',
      'filer.port',
      'filer.port.grpc',
      's3.port.grpc',
    ];
    const portOptions = await Promise.all(
      portNames.map(async portName => `-${portName}=${await findFreePort()}`),
    );
    return [
      'weed',
      `-logdir=${directory}`,
      'server',
      `-dir=${directory}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=16',
      '-volume.max=30',
      `-filer.localSocket=${directory}/filer.sock`,
      `-s3.localSocket=${directory}/s3.sock`,
      '-s3',
      `-s3.config=${directory}/s3.json`,
      `-s3.port=${port}`,
      '-s3.port.iceberg=0',
      ...portOptions,
    ];
  });
}
