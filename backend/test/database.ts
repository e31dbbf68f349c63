import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { OsmBuilder } from "../../dev/town/osmBuilder";
import { openDatabase, withDatabase, type Database } from "../src/db/client";
import { prepareDatabase } from "../src/db/setup";
import { configuredDatabaseUrl, siblingDatabaseUrl } from "../src/db/url";
import { importRegion } from "../src/region/importRegion";
import type { Region } from "../src/region/region";

export interface Scratch {
  databaseUrl: string;
  dataDir: string;
  db: Database;
  /** Imports a fixture as the current region. */
  load(osm: OsmBuilder): Promise<Region>;
  /** Removes the database and the folder. */
  drop(): Promise<void>;
}

/** An empty, migrated database and a data folder, on the server that `DATABASE_URL` names. */
export async function createScratch(): Promise<Scratch> {
  const name = `elseway_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = siblingDatabaseUrl(configuredDatabaseUrl(), name);
  await prepareDatabase(databaseUrl);
  const dataDir = await mkdtemp(join(tmpdir(), "elseway-test-"));
  const db = openDatabase(databaseUrl);

  return {
    databaseUrl,
    dataDir,
    db,
    async load(osm) {
      const source = join(dataDir, "fixture.osm.pbf");
      await osm.write(source);
      return importRegion({ source, databaseUrl, dataDir });
    },
    async drop() {
      await db.$client.end();
      await withDatabase(siblingDatabaseUrl(databaseUrl, "postgres"), (server) =>
        server.execute(`drop database ${name} with (force)`),
      );
      await rm(dataDir, { recursive: true });
    },
  };
}
