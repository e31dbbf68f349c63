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
  /** From the middle of a path or stream. Further out, woods close over them. */
  fromTrail: number;
  /** With north up, how far above its foot a sprite's body is. That keeps off streets too. */
  rise: number;
  betweenHouses: number;
  /** Trees along a tile's side. Rows are staggered in pairs, so that count is even. */
  treesPerSide: { scatter: number; rows: number };
}

const OVERVIEW: Spacing = {
  streetHalfWidth: 1,
  fromStreet: 3,
  fromJunction: 6,
  fromWater: 4,
  fromTrail: 0,
  rise: 4,
  betweenHouses: 26,
  treesPerSide: { scatter: 48, rows: 36 },
};

const BY_ZOOM: Partial<Record<number, Spacing>> = {
  14: {
    streetHalfWidth: 2.5,
    fromStreet: 4,
    fromJunction: 10,
    fromWater: 4,
    fromTrail: 0,
    rise: 6,
    betweenHouses: 17,
    treesPerSide: { scatter: 56, rows: 40 },
  },
  15: {
    streetHalfWidth: 4,
    fromStreet: 6,
    fromJunction: 18,
    fromWater: 4,
    fromTrail: 2,
    rise: 8,
    betweenHouses: 22,
    treesPerSide: { scatter: 44, rows: 32 },
  },
  // Guidance tilts the map and turns it any way, so a sprite hides the ground on every side of it.
  [CLOSE_ZOOM]: {
    streetHalfWidth: 6,
    fromStreet: 12,
    fromJunction: 36,
    fromWater: 6,
    fromTrail: 3,
    rise: 0,
    betweenHouses: 28,
    treesPerSide: { scatter: 32, rows: 24 },
  },
};

export function spacingAt(zoom: number): Spacing {
  return BY_ZOOM[zoom] ?? OVERVIEW;
}

/** Streets and railways, by width relative to a minor street. Other classes are thin trails. */
export const STREET_WIDTHS: Partial<Record<RoadClass, number>> = {
  motorway: 1.7,
  major: 1.5,
  minor: 1,
  pedestrian: 0.6,
  rail: 0.2,
};
