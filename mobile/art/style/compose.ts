import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from "@elseway/shared";
import {
  type SourceSpecification,
  type StyleSpecification,
  validateStyleMin,
} from "@maplibre/maplibre-gl-style-spec";
import { SOURCES } from "@/lib/map/styleContract";
import type { MapDesign } from "./design";
import { TAPERS } from "./expressions";
import { labelLayers } from "./labels";
import { type Layer, strokes } from "./layers";
import { markerLayers, nightLayer, routeLayers } from "./overlays";
import { overviewLayers } from "./overview";
import { lowWayLayers, showThroughLayers, streetLayers } from "./roads";
import { sceneryLayers } from "./scenery";

function emptySource(name: string): SourceSpecification {
  return name === SOURCES.streets
    ? { type: "vector", tiles: [], minzoom: MIN_TILE_ZOOM, maxzoom: MAX_TILE_ZOOM }
    : { type: "geojson", data: { type: "FeatureCollection", features: [] } };
}

/** The same in every world, bottom first. Nothing but names and markers ever covers the route. */
function drawOrder(design: MapDesign): Record<string, Layer[]> {
  return {
    overview: overviewLayers(design),
    terrain: design.terrain,
    ways: lowWayLayers(design.roads),
    footprints: design.footprints,
    streets: streetLayers(design.roads),
    edge: strokes("region", design.uncharted.edge, { taper: TAPERS.route }),
    standing: design.standing,
    scenery: sceneryLayers(design.scenery),
    through: showThroughLayers(design.roads),
    night: [nightLayer(design)],
    route: routeLayers(design),
    labels: labelLayers(design),
    markers: markerLayers(design),
  };
}

/** Throws if MapLibre's validator finds fault with the result. */
export function composeStyle(worldId: string, design: MapDesign): StyleSpecification {
  const style = {
    version: 8,
    name: worldId,
    light: design.light,
    sources: Object.fromEntries(Object.values(SOURCES).map((name) => [name, emptySource(name)])),
    layers: Object.entries(drawOrder(design)).flatMap(([part, layers]) =>
      layers.map((layer, index) => ({ id: `${worldId}-${part}-${index}`, ...layer })),
    ),
  };
  // MapLibre refuses a property that is present but undefined, and JSON has none.
  const json: StyleSpecification = JSON.parse(JSON.stringify(style));
  const faults = validateStyleMin(json).map(({ message }) =>
    message.replace(/^layers\[(\d+)\]/, (_, index) => json.layers[index].id),
  );
  if (faults.length > 0) throw new Error(faults.join("\n"));
  return json;
}

export function mapFonts({ labels }: MapDesign): string[] {
  return [...new Set(Object.values(labels).map((style) => style.font))];
}
