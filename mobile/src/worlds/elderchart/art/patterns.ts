import { scattered, stains, tile, withDoubles } from "../../../../art/patterns";
import type { Sprite } from "../../../../art/types";
import { boxPath, circlePath, filled, noise, placed, repeat, spokesPath, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { GOLD, IVORY } from "../palette";
import { scallopsPath, sparkPath } from "../tooling";
import { SIENNA, UMBER, VERMILION, WAVE } from "./pigments";

/** Every fourth row is gold. */
function waves(): Sprite {
  const row = (index: number): string => scallopsPath((index % 2) * -8, 2 + index * 8, 16, 3);
  return tile(
    32,
    "none",
    stroked(repeat(3, row), WAVE, 0.6, { "stroke-opacity": 0.5 }),
    stroked(row(3), GOLD, 0.65, { "stroke-opacity": 0.66 }),
  );
}

/** Sprigs and tiny flowers, as on a tapestry. */
function meadow(): Sprite {
  const sprigs = scattered(
    64,
    3,
    4,
    (x, y) => `M${x - 2.5} ${y - 1}q2 0 2.5 2.5.5-2.5 2.5-2.5M${x} ${y + 1}v-3.4`,
  );
  const flowers = (across: number): string =>
    scattered(64, across, 2, (x, y) => circlePath(x, y, 0.7));
  return tile(
    64,
    "none",
    stroked(sprigs, "#4F7A45", 0.55, { "stroke-opacity": 0.6 }),
    filled(flowers(4), IVORY, { "fill-opacity": 0.75 }),
    filled(flowers(2), VERMILION, { "fill-opacity": 0.55 }),
  );
}

function cobbles(): Sprite {
  const stones = repeat(15, (stone) => {
    const [column, course] = [stone % 5, Math.floor(stone / 5)];
    const color = ["#C2A270", "#B39262", "#CDB182"][Math.floor(noise(column % 4, course) * 3)];
    return filled(
      boxPath(column * 8 - (course % 2) * 4 + 0.5, course * 5.2 + 0.7, 7, 4.2, 1.8),
      color,
    );
  });
  return { width: 32, height: 16, markup: filled(boxPath(0, 0, 32, 16), "#8F7048") + stones };
}

function peak(x: number, y: number): SvgMarkup {
  return placed(
    x,
    y,
    filled("M-11 0Q-5-5 0-15 5-5 11 0Z", IVORY),
    filled("M0-15Q5-5 11 0H2L-1-5l2-3Z", "#C79A6B"),
    stroked("M-11 0Q-5-5 0-15 5-5 11 0", UMBER, 0.8),
  );
}

/** Downs and mountain ranges, for the Earth seen from afar. */
function realms(): Sprite {
  const ranges = repeat(5, (range) => {
    const [x, y] = [26 + range * 50, 32 + ((range * 2) % 5) * 52];
    return peak(x, y - 5) + peak(x - 13, y) + (range % 2 ? "" : peak(x + 12, y + 2));
  });
  const hills = scattered(256, 5, 9, (x, y) => `M${x - 8} ${y}q4-7 9-1m-2 3q5-8 10 0`);
  const downs = stroked(hills, SIENNA, 0.7, { "stroke-opacity": 0.6 });
  return tile(256, "none", downs, ranges);
}

/** Bare vellum, ruled for a survey that was never made. */
function rhumbs(): Sprite {
  const lines = stroked(spokesPath([64, 64], 9, 92, 8), SIENNA, 0.5, { "stroke-opacity": 0.25 });
  return tile(128, "none", lines, filled(sparkPath([64, 64], 6), SIENNA, { "fill-opacity": 0.3 }));
}

const grains = scattered(32, 5, 1, (x, y) => circlePath(x, y, 0.45));
const ears = repeat(2, (ear) => `M${4 + ear * 8} ${7 + ear * 8}v-5m-1.6 1 1.6 1.8 1.6-1.8`);

/**
 * Marks with no ground of their own. MapLibre packs a tile's patterns and pictures side by side, and
 * a pale edge would show as a hairline beside a ship on the dark sea.
 */
const GROUNDS = {
  waves: waves(),
  meadow: meadow(),
  sand: tile(32, "none", filled(grains, "#BE9550")),
  furrows: tile(16, "none", stroked(ears, "#BBA052", 0.5)),
};

export const PATTERNS: Record<string, Sprite> = {
  ...withDoubles(GROUNDS),
  mottle: tile(256, "none", stains(256, "#8A5A1E", 21)),
  cobbles: cobbles(),
  realms: realms(),
  rhumbs: rhumbs(),
};
