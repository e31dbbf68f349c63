import { filled, repeat, stroked } from "../svg";
import type { FrameKind, SvgMarkup } from "../types";
import { INKS } from "./inks";
import { cutBox, halo } from "./neon";
import { BLUSH, CYAN, LIME, MAGENTA, ORANGE, VIOLET } from "./palette";

interface Edge {
  color: string;
  cut: number;
  /** How far the light reaches. A quiet frame has none. */
  reach: number;
  light?: string;
}

const EDGES: Record<FrameKind, Edge> = {
  bar: { color: CYAN, cut: 10, reach: 5 },
  panel: { color: CYAN, cut: 18, reach: 5 },
  turn: { color: CYAN, cut: 18, reach: 6 },
  tab: { color: VIOLET, cut: 10, reach: 3 },
  row: { color: "#372C8A", cut: 10, reach: 0 },
  chosen: { color: CYAN, cut: 10, reach: 5 },
  chip: { color: VIOLET, cut: 10, reach: 3 },
  button: { color: VIOLET, cut: 10, reach: 2.5 },
  primary: { color: "#FBFFD6", cut: 10, reach: 9, light: LIME },
  danger: { color: BLUSH, cut: 10, reach: 8, light: MAGENTA },
  control: { color: VIOLET, cut: 10, reach: 3 },
  badge: { color: VIOLET, cut: 10, reach: 0 },
  notice: { color: ORANGE, cut: 10, reach: 5 },
};

const SCANLINE_GAP = 4;

function scanlines(width: number, height: number): SvgMarkup {
  const lines = repeat(
    (height - 20) / SCANLINE_GAP,
    (row) => `M8 ${12 + row * SCANLINE_GAP}H${width - 8}`,
  );
  return lines && stroked(lines, VIOLET, 1, { "stroke-opacity": 0.07 });
}

/** Magenta tubes round the two square corners, with hazard ticks under the upper one. */
function brackets(width: number, height: number): SvgMarkup {
  const [right, bottom] = [width - 0.7, height - 0.7];
  const drop = Math.min(26, height / 3);
  const corners =
    `M${right - Math.min(64, width / 3)} .7H${right}v${drop}` +
    `M.7 ${bottom - drop}V${bottom}h${Math.min(40, width / 4)}`;
  const ticks = repeat(5, (tick) => `M${width - 54 + tick * 9} 6h4.5l-3 4.5h-4.5Z`);
  return halo(corners, MAGENTA, 6, 1.6) + stroked(corners, "#FF8ACB", 2.8) + filled(ticks, MAGENTA);
}

export function frame(kind: FrameKind, width: number, height: number): SvgMarkup {
  const { color, cut, reach, light = color } = EDGES[kind];
  const outline = cutBox(width, height, Math.min(cut, height * 0.28, width * 0.28), 0.7);
  const isCard = kind === "panel" || kind === "turn";
  return [
    reach > 0 ? halo(outline, light, reach) : "",
    filled(outline, INKS[kind].fill),
    isCard ? scanlines(width, height) : "",
    stroked(outline, color, 1.4, { "stroke-linejoin": "miter" }),
    isCard ? brackets(width, height) : "",
  ].join("");
}
