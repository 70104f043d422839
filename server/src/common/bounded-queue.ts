import pLimit from 'p-limit';
import { ApiError } from './api-error';

interface QueueSize {
  running: number;
  waiting: number;
}

/** Limits how many costly jobs run at once, and refuses new ones while too many are waiting. */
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

/** A `boundedQueue` for each key, kept only while it has jobs. */
export function boundedQueuePerKey(size: QueueSize) {
  const queues = new Map<
    string,
    { run: ReturnType<typeof boundedQueue>; jobs: number }
  >();
  return async <Result>(
    key: string,
    job: () => Promise<Result>,
  ): Promise<Result> => {
    const queue = queues.get(key) ?? { run: boundedQueue(size), jobs: 0 };
    queues.set(key, queue);
    queue.jobs++;
    try {
      return await queue.run(job);
    } finally {
      if (--queue.jobs === 0) queues.delete(key);
    }
  };
}
