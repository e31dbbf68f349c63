import { clamp, rulerAt, type TileJson } from "@elseway/shared";
import type {
  ExpressionSpecification,
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { chosenRoute, type MapContent } from "./content";
import { mix } from "./pose";
import { ROUTE_BANDS, type RouteBand, type RoutePart } from "./routeBands";
import { LAYERS, SOURCES } from "./styleContract";

/** One picture's place in a sprite sheet, in the sheet's pixels. */
export interface SpriteBox {
  x: number;
  y: number;
  width: number;
  height: number;
  pixelRatio: number;
}

/** How the content changes the layers in `LAYERS`. */
export interface LayerSettings {
  night: "visible" | "none";
  places: "visible" | "none";
  streetNames: FilterSpecification;
}

/** A region's bounds enclose its roads. Its sea is mapped this far beyond them. */
const OFFSHORE_METERS = 3000;

const ROUTE_PARTS = new Map<unknown, RoutePart>([
  [SOURCES.route, "ahead"],
  [SOURCES.travelled, "behind"],
]);

export function sourceOf(layer: LayerSpecification): string | undefined {
  return "source" in layer ? layer.source : undefined;
}

export function streetsSource(tileJson: TileJson): VectorSourceSpecification {
  const { tiles, center, minzoom, maxzoom } = tileJson;
  const bounds = rulerAt(center[1]).bufferBBox(tileJson.bounds, OFFSHORE_METERS);
  return { type: "vector", tiles, bounds, minzoom, maxzoom };
}

function narrowed(
  layer: LayerSpecification | undefined,
  test: ExpressionSpecification,
): FilterSpecification {
  const own = layer && "filter" in layer ? layer.filter : undefined;
  return own ? ["all", own as ExpressionSpecification, test] : test;
}

/** A layer of the route, for one of the bands that the route is cut into. */
function inBand(layer: LayerSpecification, source: RouteBand): LayerSpecification[] {
  const part = ROUTE_PARTS.get(sourceOf(layer));
  if (!part) return [];
  const filter = narrowed(layer, ["==", ["get", "part"], part]);
  const own = { id: `${layer.id}/${source}`, source, filter };
  if (layer.type === "symbol") {
    const turned = { "icon-rotate": part === "ahead" ? 180 : 0 };
    return [{ ...layer, ...own, layout: { ...layer.layout, ...turned } }];
  }
  if (layer.type !== "line") return [];
  // Only the lowest band has caps, which its neighbours cover. A translucent one would still show.
  const translucent = layer.paint?.["line-opacity"] ?? layer.paint?.["line-blur"];
  const capped = source === ROUTE_BANDS[0] && translucent === undefined;
  return [
    { ...layer, ...own, layout: { ...layer.layout, ...(!capped && { "line-cap": "butt" }) } },
  ];
}

/**
 * A world's layers as a map draws them. Without a region there are no streets to draw. The route's
 * lines go band by band, because MapLibre masks the whole screen anew at each change of source.
 */
export function drawnLayers(
  style: StyleSpecification,
  tiles: TileJson | null,
): LayerSpecification[] {
  const banded = (layers: LayerSpecification[]): LayerSpecification[] =>
    ROUTE_BANDS.flatMap((band) => layers.flatMap((layer) => inBand(layer, band)));
  const route = style.layers.filter((layer) => ROUTE_PARTS.has(sourceOf(layer)));
  const lines = route.filter(({ type }) => type === "line");
  return style.layers.flatMap((layer) => {
    if (lines.includes(layer)) return layer === lines.at(-1) ? banded(lines) : [];
    if (route.includes(layer)) return banded([layer]);
    return sourceOf(layer) === SOURCES.streets && !tiles ? [] : [layer];
  });
}

export function layerSettings(style: StyleSpecification, content: MapContent): LayerSettings {
  const steps = (content.guiding && chosenRoute(content)?.steps) || [];
  const hidden = [...new Set(steps.map(({ streetName }) => streetName))].filter(Boolean);
  return {
    night: content.dimmed ? "visible" : "none",
    places: content.guiding || content.pins?.length ? "none" : "visible",
    streetNames: narrowed(
      style.layers.find(({ id }) => id === LAYERS.streetNames),
      hidden.length > 0
        ? ["all", ...hidden.map((name): ExpressionSpecification => ["!=", ["get", "name"], name])]
        : ["has", "name"],
    ),
  };
}

/** The puck is full size at street level, and smaller from higher up. */
export function puckScale(zoom: number): number {
  return mix(0.7, 1, clamp((zoom - 14.5) / 2, 0, 1));
}
