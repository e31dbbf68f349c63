import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { withDatabase, type Database } from "./client";
import { driverError, explainDatabaseError, SetupError } from "./errors";
import { LOCKS } from "./locks";
import { siblingDatabaseUrl } from "./url";

const MIGRATIONS_FOLDER = fileURLToPath(new URL("../../drizzle", import.meta.url));
const NO_SUCH_DATABASE = "3D000";
const CREATED_BY_ANOTHER = ["42P04", "23505"];

function checkAddress(url: string): void {
  // PostgreSQL allows a user with no host, and the URL standard does not.
  if (/^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace("@/", "@host/"))) return;
  throw new SetupError(
    "DATABASE_URL is not a PostgreSQL address. Write it as postgresql://USER:PASSWORD@HOST:5432/NAME.",
  );
}

async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await withDatabase(url, (db) => db.execute(sql`select 1`));
    return;
  } catch (error) {
    if (driverError(error).code !== NO_SUCH_DATABASE) throw error;
  }
  const name = sql.identifier(new pg.Client(url).database!);
  try {
    await withDatabase(siblingDatabaseUrl(url, "postgres"), (db) =>
      db.execute(sql`create database ${name} template template0 encoding 'UTF8'`),
    );
  } catch (error) {
    if (!CREATED_BY_ANOTHER.includes(driverError(error).code ?? "")) throw error;
  }
}

/** Needs a pool of one connection, which holds the lock until it closes. */
async function migrateInTurn(db: Database): Promise<void> {
  await db.execute(sql`select pg_advisory_lock(${LOCKS.migration}, 0)`);
  await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
}

/**
 * Creates the database if it is missing and migrates it. Safe to run twice at once. An unreachable
 * server, a missing role or missing PostGIS is a SetupError that says what to do.
 */
export async function prepareDatabase(url: string): Promise<void> {
  checkAddress(url);
  try {
    await createDatabaseIfMissing(url);
    await withDatabase(url, migrateInTurn, { max: 1 });
  } catch (error) {
    throw explainDatabaseError(error, url);
  }
}
