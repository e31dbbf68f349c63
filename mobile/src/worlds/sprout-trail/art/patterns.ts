import { scattered, tile, withDoubles } from "../../../../art/patterns";
import type { Sprite } from "../../../../art/types";
import { boxPath, circlePath, filled, group, moved, repeat, starPath, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { SUN, WHITE } from "../palette";
import { ROUND, SPROUT } from "../shapes";
import { daisy } from "./plants";
import { BED, GRASS, SAND } from "./tints";

/** Marks in tidy rows, every other row shifted by half a step. */
function staggered(size: number, step: number, mark: (x: number, y: number) => string): string {
  const across = size / step;
  return repeat(across ** 2, (index) => {
    const [column, row] = [index % across, Math.floor(index / across)];
    return mark((column + (row % 2 ? 0.75 : 0.25)) * step, (row + 0.5) * step);
  });
}

function tuftPath(x: number, y: number): string {
  return `M${x - 1} ${y}l-1.2-2.2M${x + 1} ${y}l1.2-2.2`;
}

function chequer(size: number, square: number, opacity: number): SvgMarkup {
  const across = size / square;
  const squares = repeat(across ** 2, (index) => {
    const [column, row] = [index % across, Math.floor(index / across)];
    return (column + row) % 2 ? boxPath(column * square, row * square, square, square) : "";
  });
  return filled(squares, "#2FAE6B", { "fill-opacity": opacity });
}

function seedlings(size: number, step: number, color: string): SvgMarkup {
  const seedling = filled(SPROUT, color, { ...ROUND, stroke: color, "stroke-width": 2 });
  return staggered(size, step, (x, y) => moved([x, y + 2], 0.3, seedling));
}

function flowerBed(petals: string, heart: string): Sprite {
  return tile(
    64,
    BED,
    staggered(64, 32, (x, y) => daisy([x, y], 5.5, petals, heart)),
  );
}

const TALL_GRASS = staggered(
  32,
  16,
  (x, y) => `M${x - 2.5} ${y + 3}l-1-4.5 2.4 2L${x} ${y - 3.5}l1.1 4 2.4-2-1 4.5Z`,
);

const WAVELETS = group(
  { opacity: 0.72 },
  stroked("M7 16q4.5 5 9 0 4.5 5 9 0M39 48q4.5 5 9 0 4.5 5 9 0", WHITE, 1.9),
  filled(starPath([49, 17], 3.2, 1, 4) + circlePath(15, 49, 1), WHITE, { "fill-opacity": 0.75 }),
);

const GROUNDS: Record<string, Sprite> = {
  grass: tile(64, GRASS, stroked(scattered(64, 3, 4, tuftPath), "#7FD287", 1.1)),
  lawn: tile(
    64,
    "none",
    chequer(64, 8, 0.085),
    daisy([12, 20], 2.8),
    daisy([44, 52], 2.4, "#FFF0A0", WHITE),
  ),
  meadow: tile(
    64,
    "#7DD884",
    stroked(scattered(64, 4, 4, tuftPath), "#56BE70", 1.1),
    daisy([16, 15], 3),
    daisy([48, 33], 2.6, SUN, WHITE),
    daisy([29, 50], 2.6),
  ),
  "tall-grass": tile(
    32,
    "#4FC27A",
    filled(TALL_GRASS, "#36A866", { ...ROUND, stroke: "#36A866", "stroke-width": 0.8 }),
  ),
  furrows: tile(
    32,
    "#DDEB9A",
    filled(boxPath(0, 7, 32, 6) + boxPath(0, 23, 32, 6), "#E6D08C"),
    seedlings(32, 16, "#62BE62"),
  ),
  sand: tile(
    64,
    SAND,
    filled(
      scattered(64, 5, 2, (x, y) => circlePath(x, y, 0.8)),
      "#EBC983",
    ),
    filled(starPath([26, 38], 2.8, 1.2), "#FFB48C", { ...ROUND, stroke: "#FFB48C" }),
  ),
  wavelets: tile(64, "none", WAVELETS),
};

export const PATTERNS: Record<string, Sprite> = {
  ...withDoubles(GROUNDS),
  "mown-bed": tile(32, BED, filled(boxPath(0, 0, 16, 32), "#A1E699")),
  "daisy-bed": flowerBed(WHITE, SUN),
  "buttercup-bed": flowerBed("#FFE273", WHITE),
  "lavender-bed": flowerBed("#C9BCFA", WHITE),
  unexplored: tile(64, "#C4EEC6", seedlings(64, 32, "#A3DFAB")),
};
