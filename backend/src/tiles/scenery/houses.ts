import type { TileLayers } from "@elseway/shared";
import type { LayerFeature } from "../mvt";
import { isInTile, type Point } from "../tileGrid";
import type { Plot } from "./plots";
import { fillDisc, PIXEL_COUNT, PIXEL_POINTS, pixelAt } from "./raster";
import { distance } from "./shapes";
import { canStandAt, type Terrain } from "./terrain";

type Building = TileLayers["building"];
type HouseKind = Exclude<TileLayers["scenery"]["kind"], "tree">;

/** How wide each picture is, relative to a plain house. */
const WIDTHS: Record<HouseKind, number> = { house: 1, shop: 1, tower: 1, hall: 1.15, castle: 1.4 };

/**
 * Grand buildings, first match wins. Two of a kind keep `apart` house spacings between them, so a
 * city centre is a town with landmarks and not a field of castles.
 */
const LANDMARKS: { kind: HouseKind; apart: number; suits(building: Building): boolean }[] = [
  {
    kind: "castle",
    apart: 10,
    suits: ({ height, area }) => area >= 1500 && height * area >= 30_000,
  },
  { kind: "tower", apart: 3, suits: ({ height }) => height >= 20 },
  { kind: "hall", apart: 2, suits: ({ use }) => use === "hall" },
  { kind: "hall", apart: 5, suits: ({ area }) => area >= 800 },
  { kind: "tower", apart: 5, suits: ({ height, area }) => height >= 14 && area >= 300 },
];

/** A tall picture hides more ground, so it keeps this many times as far from a junction. */
const LANDMARK_SETBACK = 1.4;

/** The steps that a house may take from its plot to find room, nearest first. */
function nudgesWithin(reach: number): Point[] {
  const origin = { x: 0, y: 0 };
  const limit = Math.floor(reach / PIXEL_POINTS) * PIXEL_POINTS;
  const nudges: Point[] = [];
  for (let y = limit; y >= -limit; y -= PIXEL_POINTS) {
    for (let x = -limit; x <= limit; x += PIXEL_POINTS) {
      if (distance(origin, { x, y }) <= reach) nudges.push({ x, y });
    }
  }
  return nudges.sort((a, b) => distance(origin, a) - distance(origin, b));
}

/**
 * Stands houses on the largest plots first. Each keeps half the spacing from the tile's edge, so
 * that houses are as far apart across a seam as anywhere else without knowing the next tile's.
 */
export function placeHouses(
  terrain: Terrain,
  plots: readonly Plot[],
  businesses: readonly Point[],
): LayerFeature<"scenery">[] {
  const { betweenHouses, fromJunction } = terrain.spacing;
  const nudges = nudgesWithin(betweenHouses * 0.45);
  const isTaken = new Uint8Array(PIXEL_COUNT);
  const hasBusiness = new Uint8Array(PIXEL_COUNT);
  for (const business of businesses) fillDisc(hasBusiness, business, betweenHouses * 0.6);
  const landmarks: { kind: HouseKind; foot: Point }[] = [];

  function findRoom(middle: Point): Point | undefined {
    if (isTaken[pixelAt(middle.x, middle.y)]) return undefined;
    for (const nudge of nudges) {
      const foot = { x: Math.round(middle.x) + nudge.x, y: Math.round(middle.y) + nudge.y };
      const isFree = !isTaken[pixelAt(foot.x, foot.y)] && canStandAt(terrain, foot);
      if (isFree && isInTile(foot, betweenHouses / 2)) return foot;
    }
    return undefined;
  }

  function landmarkFor(building: Building, foot: Point): HouseKind | undefined {
    const toJunction = terrain.toJunction(pixelAt(foot.x, foot.y));
    if (toJunction < LANDMARK_SETBACK * fromJunction) return undefined;
    return LANDMARKS.find(
      ({ kind, apart, suits }) =>
        suits(building) &&
        landmarks.every(
          (other) => other.kind !== kind || distance(foot, other.foot) >= apart * betweenHouses,
        ),
    )?.kind;
  }

  const houses: LayerFeature<"scenery">[] = [];
  const largestFirst = plots
    .filter(({ middle }) => isInTile(middle))
    .sort(
      (a, b) =>
        b.fields.area - a.fields.area ||
        a.fields.variant - b.fields.variant ||
        a.middle.x - b.middle.x,
    );
  for (const { fields, middle } of largestFirst) {
    const foot = findRoom(middle);
    if (!foot) continue;
    const landmark = landmarkFor(fields, foot);
    if (landmark) landmarks.push({ kind: landmark, foot });
    const isShop = fields.use === "shop" || hasBusiness[pixelAt(foot.x, foot.y)];
    const kind = landmark ?? (isShop ? "shop" : "house");
    fillDisc(isTaken, foot, betweenHouses * WIDTHS[kind]);
    houses.push({ fields: { kind, layout: "both", variant: fields.variant }, parts: [[foot]] });
  }
  return houses;
}
