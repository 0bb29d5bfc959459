import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import type { RateLimiterFactory } from '../http/rateLimits';
import type { ClusterLink } from '../realtime/createRealtime';

const COMMAND_TIMEOUT_MS = 1000;
const HEALTH_CHECK_INTERVAL_MS = 3000;

/** The socket.io adapter does not handle a rejected `publish`, which would end the process. */
class Publisher extends Redis {
  override publish(channel: string | Buffer, message: string | Buffer): Promise<number> {
    return super.publish(channel, message).catch(() => {
      this.emit('publishFailure');
      return 0;
    });
  }
}

/** No request depends on Redis: during an outage, rate limits count per process and consoles poll. */
export function connectRedis(
  redisUrl: string,
  logger: Logger,
): ClusterLink & { createRateLimiter: RateLimiterFactory } {
  const publisher = new Publisher(redisUrl, {
    commandTimeout: COMMAND_TIMEOUT_MS,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
  });
  // Subscriptions wait for the connection, however long it takes.
  const subscriber = new Redis(redisUrl, { maxRetriesPerRequest: null });
  let wasInterrupted = false;
  const recordInterruption = (): void => void (wasInterrupted = true);
  for (const client of [publisher, subscriber])
    client.on('error', recordInterruption).on('close', recordInterruption);
  publisher.on('publishFailure', recordInterruption);

  return {
    adapter: createAdapter(publisher, subscriber, { key: 'gatefold' }),
    createRateLimiter: options =>
      new RateLimiterRedis({
        ...options,
        storeClient: publisher,
        insuranceLimiter: new RateLimiterMemory(options),
      }),
    subscribeToOutages(listener) {
      async function checkHealth(): Promise<void> {
        const isHealthy =
          subscriber.status === 'ready' &&
          (await publisher.ping().then(
            () => true,
            () => false,
          ));
        if (!isHealthy) logger.error('REDIS_URL is unreachable');
        if (!isHealthy || wasInterrupted) listener();
        wasInterrupted = !isHealthy;
      }
      setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS).unref();
    },
  };
}
