import { destination, pino, type Logger } from 'pino';

/** Omits the message: database, mail and SMS errors quote addresses and row values in it. */
function serializeError(error: Error & { code?: unknown }): object {
  const stackFrames = error.stack?.split('\n').filter(line => line.startsWith('    at '));
  return { type: error.name, code: error.code, stack: stackFrames?.join('\n') };
}

export function createLogger(level: string): Logger {
  // Asynchronous writes merge the lines of concurrent requests. Pino flushes them at exit.
  return pino({ level, serializers: { err: serializeError } }, destination({ sync: false }));
}
