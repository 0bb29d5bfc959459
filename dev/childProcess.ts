import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const PORT_POLL_INTERVAL_MS = 50;

export type ServiceProcess = {
  child: ChildProcess;
  readLog(): string;
  /** Resolves to the exit code, which is null after a signal that the process did not handle. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Resolves when the process accepts connections on loopback, and rejects with its log if it exits first. */
export async function startServiceProcess(
  [command, ...args]: [string, ...string[]],
  { port, logPath, env }: { port: number; logPath: string; env?: NodeJS.ProcessEnv },
): Promise<ServiceProcess> {
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(command, args, { env, stdio: ['ignore', logDescriptor, logDescriptor] });
  closeSync(logDescriptor);
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'exit').finally(() => process.off('exit', killChild));
  const readLog = (): string => readFileSync(logPath, 'utf8');

  while (!(await isPortOpen(port))) {
    if (child.exitCode !== null || child.signalCode)
      throw Object.assign(new Error(readLog()), { exitCode: child.exitCode });
    await setTimeout(PORT_POLL_INTERVAL_MS);
  }
  return {
    child,
    readLog,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
