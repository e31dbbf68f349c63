import { MAX_TILE_ZOOM, type TileLayers } from "@elseway/shared";
import type { Feature } from "../osm/features";
import { coverOf, isWater } from "./classify";

interface LabelStyle {
  kind: TileLayers["place_label"]["kind"];
  rank: number;
  minZoom: number;
}

const PLACE_STYLES = new Map<string | undefined, LabelStyle>([
  ["city", { kind: "city", rank: 8, minZoom: 6 }],
  ["town", { kind: "town", rank: 18, minZoom: 9 }],
  ["village", { kind: "village", rank: 30, minZoom: 11 }],
  ["suburb", { kind: "district", rank: 32, minZoom: 11 }],
  ["quarter", { kind: "district", rank: 40, minZoom: 12 }],
  ["neighbourhood", { kind: "district", rank: 50, minZoom: 13 }],
  ["hamlet", { kind: "village", rank: 52, minZoom: 13 }],
]);
const MIN_LABELLED_AREA = 2000;
/** A bay is often mapped as a bare point. */
const USUAL_BAY_AREA = 300_000;
/** About 40 points across at zoom 14. */
const AREA_AT_ZOOM_14 = 16_000;

function styleByArea(kind: LabelStyle["kind"], area: number): LabelStyle | undefined {
  if (area < MIN_LABELLED_AREA) return undefined;
  const zoom = Math.max(9, 14 - Math.log2(area / AREA_AT_ZOOM_14) / 2);
  return { kind, rank: Math.round(zoom * 5), minZoom: Math.min(MAX_TILE_ZOOM, Math.ceil(zoom)) };
}

/** How a named feature is labelled on the map, if it is. */
export function labelStyleOf({ tags, area }: Feature): LabelStyle | undefined {
  const place = PLACE_STYLES.get(tags.place);
  if (place) {
    const populationDigits = Math.min(8, tags.population?.replace(/\D/g, "").length ?? 0);
    return { ...place, rank: place.rank - populationDigits };
  }
  if (tags.natural === "bay" || tags.natural === "strait" || tags.place === "sea") {
    return styleByArea("water", area || USUAL_BAY_AREA);
  }
  if (isWater(tags)) return styleByArea("water", area);
  const isOpenSpace = ["park", "wood", "sand"].includes(coverOf(tags) ?? "");
  return isOpenSpace ? styleByArea("park", area) : undefined;
}
