import type { CellKind } from "@elseway/shared";
import { PLASTER, STEEL } from "../palette";

/** What the land and the things on it are made of, for the pictures and the extrusions alike. */

export const EARTH = "#77502D";
export const FOAM = "#C9EEFF";
export const PANE = "#2F5584";

export const GROUNDS: Record<CellKind, string> = {
  deep: "#2A66C0",
  water: "#3585D8",
  shallow: "#49A6E6",
  sand: "#EBD594",
  grass: "#82B94D",
  park: "#66AE3C",
  wood: "#3F8232",
  farm: "#B5B04C",
  verge: "#A39B58",
};

export interface Masonry {
  wall: string;
  roof: string;
}

export const MASONRY = {
  clay: { wall: "#F5D0AC", roof: "#D25B42" },
  copper: { wall: "#E2E5EB", roof: "#45A8A0" },
  slate: { wall: PLASTER, roof: STEEL },
  oak: { wall: "#FAE3A4", roof: "#B98044" },
} satisfies Record<string, Masonry>;

export const LEAVES = {
  oak: "#3FA236",
  birch: "#6FBF36",
  pine: "#25793F",
  cherry: "#EE9DBB",
};
