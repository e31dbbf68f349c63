import { readFile } from "node:fs/promises";
import type { World } from "@/worlds/types";
import { glyphRange, ownRanges } from "../glyphs/ranges";
import { keepOnly, writeAsset } from "../output";
import { codePointsOf, fontFile, licenceFile, typefaceName } from "../typefaces";

type CodeRange = [first: number, last: number];

export function chromeFonts(world: World): string[] {
  return Object.values(world.fonts).map((font) => font.family);
}

export async function copyFont(family: string): Promise<void> {
  await writeAsset(`fonts/${family}.ttf`, await readFile(fontFile(family)));
}

export async function buildGlyphs(family: string): Promise<void> {
  const ranges = ownRanges(family);
  for (const range of ranges) {
    await writeAsset(`glyphs/${family}/${range}.pbf`, glyphRange(family, range));
  }
  await keepOnly(
    `glyphs/${family}`,
    ranges.map((range) => `${range}.pbf`),
  );
}

function coverageOf(family: string): CodeRange[] {
  const ranges: CodeRange[] = [];
  for (const code of codePointsOf(family)) {
    const open = ranges.at(-1);
    if (open?.[1] === code - 1) open[1] = code;
    else ranges.push([code, code]);
  }
  return ranges;
}

/** The code points that each face draws. */
export function coverageJson(families: string[]): string {
  return JSON.stringify(Object.fromEntries(families.map((family) => [family, coverageOf(family)])));
}

/** Each typeface's copyright notice and licence, by its name. */
export async function licencesJson(families: string[]): Promise<string> {
  const texts: Record<string, string> = {};
  for (const family of families.toSorted()) {
    texts[typefaceName(family)] = (await readFile(licenceFile(family), "utf8")).replaceAll(
      "\r",
      "",
    );
  }
  return JSON.stringify(texts, null, 2);
}
