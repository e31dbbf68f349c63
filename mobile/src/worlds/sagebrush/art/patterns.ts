import { doubled, tile } from "../../../../art/patterns";
import type { Sprite } from "../../../../art/types";
import { boxPath, circlePath, element, filled, noise, repeat, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { CREAM, INK, SEPIA, STAIN } from "../palette";
import { PRAIRIE } from "./tints";

const SHEET = 256;

/** One mark in each square of a grid, shifted at random but never over the tile's edge. */
function scattered(
  size: number,
  across: number,
  margin: number,
  mark: (x: number, y: number) => string,
): string {
  const square = size / across;
  const place = (cell: number, luck: number): number =>
    Math.round(2 * (cell * square + margin + luck * (square - 2 * margin))) / 2;
  return repeat(across ** 2, (index) =>
    mark(
      place(index % across, noise(index, across)),
      place(Math.floor(index / across), noise(index, -across)),
    ),
  );
}

/** Tea stains in a few flat steps, which the eye reads as smooth and a PNG packs small. */
function stains(seed: number): SvgMarkup {
  const steps = Array.from({ length: 32 }, (_, step) => Math.max(0, step - 10) * 0.016);
  const clouds = element(
    "filter",
    { id: "stains", x: 0, y: 0, width: 1, height: 1, "color-interpolation-filters": "sRGB" },
    element("feTurbulence", {
      type: "fractalNoise",
      baseFrequency: 3 / SHEET,
      numOctaves: 4,
      stitchTiles: "stitch",
      seed,
    }),
    element(
      "feComponentTransfer",
      {},
      element("feFuncA", { type: "discrete", tableValues: steps.join(" ") }),
    ),
    element("feComposite", { in: "SourceGraphic", operator: "in" }),
  );
  return clouds + filled(boxPath(0, 0, SHEET, SHEET), STAIN, { filter: "url(#stains)" });
}

function fibres(across: number, size: number): SvgMarkup {
  const flecks = scattered(SHEET, across, 0, (x, y) =>
    noise(x * 2, y * 2) > 0.5 ? boxPath(x, y, size * 2, size) : boxPath(x, y, size, size * 2),
  );
  return filled(flecks, STAIN, { "fill-opacity": 0.16 });
}

function creases(): SvgMarkup {
  const cross = (at: number): string => `M${at} 0V${SHEET}M0 ${at}H${SHEET}`;
  return [
    stroked(cross(125), STAIN, 6, { "stroke-opacity": 0.05 }),
    stroked(cross(127.5), STAIN, 1, { "stroke-opacity": 0.2 }),
    stroked(cross(128.75), CREAM, 1.5, { "stroke-opacity": 0.45 }),
  ].join("");
}

const tufts = scattered(
  64,
  3,
  5,
  (x, y) => `M${x - 3.5} ${y + 2}h7m-5.2-.8-1-2.4m2.7 2.4v-3.4m1.7 3.4 1-2.4`,
);
const grains = scattered(32, 8, 0.5, (x, y) => circlePath(x, y, 0.3 + noise(x * 2, y * 2) * 0.35));
const furrows = repeat(4, (row) => `M${(row % 2) * -4} ${row * 4 + 2}H20`);
const hatch = repeat(4, (line) => `M${line * 8 - 9} -2l10 20`);

const GROUNDS = {
  prairie: tile(64, PRAIRIE, stroked(tufts, "#6B5E2E", 0.55)),
  sand: tile(32, "#F5E0AA", filled(grains, SEPIA)),
  furrows: tile(16, "#DFC680", stroked(furrows, "#A38540", 0.6, { "stroke-dasharray": "5.5 2.5" })),
};

export const PATTERNS: Record<string, Sprite> = {
  ...GROUNDS,
  "prairie-near": doubled(GROUNDS.prairie),
  "sand-near": doubled(GROUNDS.sand),
  "furrows-near": doubled(GROUNDS.furrows),
  "folded-paper": tile(SHEET, "none", stains(7), fibres(104, 0.5), creases()),
  paper: tile(SHEET, "none", stains(3), fibres(60, 1)),
  hatch: tile(16, "none", stroked(hatch, INK, 0.7, { "stroke-opacity": 0.5 })),
};
