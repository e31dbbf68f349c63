import { readFile } from "node:fs/promises";
import { FALLBACK_FONT, type World } from "@/worlds/types";
import { bundled, listingOf, writeAsset, writeIndex } from "../output";
import { codePointsOf, fontFile, licenceFile } from "../typefaces";

type CodeRange = [first: number, last: number];

export function chromeFonts(worlds: readonly World[]): string[] {
  const families = worlds.flatMap((world) => Object.values(world.fonts).map((font) => font.family));
  return [...new Set([FALLBACK_FONT, ...families])].sort();
}

function rangesOf(codePoints: number[]): CodeRange[] {
  const ranges: CodeRange[] = [];
  for (const code of codePoints) {
    const open = ranges.at(-1);
    if (open?.[1] === code - 1) open[1] = code;
    else ranges.push([code, code]);
  }
  return ranges;
}

/** Each typeface's copyright notice and licence, by its name. */
async function licences(families: string[]): Promise<Record<string, string>> {
  const texts: Record<string, string> = {};
  for (const family of families) {
    const name = family.split("_")[0].replace(/(?<=[a-z])(?=[A-Z\d])/g, " ");
    texts[name] = (await readFile(licenceFile(family), "utf8")).replaceAll("\r", "");
  }
  return texts;
}

/** Writes the faces that the screens use, and returns the names of the files. */
export async function buildFonts(worlds: readonly World[]): Promise<string[]> {
  const families = chromeFonts(worlds);
  const coverage = families.map((family) => [family, rangesOf(codePointsOf(family))]);
  const files: Record<string, string | Buffer> = {
    "coverage.json": JSON.stringify(Object.fromEntries(coverage)),
    "licences.json": JSON.stringify(await licences(families), null, 2),
  };
  for (const family of families) files[`${family}.ttf`] = await readFile(fontFile(family));
  for (const [name, content] of Object.entries(files)) await writeAsset(`fonts/${name}`, content);
  await writeIndex("fonts", {
    name: "FONT_FILES",
    uses: "BundledFile",
    type: "Record<string, BundledFile>",
    listing: listingOf(families, (family) => bundled(`${family}.ttf`)),
  });
  return Object.keys(files);
}
