import { atBothSizes, enlarged } from "../../../../art/figures";
import type { SceneryDesign, SceneryPictures } from "../../../../art/style/design";
import type { Sprite } from "../../../../art/types";
import { compassRose } from "../tooling";
import { painted } from "./brush";
import { HOUSES } from "./houses";
import { LANDMARKS } from "./landmarks";
import { CARRACK, LEVIATHAN, SERPENT } from "./marvels";
import { TREES } from "./trees";

const STANDING = { ...TREES, ...HOUSES, ...LANDMARKS };
const FAR_SCALE = 0.47;
const NEAR_SCALE = 0.96;

type Picture = keyof typeof STANDING | "";

// prettier-ignore
const PICTURES: Record<keyof SceneryPictures, Picture[]> = {
  tree: [
    "oak", "elm", "cypress", "", "elm", "oak", "fir", "", "golden-oak", "elm",
    "cypress", "", "oak", "elm", "apple", "", "cypress", "oak", "elm", "",
  ],
  house: [
    "red-cottage", "blue-cottage", "croft", "green-cottage", "townhouse",
    "red-cottage", "merchants", "blue-cottage", "manor", "red-cottage",
  ],
  shop: ["inn", "stall", "merchants", "townhouse", "pavilion", "blue-cottage", "inn", "merchants"],
  hall: ["guildhall", "rotunda", "manor", "inn"],
  tower: ["red-spire", "green-spire", "stargazer", "beacon", "red-spire", "green-spire", "windmill"],
  castle: ["castle", "citadel"],
};

/** From above, towers hide nothing, so there are more. Bare plots let the washes and streets show. */
// prettier-ignore
const SKYLINE: Partial<typeof PICTURES> = {
  house: [...PICTURES.house, "red-spire", "green-spire", "green-cottage", "townhouse", "stargazer", "", "", "", "", ""],
  shop: [...PICTURES.shop, "", "", "", "", "", ""],
  hall: [...PICTURES.hall, "castle", "red-spire", "citadel"],
};

export const SCENERY: SceneryDesign = {
  layout: "scatter",
  far: { ...PICTURES, ...SKYLINE },
  near: enlarged({ ...PICTURES, house: [...PICTURES.house, "", "", "", ""] }),
  ornaments: ["serpent", "carrack", "rose", "serpent", "leviathan"],
};

export const SCENERY_SPRITES: Record<string, Sprite> = {
  serpent: painted(SERPENT, 0.86),
  carrack: painted(CARRACK, 0.86),
  leviathan: painted(LEVIATHAN, 0.8),
  rose: { width: 76, height: 76, markup: compassRose([38, 38], 38) },
  ...atBothSizes(
    STANDING,
    (figure) => painted(figure, FAR_SCALE),
    (figure) => painted(figure, NEAR_SCALE),
  ),
};
