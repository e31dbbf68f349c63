import TinySDF from "@mapbox/tiny-sdf";
import { Canvas, GlobalFonts } from "@napi-rs/canvas";
import { FALLBACK_FONT } from "@/worlds/types";
import { fontFile, openFont } from "../typefaces";

/** A letter as MapLibre draws it: a distance field for a 24-pixel em, with a border of 3. */
export interface Glyph {
  id: number;
  bitmap: Uint8Array;
  width: number;
  height: number;
  left: number;
  top: number;
  advance: number;
}

const EM = 24;
const BORDER = 3;
const RADIUS = 8;
const BASELINE = 25;
/** Letters are drawn large and reduced, which keeps their corners crisp. */
const OVERSAMPLE = 4;
const MARGIN = (BORDER + 2) * OVERSAMPLE;

/** Some faces default to old-style numerals, in which "10th" reads as "1oth". */
class LiningCanvas extends Canvas {
  constructor(width: number, height: number) {
    super(width, height);
    this.getContext("2d").fontVariantNumeric = "lining-nums";
  }
}

// TinySDF draws on an OffscreenCanvas, which Node lacks.
Object.assign(globalThis, { OffscreenCanvas: LiningCanvas });

function capitalHeight(family: string): number {
  const font = openFont(family);
  return font.layout("H").glyphs[0].bbox.maxY / font.unitsPerEm;
}

function reduce(id: number, large: ReturnType<TinySDF["draw"]>): Glyph {
  const advance = Math.round(large.glyphAdvance / OVERSAMPLE);
  if (large.glyphWidth === 0 || large.glyphHeight === 0) {
    return { id, bitmap: new Uint8Array(), width: 0, height: 0, left: 0, top: -BASELINE, advance };
  }
  const left = Math.floor(large.glyphLeft / OVERSAMPLE);
  const top = Math.ceil(large.glyphTop / OVERSAMPLE);
  const width = Math.ceil((large.glyphLeft + large.glyphWidth) / OVERSAMPLE) - left;
  const height = top + Math.ceil((large.glyphHeight - large.glyphTop) / OVERSAMPLE);
  const stride = width + 2 * BORDER;
  const bitmap = new Uint8Array(stride * (height + 2 * BORDER)).map((_, index) => {
    const [column, row] = [(index % stride) - BORDER, Math.floor(index / stride) - BORDER];
    const x = (left + column + 0.5) * OVERSAMPLE - large.glyphLeft + MARGIN;
    const y = (row - top + 0.5) * OVERSAMPLE + large.glyphTop + MARGIN;
    const [below, above] = [y * large.width + x, (y - 1) * large.width + x];
    const { data } = large;
    return Math.round((data[above - 1] + data[above] + data[below - 1] + data[below]) / 4);
  });
  return { id, bitmap, width, height, left, top: top - BASELINE, advance };
}

/** Draws a face at the fallback's capital height, so that a borrowed letter is the same size. */
export function glyphPen(family: string): (code: number) => Glyph {
  GlobalFonts.registerFromPath(fontFile(family), family);
  const scale = capitalHeight(FALLBACK_FONT) / capitalHeight(family);
  const field = new TinySDF({
    fontFamily: family,
    fontSize: Math.round(EM * OVERSAMPLE * scale),
    buffer: MARGIN,
    radius: RADIUS * OVERSAMPLE,
  });
  return (code) => reduce(code, field.draw(String.fromCodePoint(code)));
}
