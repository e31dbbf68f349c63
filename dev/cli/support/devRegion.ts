import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { oraPromise } from "ora";
import type { Config } from "../../../backend/src/config";
import { withDatabase } from "../../../backend/src/db/client";
import { SetupError } from "../../../backend/src/db/errors";
import { importWithProgress } from "../../../backend/src/region/progress";
import { currentRegion } from "../../../backend/src/region/region";
import { sourceFromArgument } from "../../../backend/src/region/source";
import { hasGraph } from "../../../backend/src/routing/graph";
import { SAMPLE_TOWN_NAME } from "../../town/name";
import { writeSampleTown } from "../../town/sampleTown";

type Store = Pick<Config, "databaseUrl" | "dataDir">;

export interface RegionChoice {
  /** The path or address of an extract to load. */
  region?: string;
  /** Load the sample town in place of whatever is loaded. */
  sample?: boolean;
}

const SAMPLE_FILE = "sample-town.osm.pbf";

async function importSampleTown(store: Store, signal?: AbortSignal): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), "elseway-"));
  const source = join(folder, SAMPLE_FILE);
  try {
    await oraPromise(() => writeSampleTown(source), {
      text: `Generating ${SAMPLE_TOWN_NAME}, the sample town`,
      discardStdin: false,
    });
    await importWithProgress({ ...store, source, signal });
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** The database outlives a checkout, and routing graphs don't, so a region can lack its graph. */
async function needsSampleTown({ databaseUrl, dataDir }: Store): Promise<boolean> {
  const loaded = await withDatabase(databaseUrl, (db) => currentRegion(db, dataDir));
  if (loaded && (await hasGraph(loaded.graphFolder))) return false;
  if (!loaded || loaded.source === SAMPLE_FILE) return true;
  throw new SetupError(
    `The database holds ${loaded.name}, but its routing graph is not in ${dataDir}. Do one of these:\n` +
      "  Set DATA_DIR to the folder that its import used.\n" +
      `  Load it again:       npm run dev -- --region ${loaded.source}\n` +
      "  Use the sample town: npm run dev -- --sample",
  );
}

/** Leaves a region ready to serve. A real region is replaced only when the user asks for another. */
export async function ensureRegion(
  { databaseUrl, dataDir }: Store,
  { region, sample }: RegionChoice,
  signal?: AbortSignal,
): Promise<void> {
  const store = { databaseUrl, dataDir };
  if (region) await importWithProgress({ ...store, source: sourceFromArgument(region), signal });
  else if (sample || (await needsSampleTown(store))) await importSampleTown(store, signal);
}
