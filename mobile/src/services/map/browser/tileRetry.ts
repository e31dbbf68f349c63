import type { MapSourceDataEvent } from "maplibre-gl";
import { SOURCES } from "@/lib/map/styleContract";
import type { PacedMap } from "./pacing";
import { RETRY_MS, type TileStore } from "./tileStore";

type MapError = { error: unknown } & Partial<Pick<MapSourceDataEvent, "sourceId" | "tile">>;

/**
 * MapLibre never asks twice for a tile that failed. So this quietly tries the last failed address
 * until it answers, and then has the map ask again for every tile that it is missing.
 */
export function retryFailedTiles(
  map: PacedMap,
  tiles: TileStore,
  template: () => string[] | undefined,
): void {
  const failed = new Map<string, MapSourceDataEvent["tile"]["tileID"]["canonical"]>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function retry(): Promise<void> {
    const addresses = template();
    const probe = [...failed.values()].at(-1);
    try {
      if (addresses) {
        await tiles.load(probe.url(addresses, 1));
        map.refreshTiles(SOURCES.streets, [...failed.values()]);
      }
      failed.clear();
      timer = undefined;
    } catch {
      timer = setTimeout(retry, RETRY_MS);
    }
  }

  map.on("error", ({ error, sourceId, tile }: MapError) => {
    if (sourceId !== SOURCES.streets || !tile) return console.error(error);
    failed.set(tile.tileID.canonical.key, tile.tileID.canonical);
    timer ??= setTimeout(retry, RETRY_MS);
    // A coarser tile may be at hand to fill the gap.
    map.reviewTiles();
  });
}
