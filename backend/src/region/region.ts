import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import type { Bounds, DrivingSide, LatLng } from "@elseway/shared";
import { desc, getTableColumns } from "drizzle-orm";
import type { Database } from "../db/client";
import { regions, type SpeedUnit } from "../db/schema";

/** Where routing graphs are kept unless `DATA_DIR` is set. */
export const DEFAULT_DATA_DIR = fileURLToPath(new URL("../../../.data", import.meta.url));

/** One completed import. Its rows and its graph never change. */
export interface Region {
  /** The `region_id` of its rows. */
  id: number;
  /** Different for every import, on any database. */
  version: string;
  /** The main town or city. */
  name: string;
  /** The name of the file that it came from. */
  source: string;
  /** The box round its roads. */
  bounds: Bounds;
  /** On a drivable street in the main town. */
  center: LatLng;
  drivingSide: DrivingSide;
  speedUnit: SpeedUnit;
  graphFolder: string;
}

export function graphFolderOf(dataDir: string, version: string): string {
  return resolve(dataDir, "graphs", version);
}

/** The region that was imported last, if there is one. */
export async function currentRegion(db: Database, dataDir: string): Promise<Region | undefined> {
  const { extent, importedAt, ...columns } = getTableColumns(regions);
  const [row] = await db.select(columns).from(regions).orderBy(desc(regions.id)).limit(1);
  return row && { ...row, graphFolder: graphFolderOf(dataDir, row.version) };
}
