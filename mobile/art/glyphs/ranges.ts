import Pbf from "pbf";
import { FALLBACK_FONT } from "@/worlds/types";
import { codePointsOf } from "../typefaces";
import { type Glyph, glyphPen } from "./distanceField";

const RANGE_SIZE = 256;

/** Latin with its extensions and accents, Greek, Cyrillic, punctuation, and €, № and ™. */
// prettier-ignore
const REPERTOIRE = [
  [0x20, 0x7e], [0xa0, 0x30c], [0x313, 0x313], [0x323, 0x331], [0x384, 0x3ce], [0x400, 0x45f],
  [0x490, 0x4ff], [0x1e00, 0x1eff], [0x2002, 0x200b], [0x2010, 0x2027], [0x202f, 0x203a],
  [0x20ac, 0x20ac], [0x2116, 0x2116], [0x2122, 0x2122], [0x2160, 0x216b],
].flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, n) => first + n));

/** Ranges that every face draws for itself: Latin, Latin Extended-A and punctuation. */
const ALWAYS_OWN = ["0-255", "256-511", "8192-8447"];
/** Greek and Cyrillic get a file only in a face that has the alphabet, not just a stray letter. */
const ALPHABETS = ["768-1023", "1024-1279"];
const AN_ALPHABET = 48;

function rangeOf(code: number): string {
  const first = code - (code % RANGE_SIZE);
  return `${first}-${first + RANGE_SIZE - 1}`;
}

export const GLYPH_RANGES = [...new Set(REPERTOIRE.map(rangeOf))];

function lettersIn(family: string): number[] {
  const drawn = new Set(codePointsOf(family));
  return REPERTOIRE.filter((code) => drawn.has(code));
}

/** The ranges that a face has a file for. For the rest it shares the fallback's files. */
export function ownRanges(family: string): string[] {
  if (family === FALLBACK_FONT) return GLYPH_RANGES;
  const ranges = lettersIn(family).map(rangeOf);
  const count = (range: string): number => ranges.filter((each) => each === range).length;
  return [...ALWAYS_OWN, ...ALPHABETS.filter((range) => count(range) >= AN_ALPHABET)];
}

function writeGlyph(glyph: Glyph, pbf: Pbf): void {
  pbf.writeVarintField(1, glyph.id);
  if (glyph.bitmap.length > 0) pbf.writeBytesField(2, glyph.bitmap);
  pbf.writeVarintField(3, glyph.width);
  pbf.writeVarintField(4, glyph.height);
  pbf.writeSVarintField(5, glyph.left);
  pbf.writeSVarintField(6, glyph.top);
  pbf.writeVarintField(7, glyph.advance);
}

/** One range in MapLibre's glyph format, with the fallback's letters wherever the face has none. */
export function glyphRange(family: string, range: string): Uint8Array {
  const glyphs = new Map<number, Glyph>();
  for (const face of [family, FALLBACK_FONT]) {
    const draw = glyphPen(face);
    for (const code of lettersIn(face)) {
      if (rangeOf(code) === range && !glyphs.has(code)) glyphs.set(code, draw(code));
    }
  }
  const file = new Pbf();
  const writeStack = (all: Glyph[], pbf: Pbf): void => {
    pbf.writeStringField(1, family);
    pbf.writeStringField(2, range);
    for (const glyph of all) pbf.writeMessage(3, writeGlyph, glyph);
  };
  file.writeMessage(1, writeStack, [...glyphs.values()]);
  return file.finish();
}
