import type { MapService } from "../types";
import { corridorOf } from "@/lib/map/corridor";

/**
 * The browser's tiles, kept in Cache Storage. A tile's address holds the region's version, so a
 * stored tile is never stale. Where a browser refuses storage, tiles still come from the network.
 */
export interface TileStore extends Omit<MapService, "MapView"> {
  /** A tile that the map needs now. */
  load(url: string, signal?: AbortSignal): Promise<ArrayBuffer>;
  isLoading(): boolean;
}

export interface TileStoreNeeds {
  fetch: typeof fetch;
  openCache(name: string): Promise<Cache>;
  isOnline(): boolean;
}

const ROUTE_CACHE = "elseway-route-tiles";
const SEEN_CACHE = "elseway-seen-tiles";
export const MAX_SEEN_TILES = 500;
const TRIM_EVERY = 50;
/** Two of a browser's six connections, which leaves room for a reroute. */
const PREFETCH_LANES = 2;
const YIELD_MS = 100;
const TILE_TIMEOUT_MS = 20_000;
export const RETRY_MS = 3000;

export function createTileStore({ fetch, openCache, isOnline }: TileStoreNeeds): TileStore {
  let loading = 0;
  let seenCount = 0;
  let trip = new AbortController();

  const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

  async function inCache<T>(
    name: string,
    work: (cache: Cache) => Promise<T>,
  ): Promise<T | undefined> {
    try {
      return await work(await openCache(name));
    } catch {
      return undefined;
    }
  }

  async function download(
    url: string,
    priority: RequestPriority,
    cancel?: AbortSignal,
  ): Promise<ArrayBuffer> {
    if (!isOnline()) throw new Error("The network is off.");
    const signal = AbortSignal.any([
      AbortSignal.timeout(TILE_TIMEOUT_MS),
      ...(cancel ? [cancel] : []),
    ]);
    const response = await fetch(url, { priority, signal });
    if (!response.ok) throw new Error(`A tile was refused with status ${response.status}.`);
    return response.arrayBuffer();
  }

  async function remember(url: string, tile: Response): Promise<void> {
    await inCache(SEEN_CACHE, async (cache) => {
      await cache.put(url, tile);
      if (seenCount++ % TRIM_EVERY > 0) return;
      const oldest = (await cache.keys()).slice(0, TRIM_EVERY - MAX_SEEN_TILES);
      await Promise.all(oldest.map((request) => cache.delete(request)));
    });
  }

  /** Waits out the visible tiles, and tries again until the tile is stored or the trip is over. */
  async function prefetch(cache: Cache, url: string, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const busy = loading > 0;
      const tile = busy ? null : await download(url, "low", signal).catch(() => null);
      if (signal.aborted) return;
      if (tile) return cache.put(url, new Response(tile));
      await pause(busy ? YIELD_MS : RETRY_MS);
    }
  }

  async function keepOnly(urls: string[]): Promise<void> {
    trip.abort();
    trip = new AbortController();
    const { signal } = trip;
    await inCache(ROUTE_CACHE, async (cache) => {
      const missing = new Set(urls);
      const unwanted = (await cache.keys()).filter(({ url }) => !missing.delete(url));
      if (signal.aborted) return;
      await Promise.all(unwanted.map((request) => cache.delete(request)));
      const queue = missing.values();
      const lane = async (): Promise<void> => {
        for (const url of queue) await prefetch(cache, url, signal);
      };
      await Promise.all(Array.from({ length: PREFETCH_LANES }, lane));
    });
  }

  return {
    isLoading: () => loading > 0,
    keepRouteTiles: (route, tiles, fromMeters = 0) =>
      keepOnly(corridorOf(route, tiles, fromMeters).tileUrls),
    releaseRouteTiles: () => keepOnly([]),
    async load(url, signal) {
      loading++;
      try {
        for (const name of [ROUTE_CACHE, SEEN_CACHE]) {
          const kept = await inCache(name, async (cache) =>
            (await cache.match(url))?.arrayBuffer(),
          );
          if (kept) return kept;
        }
        const tile = await download(url, "high", signal);
        void remember(url, new Response(tile));
        return tile;
      } finally {
        loading--;
      }
    },
  };
}
