import { randomBytes } from "node:crypto";
import { access, constants, mkdir, rm, symlink } from "node:fs/promises";
import { resolve } from "node:path";
import { sql } from "drizzle-orm";
import { withDatabase, type Database } from "../db/client";
import { explainDatabaseError, SetupError } from "../db/errors";
import { LOCKS } from "../db/locks";
import { prepareDatabase } from "../db/setup";
import { buildGraph } from "../routing/graph";
import { findCustoms, type Customs } from "./country";
import { envelope } from "./layers/sea";
import { loadExtract, type LoadedExtract, type ReportProgress } from "./loadExtract";
import { openExtract } from "./osm/extract";
import { currentRegion, graphFolderOf, type Region } from "./region";
import { download, workingPathOf, isUrl, sourceName } from "./source";
import { publishRegion, removeUnusedRegions, stageRegion, stopStagingQueries } from "./staging";

export interface ImportOptions {
  /** The path or http(s) address of an `.osm.pbf`. */
  source: string;
  databaseUrl: string;
  dataDir: string;
  onProgress?: ReportProgress;
  signal?: AbortSignal;
}

interface Job extends Pick<ImportOptions, "source" | "databaseUrl" | "dataDir"> {
  version: string;
  signal: AbortSignal;
  /** Throws once the import has been called off. */
  report: ReportProgress;
}

/** Its holder may take it again. Returns the server process that holds it. */
async function takeImportLock(db: Database): Promise<number> {
  const { rows } = await db.execute<{ taken: boolean; holder: number }>(
    sql`select pg_try_advisory_lock(${LOCKS.import}, 0) as taken, pg_backend_pid() as holder`,
  );
  if (!rows[0].taken) {
    throw new SetupError("Another import is running on this database. Wait for it to finish.");
  }
  return rows[0].holder;
}

async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true });
    await access(dataDir, constants.W_OK);
  } catch (cause) {
    throw new SetupError(`Cannot write in ${dataDir}. Set DATA_DIR to a writable folder.`, {
      cause,
    });
  }
}

async function fetchSource({ source, dataDir, version, signal, report }: Job): Promise<string> {
  const path = workingPathOf(dataDir, version);
  if (!isUrl(source)) {
    // Valhalla tells a file's format from its name, so it is given one that it knows.
    await symlink(resolve(source), path);
    return resolve(source);
  }
  await download(source, path, signal, (fraction) => report("Downloading", fraction));
  return path;
}

/** Fills the staged tables while Valhalla builds the graph. Neither is running when it returns. */
async function build(staged: Database, job: Job): Promise<LoadedExtract & Customs> {
  const pbfPath = workingPathOf(job.dataDir, job.version);
  const extract = await openExtract(await fetchSource(job), sourceName(job.source));
  const finished = new AbortController();
  let graphFailure: Promise<Error | void> | undefined;
  try {
    const customs = await findCustoms(extract);
    // Reported only after the load, which can say more exactly what is wrong with a file.
    graphFailure = buildGraph({
      pbfPath,
      graphDir: graphFolderOf(job.dataDir, job.version),
      drivingSide: customs.drivingSide,
      signal: AbortSignal.any([job.signal, finished.signal]),
    }).catch((error: Error) => error);
    const loaded = await loadExtract(staged, extract, customs, job.report);

    job.report("Building the routing graph");
    const cause = await graphFailure;
    if (cause) throw new SetupError(cause.message, { cause });
    return { ...loaded, ...customs };
  } finally {
    finished.abort();
    await graphFailure;
    await extract.close();
    await rm(pbfPath, { force: true });
  }
}

async function buildAndPublish(db: Database, job: Job, lockHolder: number): Promise<void> {
  const { version, signal } = job;
  const id = ((await currentRegion(db, job.dataDir))?.id ?? 0) + 1;
  const staged = await stageRegion(db, job.databaseUrl, { id, version });
  const interrupt = (): void => void stopStagingQueries(db, version).catch(() => {});
  signal.addEventListener("abort", interrupt);
  try {
    const { extent, numberFirst, ...facts } = await build(staged, job);
    job.report("Indexing");
    if ((await takeImportLock(db)) !== lockHolder) {
      // If the server crashed meanwhile, some of the staged rows are gone.
      throw new SetupError("The connection to PostgreSQL was lost. Run the import again.");
    }
    const source = sourceName(job.source);
    await publishRegion(db, { ...facts, id, version, source, extent: envelope(extent) }, signal);
  } catch (error) {
    interrupt();
    throw error;
  } finally {
    signal.removeEventListener("abort", interrupt);
    await staged.$client.end();
  }
}

async function importAlone(db: Database, job: Job): Promise<Region> {
  // What cannot be removed now is left for the next import, and must not decide this one's result.
  const tidyUp = (): Promise<void> =>
    takeImportLock(db)
      .then(() => removeUnusedRegions(db, job.dataDir))
      .catch(() => {});

  const lockHolder = await takeImportLock(db);
  await tidyUp();
  try {
    await buildAndPublish(db, job, lockHolder);
    return (await currentRegion(db, job.dataDir))!;
  } finally {
    await tidyUp();
  }
}

/**
 * Sets the database up if need be, and makes an extract the current region. It is all or nothing: if
 * it fails, is called off or is killed, the previous region is whole. Faults in the source or the
 * setup are SetupErrors that name the cause.
 */
export async function importRegion(options: ImportOptions): Promise<Region> {
  const { databaseUrl, onProgress, signal = new AbortController().signal } = options;
  const report: ReportProgress = (step, fraction) => {
    signal.throwIfAborted();
    onProgress?.(step, fraction);
  };
  const job = { ...options, signal, report, version: randomBytes(6).toString("hex") };

  await prepareDatabase(databaseUrl);
  await prepareDataDir(options.dataDir);
  try {
    // One lasting connection, because the import lock belongs to it.
    const pool = { max: 1, idleTimeoutMillis: 0, connectionTimeoutMillis: 0 };
    return await withDatabase(databaseUrl, (db) => importAlone(db, job), pool);
  } catch (error) {
    signal.throwIfAborted();
    throw explainDatabaseError(error, databaseUrl);
  }
}
