/**
 * A place is indexed as a set of terms. Most are a word behind the mark of the field that it came
 * from. The rest let the index narrow down a very common word: to places in one area, to names of
 * one length, or to landmarks.
 */
import { WORLD_WIDTH, type XY } from "../db/mercator";
import { withoutFillers } from "./words";

export const FIELDS = { name: "n/", kind: "k/", number: "h/", address: "a/" } as const;
export type Field = keyof typeof FIELDS;

export const LANDMARK_TERM = "landmark";
/** Places that rank this well are offered from any distance. */
export const LANDMARK_RANK = 35;
/** Cells are map tiles, about 1.5 km wide at this zoom. */
export const CELL_ZOOM = 14;

export function nameLengthTerm(words: string[]): string {
  return `words/${withoutFillers(words).length}`;
}

/** A quadkey, so the term of a larger cell is a prefix of the terms inside it. */
export function cellTerm([x, y]: XY, zoom = CELL_ZOOM): string {
  const column = Math.floor((x / WORLD_WIDTH + 0.5) * 2 ** zoom);
  const row = Math.floor((y / WORLD_WIDTH + 0.5) * 2 ** zoom);
  let key = 0;
  for (let bit = zoom - 1; bit >= 0; bit--) {
    key = key * 4 + ((row >> bit) & 1) * 2 + ((column >> bit) & 1);
  }
  return `cell/${key.toString(4).padStart(zoom, "0")}`;
}
