import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { hashSecret } from '../utils/secrets';
import { ApiError } from './ApiError';

/** `duration` is in seconds. */
const RATE_LIMITS = {
  /** Per client address, which a whole building can share. */
  unauthenticatedRequests: { points: 600, duration: 60 },
  /** Wrong passwords, reset codes or invite codes, per account and client address. */
  failedAttempts: { points: 10, duration: 15 * 60 },
  /** Per recipient address. */
  resetMails: { points: 5, duration: 15 * 60 },
};

type RateLimiter = Pick<RateLimiterAbstract, 'consume' | 'reward'>;
export type RateLimiters = Record<keyof typeof RATE_LIMITS, RateLimiter>;
export type RateLimiterFactory = (options: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiter;

export function createRateLimiters(
  createLimiter: RateLimiterFactory = options => new RateLimiterMemory(options),
): RateLimiters {
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      createLimiter({ keyPrefix: `gatefold:${name}`, ...limit }),
    ]),
  ) as RateLimiters;
}

/** Keys are hashed, so the store holds no e-mail or client address. */
export async function enforceRateLimit(limiter: RateLimiter, key: string): Promise<void> {
  try {
    await limiter.consume(hashSecret(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError('rate_limited', `Rate limit exceeded; retry after ${retryAfterSeconds} s`, {
      retryAfterSeconds,
      params: { count: Math.ceil(retryAfterSeconds / 60) },
    });
  }
}

/**
 * Runs `attempt`, which throws an `ApiError` for a wrong secret. The attempt is counted first and
 * refunded on success, so that concurrent guesses cannot pass the limit.
 */
export async function limitFailedAttempts<Result>(
  { failedAttempts }: RateLimiters,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await enforceRateLimit(failedAttempts, key);
  let isRefused = false;
  try {
    return await attempt();
  } catch (error) {
    isRefused = error instanceof ApiError;
    throw error;
  } finally {
    if (!isRefused) await failedAttempts.reward(hashSecret(key));
  }
}
