/**
 * A region is built in a schema of its own, where no server looks. One transaction then attaches its
 * tables as partitions and records it, so it appears whole or not at all.
 */
import { rm } from "node:fs/promises";
import { desc, eq, getTableName, sql } from "drizzle-orm";
import type { PgInsertValue } from "drizzle-orm/pg-core";
import { openDatabase, type Database } from "../db/client";
import { LOCKS } from "../db/locks";
import * as schema from "../db/schema";
import { graphFolderOf } from "./region";
import { workingPathOf } from "./source";

const { regions, ...partitioned } = schema;
const TABLES = Object.values(partitioned).map(getTableName);
const SCHEMA_PREFIX = "elseway_region_";
/** The current region, and the one that servers on a replica may still be answering from. */
const REGIONS_ALWAYS_KEPT = 2;

/** Makes the region's empty tables. Returns a pool in which plain table names mean those. */
export async function stageRegion(
  db: Database,
  databaseUrl: string,
  { id, version }: { id: number; version: string },
): Promise<Database> {
  const name = SCHEMA_PREFIX + version;
  const tables = TABLES.map(
    (table) => `create table ${name}.${table} (like public.${table});
      alter table ${name}.${table} alter region_id set default ${id};`,
  );
  await db.execute(`create schema ${name}; ${tables.join("\n")}`);
  const settings = [
    `search_path=${name},public`,
    "jit=off",
    "synchronous_commit=off",
    "work_mem=64MB",
  ];
  return openDatabase(databaseUrl, {
    application_name: name,
    options: settings.map((setting) => `-c ${setting}`).join(" "),
    // The importer can keep its thread busy for longer than a connection is usually given.
    connectionTimeoutMillis: 0,
  });
}

export async function publishRegion(
  db: Database,
  region: PgInsertValue<typeof regions> & { id: number; version: string },
  signal: AbortSignal,
): Promise<void> {
  await db.transaction(async (tx) => {
    for (const table of TABLES) {
      const staged = `${SCHEMA_PREFIX}${region.version}.${table}`;
      await tx.execute(
        `alter table public.${table} attach partition ${staged} for values in (${region.id});
        analyze ${staged}`,
      );
      signal.throwIfAborted();
    }
    await tx.insert(regions).values(region);
  });
}

/** Ends the queries of an import, which outlive it if it is killed. */
export async function stopStagingQueries(db: Database, version: string): Promise<void> {
  await db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = ${SCHEMA_PREFIX + version}
      and datname = current_database() and usename = current_user`);
}

async function forgetUnusedRegions(db: Database): Promise<void> {
  const all = await db.select({ id: regions.id }).from(regions).orderBy(desc(regions.id));
  for (const { id } of all.slice(REGIONS_ALWAYS_KEPT)) {
    const unused = sql`pg_try_advisory_xact_lock(${LOCKS.regionInUse}, ${id})`;
    await db.delete(regions).where(sql`${eq(regions.id, id)} and ${unused}`);
  }
}

/**
 * Removes old regions that no server holds, and whatever a failed or killed import left. Only the
 * holder of the import lock may call it. Files of other databases in `dataDir` are left alone.
 */
export async function removeUnusedRegions(db: Database, dataDir: string): Promise<void> {
  await forgetUnusedRegions(db);
  const { rows } = await db.execute<{ name: string }>(sql`
    select nspname as name from pg_namespace
    where nspname ~ ${`^${SCHEMA_PREFIX}[0-9a-f]+$`}
      and nspname not in (select ${SCHEMA_PREFIX} || version from regions)`);
  for (const { name } of rows) {
    const version = name.slice(SCHEMA_PREFIX.length);
    await stopStagingQueries(db, version);
    await rm(graphFolderOf(dataDir, version), { recursive: true, force: true, maxRetries: 3 });
    await rm(workingPathOf(dataDir, version), { force: true });
    // A drop locks readers out of the parent table, so take one at a time and never wait long.
    for (const table of TABLES) {
      await db.execute(`set local lock_timeout = '1s'; drop table if exists ${name}.${table}`);
    }
    await db.execute(`drop schema ${name} cascade`);
  }
}
