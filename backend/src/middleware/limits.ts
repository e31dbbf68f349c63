/** A route request is about 200 bytes. */
export const MAX_BODY_BYTES = 4096;

/**
 * The app gives up after 10 s, so a request's longest waits add up to less: for its turn, for a
 * database connection, and for the database's answer.
 */
export const MAX_QUEUE_MS = 3000;
export const CONNECT_TIMEOUT_MS = 2000;
export const QUERY_TIMEOUT_MS = 4000;

export const RETRY_AFTER_SECONDS = 2;

/** A pan asks for dozens of tiles, and a trip stores up to 2,000 for use offline. */
export const TILES_PER_CALL = 10;

export interface Capacity {
  running: number;
  waiting: number;
  /** `MAX_QUEUE_MS` unless given. */
  maxWaitMs?: number;
}

export const PLACES_CAPACITY: Capacity = { running: 8, waiting: 400 };

/** Enough for the running searches, the tile makers and a health check, so that none waits. */
export const POOL_CONNECTIONS = 16;

/** Valhalla runs on libuv's threads. One is left free for zipping searches and for health checks. */
export function routesCapacity(threadPoolSize: number): Capacity {
  const running = Math.max(1, threadPoolSize - 1);
  return { running, waiting: running * 40 };
}
