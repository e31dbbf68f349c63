import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

/** Close it with `db.$client.end()`. */
export type Database = NodePgDatabase & { $client: pg.Pool };

const CONNECT_TIMEOUT_MS = 5000;

/** A pool that connects on first use, and again after the server has been away. */
export function openDatabase(url: string, poolOptions: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // PostGIS functions have costs that set off the JIT, which takes longer than our queries.
    // They also set off parallel plans, with which one tile would take cores from routing.
    options: "-c jit=off -c max_parallel_workers_per_gather=0",
    ...poolOptions,
  });
  // A lost connection fails the query that was using it. Unheard, it would also end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return drizzle(pool, { casing: "snake_case" });
}

/** Opens the database for one piece of work. */
export async function withDatabase<T>(
  url: string,
  work: (db: Database) => Promise<T>,
  poolOptions?: pg.PoolConfig,
): Promise<T> {
  const db = openDatabase(url, poolOptions);
  try {
    return await work(db);
  } finally {
    await db.$client.end();
  }
}
