import { atBothSizes, enlarged } from "../../../../art/figures";
import type { SceneryDesign, SceneryPictures } from "../../../../art/style/design";
import type { Sprite } from "../../../../art/types";
import { SCHOONER, STEAMER } from "./boats";
import { printed } from "./engraving";
import { PLANTS } from "./plants";
import { RANCH } from "./ranch";
import { TOWN } from "./town";

const STANDING = { ...PLANTS, ...TOWN, ...RANCH };

type Picture = keyof typeof STANDING | "";

// prettier-ignore
const PICTURES: Record<keyof SceneryPictures, Picture[]> = {
  tree: [
    "pine", "pinyon", "spruce", "", "cottonwood", "pine", "pinyon", "", "spruce", "pinyon",
    "pine", "", "cottonwood", "pine", "pinyon", "", "aspen", "pine", "pinyon", "cottonwood",
  ],
  house: ["cabin", "saguaro", "homestead", "sagebrush", "wagon", "adobe", "tent", "horse"],
  shop: ["saloon", "store", "barber", "marshal"],
  hall: ["schoolhouse", "bank", "barn", "saloon"],
  tower: ["water-tower", "windmill", "hotel"],
  castle: ["fort", "courthouse"],
};

/** Leaves plots bare, so that the streets and the surveyed footprints show between the pictures. */
function onePlotIn(plots: number, names: Picture[]): Picture[] {
  return names.flatMap((name) => [name, ...Array<Picture>(plots - 1).fill("")]);
}

export const SCENERY: SceneryDesign = {
  layout: "scatter",
  far: { ...PICTURES, house: onePlotIn(5, PICTURES.house), shop: onePlotIn(3, PICTURES.shop) },
  farScale: 1.08,
  near: enlarged({
    ...PICTURES,
    house: onePlotIn(2, PICTURES.house),
    shop: [...PICTURES.shop, "", ""],
  }),
  ornaments: ["steamer", "schooner"],
};

export const SCENERY_SPRITES: Record<string, Sprite> = {
  // At half size the pen stays bold.
  ...atBothSizes(STANDING, (figure) => printed(figure, 0.5, 1.7), printed),
  steamer: printed(STEAMER, 0.84),
  schooner: printed(SCHOONER, 0.84),
};
