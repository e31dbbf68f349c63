import { enlarged } from "../../../../art/figures";
import type { SceneryDesign, SceneryPictures } from "../../../../art/style/design";
import type { Sprite } from "../../../../art/types";
import { BATH_TOYS } from "./bathToys";
import { PAINTS } from "./fittings";
import {
  acornHut,
  bakery,
  bungalow,
  chalet,
  cottage,
  iceCreamParlour,
  toyShop,
  villa,
} from "./houses";
import {
  bigWheel,
  clockTower,
  flats,
  glasshouse,
  observatory,
  pinwheelMill,
  school,
  stadium,
} from "./landmarks";
import { PLANTS } from "./plants";
import { toySprite } from "./toys";

const { coral, blue, gold, violet, teal } = PAINTS;

const TOYS = {
  ...PLANTS,
  "coral-cottage": cottage(coral),
  "blue-cottage": cottage(blue),
  "violet-cottage": cottage(violet),
  "coral-chalet": chalet(coral),
  "teal-chalet": chalet(teal),
  "gold-hut": acornHut(gold),
  "blue-villa": villa(blue),
  "violet-villa": villa(violet),
  "gold-bungalow": bungalow(gold),
  "teal-bungalow": bungalow(teal),
  "toy-shop": toyShop(blue),
  bakery: bakery(coral),
  parlour: iceCreamParlour(violet),
  "gold-flats": flats(gold),
  "violet-flats": flats(violet),
  "blue-flats": flats(blue),
  "clock-tower": clockTower(coral),
  mill: pinwheelMill(teal),
  school: school(coral),
  glasshouse: glasshouse(teal),
  observatory: observatory(violet),
  stadium: stadium(blue),
  "big-wheel": bigWheel(teal),
};

type ToyName = keyof typeof TOYS;
type Cast = Record<keyof SceneryPictures, (ToyName | "")[]>;

// prettier-ignore
const HOMES: ToyName[] = [
  "coral-cottage", "blue-villa", "gold-hut", "teal-chalet", "violet-cottage",
  "gold-bungalow", "blue-cottage", "coral-chalet", "teal-bungalow", "violet-villa",
];
const SHOPS: ToyName[] = ["toy-shop", "bakery", "parlour", "gold-bungalow", "teal-chalet"];

/**
 * In guidance some plots are left as gardens, so that cross streets show through a dense
 * town. There is no blossom, which would compete with the route.
 */
const NEAR: Cast = {
  tree: ["oak", "orange", "fir", "bush", "oak", "lime", "oak", "sunflowers", "lime", "oak"],
  house: [...HOMES, "orange", "bush", "lime", "sunflowers"],
  shop: [...SHOPS, "oak", "orange"],
  hall: ["school", "glasshouse", "observatory"],
  tower: ["gold-flats", "violet-flats", "clock-tower", "blue-flats", "mill"],
  castle: ["stadium", "big-wheel", "glasshouse", "gold-flats"],
};

/** Bare plots let the lawns and streets show between the houses. */
// prettier-ignore
const FAR: Cast = {
  ...NEAR,
  tree: [
    "oak", "oak", "oak", "orange", "oak", "oak", "fir", "oak", "oak", "lime", "oak", "oak", "fir", "oak",
    "oak", "oak", "oak", "orange", "oak", "oak", "fir", "oak", "oak", "lime", "oak", "oak", "blossom", "oak",
  ],
  house: [...HOMES, "lime", "", "", "", ""],
  shop: [...SHOPS, "orange", "", "", "", ""],
};

export const SCENERY: SceneryDesign = {
  layout: "rows",
  far: FAR,
  near: enlarged(NEAR),
  ornaments: ["yacht", "duck", "tug", "yacht", "whale"],
};

function namesIn(cast: Cast): ToyName[] {
  return [...new Set(Object.values(cast).flat())].filter((name) => name !== "");
}

/** From afar, trees are drawn larger than houses so that their rows close into a wood. */
export const SCENERY_SPRITES: Record<string, Sprite> = Object.fromEntries([
  ...namesIn(FAR).map((name) => [name, toySprite(TOYS[name], name in PLANTS ? 0.56 : 0.46)]),
  ...namesIn(NEAR).map((name) => [`${name}-near`, toySprite(TOYS[name], 1)]),
  ...Object.entries(BATH_TOYS).map(([name, toy]) => [name, toySprite(toy, 0.95)]),
]);
