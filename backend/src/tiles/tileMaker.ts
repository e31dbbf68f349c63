import { availableParallelism } from "node:os";
import { Piscina } from "piscina";
import type { Database } from "../db/client";
import type { Region } from "../region/region";
import { fetchBaseLayers } from "./baseLayers";
import type { TileJob } from "./finishTile";
import type { TileAddress } from "./tileGrid";

export interface TileMaker {
  /** How many tiles to make at once. */
  concurrency: number;
  /** The gzipped tile, or no bytes where nothing is mapped. */
  make(tile: TileAddress): Promise<Buffer>;
}

const MAX_THREADS = 3;

/**
 * Makes tiles on at most half the cores, and on neither the main thread nor libuv's pool, which
 * routing needs. Idle workers do not keep the process alive.
 */
export function createTileMaker(db: Database, region: Region, closed?: AbortSignal): TileMaker {
  const threads = Math.min(MAX_THREADS, Math.ceil(availableParallelism() / 2));
  const workers = new Piscina<TileJob, Uint8Array>({
    filename: new URL("worker.js", import.meta.url).href,
    execArgv: [],
    minThreads: threads,
    maxThreads: threads,
  });
  // A worker that dies fails its own tile and is replaced. Unheard, it would also end the process.
  workers.on("error", () => {});
  closed?.addEventListener("abort", () => void workers.destroy());

  return {
    // One more than the workers, so that a tile is being read while the others are being finished.
    concurrency: threads + 1,
    async make(tile) {
      const base = await fetchBaseLayers(db, region, tile);
      if (base.region.length === 0) return Buffer.alloc(0);
      return Buffer.from(await workers.run({ tile, base }));
    },
  };
}
