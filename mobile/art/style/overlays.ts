import type { PlateSide } from "@/lib/map/plateSide";
import { puckScale } from "@/lib/map/style";
import { LAYERS, SOURCES } from "@/lib/map/styleContract";
import type { Lettering, MapDesign } from "./design";
import {
  byField,
  byZoom,
  type Expression,
  farAndNear,
  GUIDANCE_ZOOM,
  HOME_ZOOM,
  sized,
  TAPERS,
} from "./expressions";
import { background, type Layer, type Stroke, strokes, symbol, type SymbolLook } from "./layers";
import { lettered } from "./lettering";

type Layout = SymbolLook["layout"];

export function nightLayer({ night }: MapDesign): Layer {
  const veil = background({ "background-color": night.color, "background-opacity": night.opacity });
  return { ...veil, id: LAYERS.night, layout: { visibility: "none" } };
}

export function routeLayers({ route }: MapDesign): Layer[] {
  const along = (source: string, pens: Stroke[]): Layer[] =>
    strokes({ source }, pens, { taper: TAPERS.route });
  return [
    ...along(SOURCES.otherRoutes, route.others),
    ...along(SOURCES.travelled, route.travelled),
    ...along(SOURCES.lastLeg, route.lastLeg),
    ...along(SOURCES.route, route.chosen),
  ];
}

/** The marks are placed before any name, which keeps names from lying across the route. */
function routeMarks(): Layer {
  const layout: Layout = {
    "symbol-placement": "line",
    "symbol-spacing": farAndNear(18, 30),
    "icon-image": "route-mark",
    "icon-size": sized([0.3, 1], TAPERS.route),
    "icon-rotation-alignment": "map",
    "icon-allow-overlap": true,
  };
  return symbol({ source: SOURCES.route }, [{ layout }]);
}

function pinLooks(style: Lettering, namedFromZoom: number, more: Layout): Partial<SymbolLook>[] {
  const layout: Layout = {
    "icon-image": ["concat", "pin-", ["get", "category"]],
    "icon-anchor": "bottom",
    "text-anchor": "top",
    "text-offset": [0, 0.15],
    "text-optional": true,
    ...more,
  };
  return [lettered(style, ["step", ["zoom"], "", namedFromZoom, ["get", "label"]]), { layout }];
}

/** A few of the best places on the home map, and more of them with each step closer. */
function placePins(style: Lettering): Layer {
  const best = (rank: number): Expression => [
    "all",
    ["!=", ["get", "category"], "other"],
    ["<=", ["get", "rank"], rank],
  ];
  const looks = pinLooks(style, 16, {
    "symbol-sort-key": ["get", "rank"],
    "icon-size": byZoom([14, 0.9], [GUIDANCE_ZOOM, 1]),
    "icon-padding": ["step", ["zoom"], 12, 18, 6],
  });
  const filter: Expression = ["step", ["zoom"], best(2), 17, best(3), 18, true];
  return { ...symbol("poi", looks, { minzoom: 14, filter }), id: LAYERS.places };
}

/** A route's time sits close to its line; the next street's name stands well clear of the turn. */
function plates(style: Lettering): Layer {
  // An offset is in screen points. A translation would shrink under pitch, onto the turn.
  const offset = (...points: [across: number, down: number]): Expression => [
    "literal",
    points.map((length) => Math.round((length / style.size) * 10) / 10),
  ];
  const bySide = <T extends string | number | Expression>(
    table: Record<PlateSide, T>,
  ): Expression => byField("side", table, table.above);
  const passedOver: Expression = ["==", ["get", "chosen"], false];
  const raised: SymbolLook = {
    layout: {
      "text-size": ["case", passedOver, Math.round(style.size * 0.86), style.size],
      // Beside the turn there is only half a screen, so a long name wraps.
      "text-max-width": bySide({ above: 16, left: 8, right: 8 }),
      "text-anchor": bySide({ above: "bottom", left: "right", right: "left" }),
      "text-offset": farAndNear(
        bySide({ above: offset(0, -12), left: offset(-30, 0), right: offset(30, 0) }),
        bySide({ above: offset(0, -25), left: offset(-40, 0), right: offset(40, 0) }),
      ),
      "icon-allow-overlap": true,
      "text-allow-overlap": true,
    },
    paint: {
      "text-opacity": ["case", passedOver, 0.72, 1],
    },
  };
  const text = lettered({ plate: "plate", ...style }, ["get", "text"]);
  return symbol({ source: SOURCES.plates }, [text, raised]);
}

export function markerLayers({ labels }: MapDesign): Layer[] {
  const results = pinLooks(labels.pin, 13, { "icon-allow-overlap": true });
  const destination: Layout = {
    "icon-image": "destination",
    "icon-anchor": "bottom",
    "icon-size": byZoom([HOME_ZOOM, 0.82], [GUIDANCE_ZOOM, 1]),
    "icon-allow-overlap": true,
  };
  const puck: Layout = {
    "icon-allow-overlap": true,
    "icon-image": "puck",
    "icon-size": byZoom([HOME_ZOOM, puckScale(HOME_ZOOM)], [16.5, puckScale(16.5)]),
    "icon-rotate": ["get", "rotation"],
    "icon-rotation-alignment": "viewport",
  };
  return [
    placePins(labels.pin),
    routeMarks(),
    { ...symbol({ source: SOURCES.pins }, results), id: LAYERS.pins },
    symbol({ source: SOURCES.destination }, [{ layout: destination }]),
    plates(labels.plate),
    symbol({ source: SOURCES.puck }, [{ layout: puck }]),
  ];
}
