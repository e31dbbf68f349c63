import { openDatabase } from "../db/client";
import { LOCKS } from "../db/locks";
import type { Region } from "./region";

const RENEW_MS = 5000;

/**
 * Keeps later imports from removing a region while a server answers from it. The hold has a
 * connection of its own, and is taken again after a database restart. Returns its release.
 */
export async function holdRegion(
  databaseUrl: string,
  region: Region,
): Promise<() => Promise<void>> {
  const pool = openDatabase(databaseUrl, { max: 1, idleTimeoutMillis: 0 }).$client;
  const take = (): Promise<unknown> =>
    pool.query("select pg_advisory_lock_shared($1, $2)", [LOCKS.regionInUse, region.id]);

  await take();
  // While the database is away nothing can remove the region, and the next renewal tries again.
  const renewal = setInterval(() => take().catch(() => {}), RENEW_MS);
  return async () => {
    clearInterval(renewal);
    await pool.end();
  };
}
