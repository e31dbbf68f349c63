import { LAYERS } from "@/lib/map/styleContract";
import type { Lettering, MapDesign } from "./design";
import { byField, type Expression, is } from "./expressions";
import { type Layer, type Scope, symbol, type SymbolLook } from "./layers";
import { lettered } from "./lettering";

type Layout = SymbolLook["layout"];

const ROOMY: Layout = { "text-padding": 14 };
/** A town's name moves out from under the puck rather than vanish. */
const STEPS_ASIDE: Layout = {
  "text-padding": 8,
  "text-variable-anchor": ["center", "bottom", "top"],
  "text-radial-offset": 3.8,
};

/** Lesser ways are named only from closer in. The layer's filter is left for the map to set. */
function streetName(): Expression {
  const only = (...classes: string[]): Expression => [
    "case",
    is("class", ...classes),
    ["get", "label"],
    "",
  ];
  const streets = only("motorway", "major", "minor", "pedestrian");
  return ["step", ["zoom"], only("motorway", "major"), 14, streets, 18, ["get", "label"]];
}

function streetNames(style: Lettering): Layer {
  const layout = {
    "symbol-placement": "line",
    "symbol-spacing": 260,
    "symbol-sort-key": byField("class", { motorway: 0, major: 1, minor: 2 }, 3),
    "text-pitch-alignment": "viewport",
    "text-max-angle": 20,
    "text-padding": 7,
  } as const;
  const looks = [lettered(style, streetName()), { layout }];
  return { ...symbol("road_label", looks, { minzoom: 12 }), id: LAYERS.streetNames };
}

function placeNames(style: Lettering, kinds: string[], spacing: Layout, zooms: Scope): Layer {
  const rank: Expression = ["get", "rank"];
  const layout = { "symbol-sort-key": rank, ...spacing };
  return symbol("place_label", [lettered(style, ["get", "name"]), { layout }], {
    ...zooms,
    filter: is("kind", ...kinds),
  });
}

/** Where names compete for room, the later layer wins. */
export function labelLayers({ labels }: MapDesign): Layer[] {
  return [
    symbol("house_number", [lettered(labels.houseNumber, ["get", "number"])], { minzoom: 17.6 }),
    placeNames(labels.park, ["park"], ROOMY, { minzoom: 13 }),
    streetNames(labels.street),
    placeNames(labels.water, ["water"], ROOMY, { minzoom: 10 }),
    placeNames(
      labels.district,
      ["district"],
      { "text-padding": 20 },
      { minzoom: 11.5, maxzoom: 15.5 },
    ),
    placeNames(labels.district, ["village"], ROOMY, { minzoom: 10, maxzoom: 15.5 }),
    placeNames(labels.town, ["city", "town"], STEPS_ASIDE, { maxzoom: 13.5 }),
  ];
}
