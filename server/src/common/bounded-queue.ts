import pLimit from 'p-limit';
import { ApiError } from './api-error';

interface QueueSize {
  running: number;
  waiting: number;
}

/** Runs few costly jobs at once, and refuses more when the line is long. */
export function boundedQueue({ running, waiting }: QueueSize) {
  const limit = pLimit(running);
  return async <Result>(job: () => Promise<Result>): Promise<Result> => {
    if (limit.pendingCount < waiting) return limit(job);
    throw new ApiError('slow_down', {
      message: 'The server is busy. Please try again shortly',
      retryAfterSeconds: 5,
    });
  };
}
