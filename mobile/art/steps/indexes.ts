import path from "node:path";
import { FALLBACK_FONT, SOUND_NAMES } from "@/worlds/types";
import { GLYPH_RANGES } from "../glyphs/ranges";
import { builtIn, bundled, type Listing, listingOf, writeAsset, writeIndex } from "../output";
import { coverageJson, licencesJson } from "./fonts";

const WORLD_FILES = {
  style: "style.json",
  spriteSheet: "sprites.png",
  spriteIndex: "sprites.json",
  preview: "preview.jpg",
};

function stems(folder: string, extension: string): string[] {
  const files = builtIn(folder).filter((name) => name.endsWith(extension));
  return files.map((name) => path.basename(name, extension));
}

export function isComplete(worldId: string): boolean {
  const needed = [...Object.values(WORLD_FILES), ...SOUND_NAMES.map((name) => `${name}.wav`)];
  const present = builtIn(`worlds/${worldId}`);
  return needed.every((name) => present.includes(name));
}

function worldListing(id: string): Listing {
  const files = Object.entries(WORLD_FILES).map(([key, file]) => [key, bundled(`${id}/${file}`)]);
  const sounds = listingOf(SOUND_NAMES, (name) => bundled(`${id}/${name}.wav`));
  return { ...Object.fromEntries(files), sounds };
}

/** A face's own file for a range, or else the fallback's. */
export function glyphFile(family: string, range: string): string {
  const isOwn = stems(`glyphs/${family}`, ".pbf").includes(range);
  return `${isOwn ? family : FALLBACK_FONT}/${range}.pbf`;
}

function glyphListing(family: string): Listing {
  return listingOf(GLYPH_RANGES, (range) => bundled(glyphFile(family, range)));
}

async function indexOnce(): Promise<boolean> {
  const [fonts, stacks] = [stems("fonts", ".ttf"), builtIn("glyphs")];
  const changes = await Promise.all([
    writeAsset("fonts/coverage.json", coverageJson(fonts)),
    writeAsset("fonts/licences.json", await licencesJson([...fonts, ...stacks])),
    writeIndex("car", {
      name: "CAR_PICTURES",
      uses: "BundledFile",
      type: "Record<string, Record<string, BundledFile>>",
      listing: listingOf(builtIn("car"), (id) =>
        listingOf(stems(`car/${id}`, ".png"), (name) => bundled(`${id}/${name}.png`)),
      ),
    }),
    writeIndex("fonts", {
      name: "FONT_FILES",
      uses: "BundledFile",
      type: "Record<string, BundledFile>",
      listing: listingOf(fonts, (family) => bundled(`${family}.ttf`)),
    }),
    writeIndex("glyphs", {
      name: "GLYPH_FILES",
      uses: "GlyphFiles",
      type: "GlyphFiles",
      listing: listingOf(stacks, glyphListing),
    }),
    writeIndex("icons", {
      name: "APP_ICON_PICTURES",
      uses: "BundledFile",
      type: "Record<string, BundledFile>",
      listing: listingOf(stems("icons", "-small.jpg"), (id) => bundled(`${id}-small.jpg`)),
    }),
    writeIndex("worlds", {
      name: "WORLD_ASSETS",
      uses: "WorldAssets",
      type: "Record<string, WorldAssets>",
      listing: listingOf(builtIn("worlds").filter(isComplete), worldListing),
    }),
  ]);
  return changes.includes(true);
}

/**
 * Lists what is on disk, so an index never names a missing file. It goes round until nothing
 * changes, which also takes in whatever another build wrote meanwhile.
 */
export async function writeIndexes(): Promise<void> {
  if (await indexOnce()) await writeIndexes();
}
