import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { SoundName } from "./types";

/** What the bundler gives for an imported file. expo-asset turns it into an address. */
export type BundledFile = number;

/** One world's files, as `npm run art` lists them in `assets/worlds/index.ts`. */
export interface WorldAssets {
  /** Has no tile, sprite or glyph address; the map fills those in. */
  style: StyleSpecification;
  /** A MapLibre sprite sheet at a pixel ratio of 2, with its index. */
  spriteSheet: BundledFile;
  spriteIndex: Record<string, unknown>;
  /** A picture of this world's map, 4 wide by 5 high. */
  preview: BundledFile;
  sounds: Record<SoundName, BundledFile>;
}

/** Map glyphs by font stack, then by range ("0-255"), as listed in `assets/glyphs/index.ts`. */
export type GlyphFiles = Record<string, Record<string, BundledFile>>;
