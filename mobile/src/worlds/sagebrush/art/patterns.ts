import { scattered, stains, tile, withDoubles } from "../../../../art/patterns";
import type { Sprite } from "../../../../art/types";
import { boxPath, circlePath, element, filled, group, noise, repeat, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { CREAM, INK, SEPIA, STAIN } from "../palette";
import { PRAIRIE } from "./tints";

const SHEET = 256;
const STAIN_STEPS = 50;

/** Stains in one colour and a few flat steps still look smooth, and pack far smaller. */
function teaStains(seed: number): SvgMarkup {
  const tableValues = repeat(STAIN_STEPS, (step) => `${(step + 1) / STAIN_STEPS} `).trim();
  const inSteps = element(
    "filter",
    { id: "steps", "color-interpolation-filters": "sRGB" },
    element(
      "feComponentTransfer",
      { result: "depth" },
      element("feFuncA", { type: "discrete", tableValues }),
    ),
    element("feFlood", { "flood-color": STAIN }),
    element("feComposite", { in2: "depth", operator: "in" }),
  );
  return inSteps + group({ filter: "url(#steps)" }, stains(SHEET, STAIN, seed));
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

/** Ranges of hachured peaks, for the Earth seen from afar. */
function sierras(): SvgMarkup {
  const ranges = scattered(SHEET, 3, 26, (x, y) =>
    repeat(3, (peak) => {
      const [left, foot] = [x - 24 + peak * 13, y + (peak % 2) * 9 + noise(x * 2, peak) * 4];
      return `M${left} ${foot}l5-5 1 .5 4-6.5 5 7 1-.5 5 4.5m-11-11v4l-1.5 2.5m3-3.5.5 6m1.5-3.5.5 4.5m2-3 .5 3`;
    }),
  );
  return stroked(ranges, SEPIA, 0.8, { "stroke-opacity": 0.75 });
}

const tufts = scattered(
  64,
  3,
  5,
  (x, y) => `M${x - 3.5} ${y + 2}h7m-5.2-.8-1-2.4m2.7 2.4v-3.4m1.7 3.4 1-2.4`,
);
const grains = scattered(32, 8, 0.5, (x, y) => circlePath(x, y, 0.3 + noise(x * 2, y * 2) * 0.35));
const furrows = repeat(4, (row) => `M${(row % 2) * -4} ${row * 4 + 2}H20`);
const hatch = repeat(5, (line) => `M${((line - 1) * 16) / 3 - 1} -3l7 21`);

const GROUNDS = {
  prairie: tile(64, PRAIRIE, stroked(tufts, "#6B5E2E", 0.55)),
  sand: tile(32, "#F5E0AA", filled(grains, SEPIA)),
  furrows: tile(16, "#DFC680", stroked(furrows, "#A38540", 0.6, { "stroke-dasharray": "5.5 2.5" })),
};

export const PATTERNS: Record<string, Sprite> = {
  ...withDoubles(GROUNDS),
  "folded-paper": tile(SHEET, "none", teaStains(7), fibres(104, 0.5), creases()),
  sierras: tile(SHEET, "none", fibres(56, 0.5), sierras(), creases()),
  paper: tile(SHEET, "none", teaStains(3), fibres(120, 0.5)),
  hatch: tile(16, "none", stroked(hatch, INK, 0.5, { "stroke-opacity": 0.55 })),
};
