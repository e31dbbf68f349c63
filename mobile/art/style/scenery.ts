import type { SceneryDesign, SceneryPictures } from "./design";
import {
  byField,
  byVariant,
  byZoom,
  CLOSE_ZOOM,
  type Expression,
  GUIDANCE_ZOOM,
  HOME_ZOOM,
  is,
} from "./expressions";
import { type Data, type Layer, type Scope, symbol } from "./layers";

/** Pictures that stand on their feet, nearer ones in front, and never push a label away. */
export function standingPictures(
  data: Data,
  pictures: SceneryPictures,
  size: Expression,
  { filter, ...zooms }: Scope,
): Layer[] {
  const kinds = Object.entries(pictures).filter(([, names]) => names?.length);
  if (kinds.length === 0) return [];
  const table = Object.fromEntries(kinds.map(([kind, names]) => [kind, byVariant(names)]));
  const layout = {
    "icon-image": byField<Expression | string>("kind", table, ""),
    "icon-size": size,
    "icon-anchor": "bottom",
    "icon-allow-overlap": true,
    "icon-ignore-placement": true,
    "symbol-z-order": "viewport-y",
  } as const;
  const drawn = is("kind", ...Object.keys(table));
  return [
    symbol(data, [{ layout }], { ...zooms, filter: filter ? ["all", drawn, filter] : drawn }),
  ];
}

/** The wide padding keeps ornaments rare, and clear of names. */
export function ornamentLayers(data: Data, { ornaments }: SceneryDesign, scope: Scope): Layer[] {
  if (ornaments.length === 0) return [];
  const layout = {
    "icon-image": byVariant(ornaments),
    "icon-size": byZoom([1, 0.5], [3, 0.7], [11, 0.7], [HOME_ZOOM, 1], [GUIDANCE_ZOOM, 1.2]),
    "icon-padding": 36,
  };
  return [symbol(data, [{ layout }], scope)];
}

export function sceneryLayers(scenery: SceneryDesign): Layer[] {
  const { layout, far, near, farScale = 1 } = scenery;
  const filter = is("layout", layout, "both");
  const farSize = byZoom(
    [10, 0.66 * farScale],
    [13, 0.76 * farScale],
    [HOME_ZOOM, farScale],
    [CLOSE_ZOOM, 1.35 * farScale],
  );
  const nearSize = byZoom([CLOSE_ZOOM, 0.64], [GUIDANCE_ZOOM, 1], [19, 1.6]);
  return [
    ...ornamentLayers("ornament", scenery, { minzoom: 10 }),
    ...standingPictures("scenery", far, farSize, { filter, minzoom: 10, maxzoom: CLOSE_ZOOM }),
    ...standingPictures("scenery", near, nearSize, { filter, minzoom: CLOSE_ZOOM }),
  ];
}
