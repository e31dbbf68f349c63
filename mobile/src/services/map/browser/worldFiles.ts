import type { StyleSpecification } from "maplibre-gl";
import type { SpriteBox } from "@/lib/map/style";
import type { BundledFile } from "@/worlds/assetTypes";
import { GLYPH_FILES, spriteBoxes, WORLD_ASSETS } from "../assets";

export interface LoadedWorld {
  id: string;
  style: StyleSpecification;
  sprites: Record<string, { image: ImageData; box: SpriteBox }>;
}

/** The worlds' pictures and glyphs, each fetched once and then held in memory. */
export interface WorldFiles {
  world(id: string): Promise<LoadedWorld>;
  /** A range that no font covers is empty, so a label only loses those letters. */
  glyphs(fontStack: string, range: string): Promise<ArrayBuffer>;
  /** Fetches every world's files, after which switching needs no network. Never rejects. */
  stock(): Promise<void>;
}

/** Remembers each answer, but not a failure. */
function remembered<Key, T>(load: (key: Key) => Promise<T>): (key: Key) => Promise<T> {
  const answers = new Map<Key, Promise<T>>();
  return (key) => {
    const answer = answers.get(key) ?? load(key);
    answers.set(key, answer);
    answer.catch(() => answers.delete(key));
    return answer;
  };
}

async function cutSprites(
  sheet: Blob,
  boxes: Record<string, SpriteBox>,
): Promise<LoadedWorld["sprites"]> {
  const bitmap = await createImageBitmap(sheet);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return Object.fromEntries(
    Object.entries(boxes).map(([name, box]) => [
      name,
      { box, image: context.getImageData(box.x, box.y, box.width, box.height) },
    ]),
  );
}

export function createWorldFiles(addressOf: (file: BundledFile) => string): WorldFiles {
  const read = remembered(async (file: BundledFile) => {
    const response = await fetch(addressOf(file));
    if (!response.ok) throw new Error(`${response.url} answered ${response.status}.`);
    return response.blob();
  });

  const world = remembered(async (id: string): Promise<LoadedWorld> => {
    const { style, spriteSheet } = WORLD_ASSETS[id];
    return { id, style, sprites: await cutSprites(await read(spriteSheet), spriteBoxes(id)) };
  });

  return {
    world,
    async glyphs(fontStack, range) {
      const file = GLYPH_FILES[fontStack]?.[range];
      return file === undefined ? new ArrayBuffer(0) : (await read(file)).arrayBuffer();
    },
    async stock() {
      const glyphFiles = Object.values(GLYPH_FILES).flatMap((ranges) => Object.values(ranges));
      await Promise.allSettled([...Object.keys(WORLD_ASSETS).map(world), ...glyphFiles.map(read)]);
    },
  };
}
