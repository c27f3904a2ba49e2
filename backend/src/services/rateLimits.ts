import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import { AppError } from '../core/errors';
import type { AppContext } from './context';

interface RateLimit {
  points: number;
  /** The window, in seconds. */
  duration: number;
  description: string;
}

const SIGN_IN_LIMITS = {
  codeRequest: {
    points: 5,
    duration: 600,
    description: 'codes per e-mail address in 10 minutes',
  },
  wrongCode: {
    points: 15,
    duration: 86_400,
    description: 'wrong codes per e-mail address in a day',
  },
  wrongPassword: {
    points: 15,
    duration: 86_400,
    description: 'wrong passwords per e-mail address in a day',
  },
  signInCall: {
    points: 60,
    duration: 300,
    description: 'sign-in calls per client address in 5 minutes',
  },
} satisfies Record<string, RateLimit>;

const WRITE_LIMIT: RateLimit = {
  points: 600,
  duration: 60,
  description: 'writes per account in a minute',
};

type SignInLimitName = keyof typeof SIGN_IN_LIMITS;

const consumePoint = async (
  limiter: RateLimiterAbstract,
  limit: RateLimit,
  key: string,
): Promise<void> => {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      throw new AppError(
        'rate_limited',
        `The limit is ${limit.points} ${limit.description}`,
        {
          retryAfterSeconds: Math.max(
            1,
            Math.ceil(rejection.msBeforeNext / 1000),
          ),
        },
      );
    }
    throw rejection;
  }
};

// Sign-in counters are stored in PostgreSQL, so that all instances share them.
const createSignInLimiter = (
  context: AppContext,
  name: SignInLimitName,
): RateLimiterPostgres =>
  new RateLimiterPostgres({
    ...SIGN_IN_LIMITS[name],
    keyPrefix: name,
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

/** Counts one use by `subject`, an e-mail or IP address that is stored only as a keyed hash. */
export const consumeSignInLimit = (
  context: AppContext,
  name: SignInLimitName,
  subject: string,
): Promise<void> =>
  consumePoint(
    createSignInLimiter(context, name),
    SIGN_IN_LIMITS[name],
    context.tokenCodec.hashSecret(subject),
  );

export const refundSignInLimit = async (
  context: AppContext,
  name: SignInLimitName,
  subject: string,
): Promise<void> => {
  await createSignInLimiter(context, name).reward(
    context.tokenCodec.hashSecret(subject),
  );
};

/** Creates the write limiter. It counts in this instance's memory, which saves a commit per write. */
export const createWriteLimiter = (): ((userId: string) => Promise<void>) => {
  const limiter = new RateLimiterMemory(WRITE_LIMIT);
  return userId => consumePoint(limiter, WRITE_LIMIT, userId);
};
