import { clamp } from "@elseway/shared";
import { addProtocol, setWorkerCount } from "maplibre-gl";
import type { BundledFile } from "@/worlds/assetTypes";
import { createTileStore, type TileStore } from "./tileStore";
import { createWorldFiles, type WorldFiles } from "./worldFiles";

export const TILE_PROTOCOL = "elseway-tile";
export const GLYPH_PROTOCOL = "elseway-glyphs";

const MAX_WORKERS = 4;

/** What all the maps on a page draw from. */
export interface Supplies {
  tiles: TileStore;
  files: WorldFiles;
}

/** Routes the page's tile and glyph requests through stores that work with no network. */
export function openSupplies(
  fetchTile: typeof fetch,
  addressOf: (file: BundledFile) => string,
): Supplies {
  const files = createWorldFiles(addressOf);
  const tiles = createTileStore({
    fetch: fetchTile,
    openCache: (name) => caches.open(name),
    isOnline: () => navigator.onLine,
  });

  // A change of world lays out every visible tile again, which several workers share.
  setWorkerCount(clamp(navigator.hardwareConcurrency - 1, 1, MAX_WORKERS));
  addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => ({
    data: await tiles.load(url.replace(`${TILE_PROTOCOL}://`, ""), signal),
  }));
  addProtocol(GLYPH_PROTOCOL, async ({ url }) => {
    const [fontStack, range] = url.split("/").slice(-2);
    return { data: await files.glyphs(fontStack, range) };
  });
  return { tiles, files };
}
