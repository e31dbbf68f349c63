import { createHash } from "node:crypto";
import { mkdir, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { withDatabase } from "../src/db/client";
import { prepareDatabase } from "../src/db/setup";
import { configuredDatabaseUrl, siblingDatabaseUrl } from "../src/db/url";
import { importRegion } from "../src/region/importRegion";
import { currentRegion, type Region } from "../src/region/region";
import { hasGraph } from "../src/routing/graph";

export interface LoadedRegion {
  databaseUrl: string;
  dataDir: string;
  region: Region;
}

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const IMPORTER_FOLDERS = ["backend/src/db", "backend/src/region", "dev/town"];
const IMPORTER_FILES = [
  "backend/src/places/terms.ts",
  "backend/src/places/words.ts",
  "backend/src/routing/graph.ts",
];

async function fingerprint(edition: string): Promise<string> {
  const paths = [...IMPORTER_FILES];
  for (const folder of IMPORTER_FOLDERS) {
    const files = await readdir(join(ROOT, folder), { recursive: true });
    const sources = files.filter((file) => file.endsWith(".ts") && !file.includes("__tests__"));
    paths.push(...sources.map((file) => join(folder, file)));
  }
  const hash = createHash("sha1").update(edition);
  for (const path of paths.sort()) hash.update(await readFile(join(ROOT, path)));
  return hash.digest("hex");
}

/**
 * A region in a database of its own, kept between runs and shared between processes. It is imported
 * again only when the importer's code or the extract's `edition` changes.
 */
export async function keptRegion(
  name: string,
  writeExtract: (path: string) => Promise<void>,
  edition = "",
): Promise<LoadedRegion> {
  const databaseName = `elseway_${name}_${userInfo().username}`.replace(/\W/g, "_");
  const databaseUrl = siblingDatabaseUrl(configuredDatabaseUrl(), databaseName);
  const dataDir = join(tmpdir(), databaseName);
  const fileName = `${await fingerprint(edition)}.osm.pbf`;
  await prepareDatabase(databaseUrl);

  const region = await withDatabase(
    databaseUrl,
    async (db) => {
      await db.execute(sql`select pg_advisory_lock(hashtext('kept region'))`);
      const kept = await currentRegion(db, dataDir);
      if (kept?.source === fileName && (await hasGraph(kept.graphFolder))) return kept;

      const source = join(dataDir, fileName);
      await mkdir(dataDir, { recursive: true });
      await writeExtract(source);
      return importRegion({ source, databaseUrl, dataDir }).finally(() => rm(source));
    },
    { max: 1, idleTimeoutMillis: 0 },
  );
  return { databaseUrl, dataDir, region };
}
