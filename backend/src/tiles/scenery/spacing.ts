import type { RoadClass } from "@elseway/shared";

/** The zoom of guidance, where worlds change to large sprites and extrusions. */
export const CLOSE_ZOOM = 16;

/** How much room scenery takes and leaves at one zoom, in points. */
export interface Spacing {
  /** Half the width that the widest world draws a minor street. */
  streetHalfWidth: number;
  /** From the edge of a street to a foot. */
  fromStreet: number;
  /** From the middle of a junction to a foot. */
  fromJunction: number;
  fromWater: number;
  betweenHouses: number;
  /** Trees along a tile's side. Rows are staggered in pairs, so that count is even. */
  treesPerSide: { scatter: number; rows: number };
}

const OVERVIEW: Spacing = {
  streetHalfWidth: 1,
  fromStreet: 3,
  fromJunction: 6,
  fromWater: 4,
  betweenHouses: 26,
  treesPerSide: { scatter: 48, rows: 36 },
};

const BY_ZOOM: Partial<Record<number, Spacing>> = {
  14: {
    streetHalfWidth: 2.5,
    fromStreet: 5,
    fromJunction: 12,
    fromWater: 4,
    betweenHouses: 15,
    treesPerSide: { scatter: 56, rows: 40 },
  },
  15: {
    streetHalfWidth: 4,
    fromStreet: 6,
    fromJunction: 18,
    fromWater: 4,
    betweenHouses: 21,
    treesPerSide: { scatter: 44, rows: 32 },
  },
  // Guidance tilts the map and turns it any way, so a sprite hides the ground on every side of it.
  [CLOSE_ZOOM]: {
    streetHalfWidth: 6,
    fromStreet: 12,
    fromJunction: 36,
    fromWater: 6,
    betweenHouses: 28,
    treesPerSide: { scatter: 32, rows: 24 },
  },
};

export function spacingAt(zoom: number): Spacing {
  return BY_ZOOM[zoom] ?? OVERVIEW;
}

/** The streets, by their width relative to a minor one. Other classes are drawn as thin trails. */
export const STREET_WIDTHS: Partial<Record<RoadClass, number>> = {
  motorway: 1.7,
  major: 1.5,
  minor: 1,
  pedestrian: 0.6,
};
