import { fileURLToPath } from 'node:url';
import {
  ConfigurationError,
  parseConfiguration,
  requireSetting,
  type Configuration,
} from './config';
import { createServer } from './createServer';
import { createDatabase, pingDatabase } from './database/createDatabase';
import { createMysqlDialect } from './database/createMysqlDialect';
import { createKannelSmsGateway } from './gateways/kannelSmsGateway';
import { createLocalFileStorage } from './gateways/localFileStorage';
import { connectRedis } from './gateways/redis';
import { createS3FileStorage } from './gateways/s3FileStorage';
import { createSmtpMailer } from './gateways/smtpMailer';
import { createSocketPushGateway } from './gateways/socketPushGateway';
import type { FileStorage } from './gateways/types';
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

async function createFileStorage(configuration: Configuration): Promise<FileStorage> {
  const { S3_BUCKET_URL, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = configuration;
  if (S3_BUCKET_URL) {
    return createS3FileStorage(S3_BUCKET_URL, {
      region: S3_REGION,
      accessKeyId: requireSetting(
        S3_ACCESS_KEY_ID,
        'S3_ACCESS_KEY_ID is required with S3_BUCKET_URL',
      ),
      secretAccessKey: requireSetting(
        S3_SECRET_ACCESS_KEY,
        'S3_SECRET_ACCESS_KEY is required with S3_BUCKET_URL',
      ),
    });
  }
  const directory = requireSetting(
    configuration.UPLOAD_DIRECTORY,
    'UPLOAD_DIRECTORY is required without S3_BUCKET_URL',
  );
  return attributeFailure(
    'UPLOAD_DIRECTORY is not a writable directory',
    createLocalFileStorage(directory),
  );
}

async function startServer(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const logger = createLogger(configuration.LOG_LEVEL);
  const fileStorage = await createFileStorage(configuration);
  const database = createDatabase(createMysqlDialect(configuration.DATABASE_URL));
  await attributeFailure(
    'DATABASE_URL names a database that cannot be opened',
    pingDatabase(database),
  );
  const redis = configuration.REDIS_URL ? connectRedis(configuration.REDIS_URL, logger) : undefined;
  const realtime = createRealtime(redis);

  const server = await createServer({
    database,
    logger,
    realtime,
    createRateLimiter: redis?.createRateLimiter,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    pushGateway: createSocketPushGateway(realtime),
    smsGateway:
      configuration.SMS_GATEWAY_URL === 'disabled'
        ? null
        : createKannelSmsGateway(configuration.SMS_GATEWAY_URL),
    fileStorage,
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
  process.exit(0);
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
