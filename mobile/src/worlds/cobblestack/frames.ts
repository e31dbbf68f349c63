import { filled, noise, repeat } from "../svg";
import type { FrameKind, SvgMarkup } from "../types";
import { INKS } from "./inks";
import { COAL, CREAM, FERN, GOLD, LIME, MOSS, OLD_GOLD, WHITE } from "./palette";
import { block, notched } from "./pixels";

/** A block lit from the top left. */
interface Cut {
  light: string;
  shade: string;
  /** The height of the shaded side under the face. */
  depth: number;
  /** The opacity of the grain, where the usual would be too strong behind text. */
  grainOpacity?: number;
  trim?: (width: number, height: number) => SvgMarkup;
}

const EDGE = 2;
const BEVEL = 2;
const RIM = EDGE + BEVEL;
const GRAIN = 8;
const TUFT = 4;

/** Moss along the top. It hangs low only in the margins, where there is no text. */
function moss(width: number): SvgMarkup {
  const count = Math.floor((width - 2 * EDGE) / TUFT);
  const left = Math.round((width - count * TUFT) / 2);
  const drop = (tuft: number): number => {
    const fromEnd = Math.min(tuft, count - 1 - tuft);
    return 3 + 2 * Math.floor(noise(tuft >> 1, 3) ** 2 * 3) + 5 * Math.max(0, 3 - fromEnd);
  };
  const hanging = (more: number): string =>
    repeat(count, (tuft) => block(left + tuft * TUFT, 0, TUFT, drop(tuft) + more));
  const scattered = (seed: number, share: number, y: number, height: number): string =>
    repeat(count, (tuft) =>
      noise(tuft >> 1, seed) < share ? block(left + tuft * TUFT, y, TUFT, height) : "",
    );
  const daisy = left + Math.floor(count * 0.62) * TUFT;
  return [
    filled(hanging(2) + block(daisy, -4, 2, 4), FERN),
    filled(hanging(0) + scattered(5, 0.2, -2, 2), MOSS),
    filled(scattered(5, 0.2, -2, 2) + scattered(8, 0.55, 0, 2), LIME),
    filled(notched(daisy - 2, -9, 6, 6, 2), WHITE),
    filled(block(daisy, -7, 2), GOLD),
  ].join("");
}

function corners(width: number, height: number, inset: number, size: number): string {
  return [inset, width - inset - size]
    .flatMap((x) => [inset, height - inset - size].map((y) => block(x, y, size)))
    .join("");
}

function studs(width: number, height: number): SvgMarkup {
  return filled(corners(width, height, EDGE, 6), CREAM);
}

function nails(width: number, height: number): SvgMarkup {
  return filled(corners(width, height, 6, 3), GOLD);
}

const SLAB: Cut = { light: "#54536A", shade: "#26252F", depth: 4 };
const KEY: Cut = { light: "#8B8BA3", shade: "#3A3A47", depth: 3 };

const CUTS: Record<FrameKind, Cut> = {
  bar: SLAB,
  panel: { ...SLAB, trim: moss },
  turn: { ...SLAB, trim: moss },
  tab: SLAB,
  row: { light: "#505063", shade: "#302F3B", depth: 2 },
  chosen: { light: GOLD, shade: GOLD, depth: 2, grainOpacity: 0.03, trim: studs },
  chip: KEY,
  button: KEY,
  primary: { light: CREAM, shade: OLD_GOLD, depth: 5 },
  danger: { light: "#FF7A62", shade: "#8E2015", depth: 4 },
  control: KEY,
  // Lit the other way round, a badge is a slot and doesn't look like a button.
  badge: { light: "#1F1E27", shade: "#54536A", depth: 2 },
  notice: { light: "#B5773A", shade: "#482810", depth: 3, trim: nails },
};

/** Scattered squares on the face. A large face has fewer to the inch, to keep its markup small. */
function grain(width: number, height: number, seed: number): string {
  const [columns, rows] = [width, height].map((side) => Math.floor((side - 2 * RIM) / GRAIN));
  const along = (count: number, luck: number): number => RIM + Math.floor(luck * count) * GRAIN;
  return repeat(Math.min(70, (columns * rows) / 5), (speck) =>
    block(along(columns, noise(speck, seed)), along(rows, noise(speck, seed + 1)), GRAIN),
  );
}

export function frame(kind: FrameKind, exactWidth: number, exactHeight: number): SvgMarkup {
  const [width, height] = [Math.round(exactWidth), Math.round(exactHeight)];
  const { light, shade, depth, grainOpacity = 0.15, trim } = CUTS[kind];
  const [inner, tall] = [width - 2 * EDGE, height - 2 * EDGE];
  const isFlush = kind === "badge" || kind === "row";
  return [
    isFlush ? "" : filled(notched(0, 3, width, height, EDGE), COAL, { "fill-opacity": 0.4 }),
    filled(notched(0, 0, width, height, EDGE), COAL),
    filled(block(EDGE, EDGE, inner, tall), shade),
    filled(block(EDGE, EDGE, inner - BEVEL, tall - depth), light),
    filled(block(RIM, RIM, inner - 2 * BEVEL, tall - depth - BEVEL), INKS[kind].fill),
    filled(grain(width, height, 11), light, { "fill-opacity": grainOpacity }),
    filled(grain(width, height, 17), shade, { "fill-opacity": grainOpacity }),
    trim?.(width, height) ?? "",
  ].join("");
}
