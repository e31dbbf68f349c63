import type { TileJson } from "@elseway/shared";
import type { Map as LibreMap, StyleSpecification } from "maplibre-gl";
import type { MapContent } from "@/lib/map/content";
import { NOTHING } from "@/lib/map/geoJson";
import { OVERLAY_IDS, OVERLAY_MAX_ZOOM } from "@/lib/map/overlays";
import { drawnLayers, layerSettings, sourceOf, streetsSource } from "@/lib/map/style";
import { LAYERS, SOURCES } from "@/lib/map/styleContract";
import { tappableLayerIds } from "@/lib/map/taps";
import { OVERVIEW_SOURCE } from "../assets";
import { GLYPH_PROTOCOL, TILE_PROTOCOL } from "./supplies";
import type { LoadedWorld } from "./worldFiles";

/** The world and the region that a map is drawing. */
export interface Outfit {
  world: LoadedWorld;
  tiles: TileJson | null;
  tappable: string[];
}

/** What every world shares. It stays loaded for the life of the map. */
export const BARE_STYLE: StyleSpecification = {
  version: 8,
  glyphs: `${GLYPH_PROTOCOL}://{fontstack}/{range}`,
  transition: { duration: 0 },
  sources: {
    [SOURCES.overview]: OVERVIEW_SOURCE,
    ...Object.fromEntries(
      OVERLAY_IDS.map((id) => [id, { type: "geojson", data: NOTHING, maxzoom: OVERLAY_MAX_ZOOM }]),
    ),
  },
  layers: [],
};

/** MapLibre throws a source's tiles away when a layer's id returns with another type. */
function layerId(world: LoadedWorld, id: string): string {
  return `${world.id}/${id}`;
}

export function sameRegion(a: TileJson | null | undefined, b: TileJson | null): boolean {
  return a?.tiles[0] === b?.tiles[0];
}

/** Swaps layers and pictures. The sources stay, so no tile, glyph or overlay is loaded again. */
export function dress(
  map: LibreMap,
  worn: Outfit | null,
  world: LoadedWorld,
  tiles: TileJson | null,
): Outfit {
  map.getLayersOrder().forEach((id) => map.removeLayer(id));
  if (!sameRegion(worn?.tiles, tiles)) {
    if (worn?.tiles) map.removeSource(SOURCES.streets);
    if (tiles) {
      const addresses = [`${TILE_PROTOCOL}://${tiles.tiles[0]}`];
      map.addSource(SOURCES.streets, { ...streetsSource(tiles), tiles: addresses });
    }
  }

  // The last world's other pictures stay, since tiles that are being laid out may yet ask for them.
  for (const [name, { image, box }] of Object.entries(world.sprites)) {
    if (map.hasImage(name)) map.removeImage(name);
    map.addImage(name, image, box);
  }
  if (world.style.light) map.setLight(world.style.light, { validate: false });
  const layers = drawnLayers(world.style, tiles).filter(
    (layer) => sourceOf(layer) !== SOURCES.puck,
  );
  // The art build has validated these. Doing so again would copy the whole style for each layer.
  for (const layer of layers) {
    map.style.addLayer({ ...layer, id: layerId(world, layer.id) }, undefined, { validate: false });
  }
  return { world, tiles, tappable: tappableLayerIds(layers).map((id) => layerId(world, id)) };
}

/** MapLibre repaints after any setter, so only what differs is set. */
export function adjustLayers(map: LibreMap, { world, tiles }: Outfit, content: MapContent): void {
  const { night, places, streetNames } = layerSettings(world.style, content);
  const show = (id: string, visibility: string): void => {
    if ((map.getLayoutProperty(id, "visibility") ?? "visible") === visibility) return;
    map.setLayoutProperty(id, "visibility", visibility);
  };
  show(layerId(world, LAYERS.night), night);
  if (!tiles) return;
  show(layerId(world, LAYERS.places), places);
  const names = layerId(world, LAYERS.streetNames);
  if (JSON.stringify(map.getFilter(names)) !== JSON.stringify(streetNames))
    map.setFilter(names, streetNames);
}
