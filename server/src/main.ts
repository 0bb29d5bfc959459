import { fileURLToPath } from 'node:url';
import { ConfigurationError, parseConfiguration } from './config';
import { createServer } from './createServer';
import { createDatabase, pingDatabase } from './database/createDatabase';
import { createMysqlDialect } from './database/createMysqlDialect';
import { createKannelSmsGateway } from './gateways/kannelSmsGateway';
import { createLocalFileStorage } from './gateways/localFileStorage';
import { createSmtpMailer } from './gateways/smtpMailer';
import { createSocketPushGateway } from './gateways/socketPushGateway';
import { createLogger } from './logger';
import { createRealtime } from './realtime/createRealtime';
import { getErrorCode } from './utils/errors';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Attributes a start-up failure to the setting that caused it. */
async function attributeFailure<Result>(
  description: string,
  step: Promise<Result>,
): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    throw new ConfigurationError(`${description} (${getErrorCode(error) ?? 'unknown error'})`);
  }
}

async function startServer(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const logger = createLogger(configuration.LOG_LEVEL);
  const database = createDatabase(createMysqlDialect(configuration.DATABASE_URL));
  await attributeFailure(
    'DATABASE_URL names a database that cannot be opened',
    pingDatabase(database),
  );
  const realtime = createRealtime();

  const server = await createServer({
    database,
    logger,
    realtime,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    pushGateway: createSocketPushGateway(realtime),
    smsGateway:
      configuration.SMS_GATEWAY_URL === 'disabled'
        ? null
        : createKannelSmsGateway(configuration.SMS_GATEWAY_URL),
    fileStorage: await attributeFailure(
      'UPLOAD_DIRECTORY is not a writable directory',
      createLocalFileStorage(configuration.UPLOAD_DIRECTORY),
    ),
    publicUrl: configuration.PUBLIC_URL.origin,
    tls: configuration.TLS_CERT_FILE && {
      cert: configuration.TLS_CERT_FILE,
      key: configuration.TLS_KEY_FILE,
    },
    trustProxy: configuration.TRUST_PROXY,
    webDirectory: fileURLToPath(new URL('../../app/web/dist', import.meta.url)),
  });
  await attributeFailure(
    'HOST and PORT name an address that cannot be bound',
    server.listen({ host: configuration.HOST, port: configuration.PORT }),
  );

  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info('Shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await database.destroy();
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
