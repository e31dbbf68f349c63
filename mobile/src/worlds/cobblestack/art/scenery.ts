import type { SceneryDesign } from "../../../../art/style/design";
import type { Sprite } from "../../../../art/types";
import { PLASTER } from "../palette";
import { LEAVES, MASONRY, type Masonry } from "./materials";
import * as models from "./models";
import { type Box, pictured } from "./voxels";

type Sprites = Record<string, Sprite>;

function onLand(model: Box[]): Sprite {
  return pictured(model, { unit: 1.5, shadow: "#12300F" });
}

function afloat(model: Box[]): Sprite {
  return pictured(model, { unit: 2.25, outline: 0 });
}

function inEachMasonry(name: string, build: (masonry: Masonry) => Box[]): Sprites {
  return Object.fromEntries(
    Object.entries(MASONRY).map(([kind, masonry]) => [`${name}-${kind}`, onLand(build(masonry))]),
  );
}

const TREES: Sprites = {
  oak: onLand(models.cubeTree(LEAVES.oak)),
  elm: onLand(models.crownedTree(LEAVES.oak)),
  birch: onLand(models.cubeTree(LEAVES.birch, PLASTER)),
  lime: onLand(models.cubeTree(LEAVES.birch)),
  pine: onLand(models.PINE),
  cherry: onLand(models.crownedTree(LEAVES.cherry)),
};
const HOUSES = {
  ...inEachMasonry("cottage", models.cottage),
  ...inEachMasonry("gable", models.gabledHouse),
  ...inEachMasonry("lodge", (masonry) => models.turned(models.gabledHouse(masonry))),
};
const SHOPS = inEachMasonry("shop", models.shop);
const TOWERS = inEachMasonry("tower", models.tower);
const HALLS = inEachMasonry("hall", models.hall);
const CASTLES = { castle: onLand(models.CASTLE) };
const AT_SEA = {
  sailboat: afloat(models.turned(models.SAILBOAT)),
  tug: afloat(models.TUG),
  whale: afloat(models.turned(models.WHALE)),
};

export const SCENERY_SPRITES: Sprites = {
  ...TREES,
  ...HOUSES,
  ...SHOPS,
  ...TOWERS,
  ...HALLS,
  ...CASTLES,
  ...AT_SEA,
};

const GROVE = ["oak", "lime", "pine", "elm", "", "birch", "oak", "pine", "lime"];

/** Some plots are left bare, which keeps a dense town calm enough to read. */
export const SCENERY: SceneryDesign = {
  layout: "rows",
  farScale: 1.06,
  far: {
    tree: [...GROVE, ...GROVE, ...GROVE, "cherry"],
    house: [...Object.keys(HOUSES), "", "", ""],
    shop: [...Object.keys(SHOPS), ""],
    tower: Object.keys(TOWERS),
    hall: Object.keys(HALLS),
    castle: Object.keys(CASTLES),
  },
  // From zoom 16 the scenery is real cubes.
  near: {},
  ornaments: Object.keys(AT_SEA),
};
