import type { TileJson } from "@elseway/shared";
import { OfflineManager, type OfflinePackCreateOptions } from "@maplibre/maplibre-react-native";
import { corridorOf } from "@/lib/map/corridor";
import type { MapService } from "../types";

/** A pack can't read a style from a file, so the backend serves one that names only its tiles. */
function packStyleUrl({ tiles }: TileJson): string {
  return tiles[0].replace("{z}/{x}/{y}.mvt", "style.json");
}

/** The style's address holds the region's version, so a pack of older tiles has another key. */
function keyOf(options: OfflinePackCreateOptions): string {
  return JSON.stringify(options);
}

/** Deletes every pack but the finished ones that are wanted, and returns the keys of those. */
async function prune(wanted: Set<unknown>): Promise<Set<unknown>> {
  const finished = new Set<unknown>();
  for (const pack of await OfflineManager.getPacks()) {
    const { key } = pack.metadata;
    if (wanted.has(key) && (await pack.status()).state === "complete") finished.add(key);
    else await OfflineManager.deletePack(pack.id);
  }
  return finished;
}

/**
 * Keeps a route's corridor as MapLibre offline packs. One downloads at a time, at the low priority
 * that MapLibre gives packs, and MapLibre itself tries a failed tile again when the signal returns.
 */
export function createRoutePacks(): Omit<MapService, "MapView"> {
  let latest: OfflinePackCreateOptions[] = [];
  let work = Promise.resolve();
  let stopWaiting = (): void => {};

  async function download(options: OfflinePackCreateOptions): Promise<void> {
    const ended = new Promise<void>((resolve) => (stopWaiting = resolve));
    const end = stopWaiting;
    const pack = await OfflineManager.createPack(
      { ...options, metadata: { key: keyOf(options) } },
      (_, { state }) => state === "complete" && end(),
      () => {},
    );
    // A pack whose tiles were all cached can finish before its listener is attached.
    if ((await pack.status()).state !== "complete") await ended;
    OfflineManager.removeListener(pack.id);
  }

  function keepOnly(packs: OfflinePackCreateOptions[]): Promise<void> {
    latest = packs;
    stopWaiting();
    work = work
      .then(async () => {
        if (latest !== packs) return;
        const finished = await prune(new Set(packs.map(keyOf)));
        for (const options of packs) {
          if (latest === packs && !finished.has(keyOf(options))) await download(options);
        }
      })
      // With a full disk the trip goes on, drawing its tiles from the network.
      .catch(() => {});
    return work;
  }

  return {
    releaseRouteTiles: () => keepOnly([]),
    keepRouteTiles(route, tiles, fromMeters = 0) {
      const { areas } = corridorOf(route, tiles, fromMeters);
      return keepOnly(areas.map((area) => ({ ...area, mapStyle: packStyleUrl(tiles) })));
    },
  };
}
