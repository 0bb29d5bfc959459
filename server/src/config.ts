import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import * as z from 'zod';
import { isLoopbackHost } from './utils/network';

/** Its message is one line that names the variable, and never holds the value. */
export class ConfigurationError extends Error {}

const createUrlSchema = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be a URL such as ${example}` });

const fileContentSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue('must be the path of a readable file');
    return z.NEVER;
  }
});

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^mysql$/, 'mysql://user:password@host:3306/database').refine(
    url => !URL.canParse(url) || new URL(url).pathname.length > 1,
    'must end with a database name',
  ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an e-mail address'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://gatefold.example.com')
    .transform(url => new URL(url))
    .refine(url => url.pathname === '/', 'must not have a path'),
  SMS_GATEWAY_URL: z.union(
    [z.literal('disabled'), z.url({ protocol: /^https?$/ })],
    'must be a Kannel-compatible sendsms URL, or "disabled"',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TLS_CERT_FILE: fileContentSchema.optional(),
  TLS_KEY_FILE: fileContentSchema.optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .refine(
      addresses => addresses.every(address => isIP(address.replace(/\/\d{1,3}$/, ''))),
      "must list the TLS proxy's IP addresses or subnets, separated by commas",
    )
    .optional(),
  UPLOAD_DIRECTORY: z.string().optional(),
  S3_BUCKET_URL: createUrlSchema(/^https?$/, 'https://storage.example.com/bucket').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  REDIS_URL: createUrlSchema(/^rediss?$/, 'redis://host:6379').optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
});

export type Configuration = z.output<typeof environmentSchema>;

function isValidKeyPair(cert: Buffer, key: Buffer | undefined): boolean {
  try {
    createSecureContext({ cert, key });
    return true;
  } catch {
    return false;
  }
}

function findTransportError(configuration: Configuration): string | undefined {
  const { HOST, PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY } = configuration;
  if (TLS_CERT_FILE && !TLS_KEY_FILE) return 'TLS_KEY_FILE is required with TLS_CERT_FILE';
  if (TLS_KEY_FILE && !TLS_CERT_FILE) return 'TLS_CERT_FILE is required with TLS_KEY_FILE';
  if (TLS_CERT_FILE && !isValidKeyPair(TLS_CERT_FILE, TLS_KEY_FILE)) {
    return 'TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key';
  }
  if (PUBLIC_URL.protocol === 'http:' && !isLoopbackHost(PUBLIC_URL.hostname)) {
    return 'PUBLIC_URL must use https unless its host is a loopback address';
  }
  if (TLS_CERT_FILE || TRUST_PROXY) return undefined;
  const requirement = 'requires TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY';
  if (PUBLIC_URL.protocol === 'https:') return `PUBLIC_URL with https ${requirement}`;
  return isLoopbackHost(HOST) ? undefined : `HOST with a non-loopback address ${requirement}`;
}

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = environmentSchema.safeParse(values);
  if (!result.success) {
    const [issue] = result.error.issues;
    const name = String(issue?.path[0]);
    throw new ConfigurationError(`${name} ${values[name] ? issue?.message : 'is required'}`);
  }
  const transportError = findTransportError(result.data);
  if (transportError) throw new ConfigurationError(transportError);
  return result.data;
}

/** For a variable that is required only together with, or in the absence of, another. */
export function requireSetting(value: string | undefined, message: string): string {
  if (value === undefined) throw new ConfigurationError(message);
  return value;
}
