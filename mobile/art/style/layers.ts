import type { TileLayerName } from "@elseway/shared";
import type {
  BackgroundLayerSpecification,
  FillExtrusionLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { SOURCES } from "@/lib/map/styleContract";
import { type Expression, type Size, sized, type Taper } from "./expressions";

type Unnamed<T> = Omit<T, "id"> & { id?: string };

/** A style layer. Those that the app never touches get their ids when the style is put together. */
export type Layer =
  | Unnamed<BackgroundLayerSpecification>
  | Unnamed<FillLayerSpecification>
  | Unnamed<LineLayerSpecification>
  | Unnamed<FillExtrusionLayerSpecification>
  | Unnamed<SymbolLayerSpecification>;

/** A layer of the tiles, or one of the GeoJSON sources. */
export type Data = TileLayerName | { source: string };

export interface Scope {
  filter?: Expression;
  minzoom?: number;
  maxzoom?: number;
}

export type SymbolLook = Required<Pick<SymbolLayerSpecification, "layout" | "paint">>;

/** One pass of a pen along a line. Its sizes thin out by themselves as the map zooms out. */
export interface Stroke extends Scope {
  width: Size;
  color?: string | Expression;
  /** A sprite, repeated along the line and scaled to its width. */
  pattern?: string | Expression;
  /** Makes twin lines, each `width` wide, this far apart. */
  gap?: Size;
  blur?: Size;
  /** To the right of the line, which is into a polygon. */
  offset?: Size;
  /** Across and down the screen, for a ledge or a shadow. */
  shift?: [x: number, y: number] | Expression;
  opacity?: number | Expression;
  /** In line widths. */
  dash?: number[];
  /** Round unless the line is dashed. */
  cap?: "butt" | "round" | "square";
  join?: "bevel" | "round" | "miter";
}

function from(data: Data): { source: string; "source-layer"?: string } {
  return typeof data === "string" ? { source: SOURCES.streets, "source-layer": data } : data;
}

export function background(
  paint: BackgroundLayerSpecification["paint"],
  zooms: Omit<Scope, "filter"> = {},
): Layer {
  return { type: "background", ...zooms, paint };
}

export function fill(data: Data, paint: FillLayerSpecification["paint"], scope: Scope = {}): Layer {
  return { type: "fill", ...from(data), ...scope, paint };
}

/** A fill with no smoothed edge, which saves a pass. For ground, and whatever a line goes round. */
export function wash(data: Data, paint: FillLayerSpecification["paint"], scope?: Scope): Layer {
  return fill(data, { ...paint, "fill-antialias": false }, scope);
}

export function line(
  data: Data,
  paint: LineLayerSpecification["paint"],
  scope: Scope & Pick<LineLayerSpecification, "layout"> = {},
): Layer {
  return { type: "line", ...from(data), ...scope, paint };
}

export function extrusion(
  data: Data,
  paint: FillExtrusionLayerSpecification["paint"],
  scope: Scope = {},
): Layer {
  return { type: "fill-extrusion", ...from(data), ...scope, paint };
}

/** Later looks add to earlier ones and override them. */
export function symbol(data: Data, looks: Partial<SymbolLook>[], scope: Scope = {}): Layer {
  const layout = Object.assign({}, ...looks.map((look) => look.layout));
  const paint = Object.assign({}, ...looks.map((look) => look.paint));
  return { type: "symbol", ...from(data), ...scope, layout, paint };
}

export interface StrokeScope extends Scope {
  taper?: Taper;
  /** Scales every size, feature by feature. */
  factor?: Expression;
}

function overlap(a: Scope, b: Scope): Scope {
  return {
    filter: a.filter && b.filter ? ["all", a.filter, b.filter] : (a.filter ?? b.filter),
    minzoom: a.minzoom && b.minzoom ? Math.max(a.minzoom, b.minzoom) : (a.minzoom ?? b.minzoom),
    maxzoom: a.maxzoom && b.maxzoom ? Math.min(a.maxzoom, b.maxzoom) : (a.maxzoom ?? b.maxzoom),
  };
}

/** A layer for each stroke, bottom first, along lines or round polygons. */
export function strokes(data: Data, pens: readonly Stroke[], scope: StrokeScope = {}): Layer[] {
  const scaled = (size?: Size): Expression | undefined =>
    size === undefined ? undefined : sized(size, scope.taper, scope.factor);
  const layers = pens.map((pen) => {
    const paint: LineLayerSpecification["paint"] = {
      "line-color": pen.color,
      "line-pattern": pen.pattern,
      "line-width": scaled(pen.width),
      "line-gap-width": scaled(pen.gap),
      "line-blur": scaled(pen.blur),
      "line-offset": scaled(pen.offset),
      "line-translate": pen.shift,
      "line-translate-anchor": pen.shift && "viewport",
      "line-opacity": pen.opacity,
      "line-dasharray": pen.dash,
    };
    const cap = pen.cap ?? (pen.dash ? "butt" : "round");
    const layout = { "line-cap": cap, "line-join": pen.join ?? "round" };
    return line(data, paint, { ...overlap(scope, pen), layout });
  });
  return layers.filter(({ minzoom = 0, maxzoom = Infinity }) => minzoom < maxzoom);
}
