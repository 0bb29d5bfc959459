import { destination, pino, type Logger } from 'pino';

const BUFFER_SIZE_BYTES = 8192;
const FLUSH_INTERVAL_MS = 100;

/** Omits the message: database, mail and SMS errors quote addresses and row values in it. */
function serializeError(error: Error & { code?: unknown }): object {
  const stackFrames = error.stack?.split('\n').filter(line => line.startsWith('    at '));
  return { type: error.name, code: error.code, stack: stackFrames?.join('\n') };
}

export function createLogger(level: string): Logger {
  // Buffering saves a system call for most requests. Pino flushes the buffer at exit.
  return pino(
    { level, serializers: { err: serializeError } },
    destination({ sync: false, minLength: BUFFER_SIZE_BYTES, periodicFlush: FLUSH_INTERVAL_MS }),
  );
}
