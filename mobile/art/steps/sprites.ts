import potpack from "potpack";
import sharp from "sharp";
import { rasterise } from "../raster";
import { ONE_WAY_SPRITE, oneWaySprite } from "../style/roads";
import type { Sprite, WorldArt } from "../types";

const PIXEL_RATIO = 2;
const GUTTER_PIXELS = 2;

export interface SpriteSheet {
  png: Buffer;
  index: Record<string, unknown>;
}

function spritesOf(art: WorldArt): Record<string, Sprite> {
  return { [ONE_WAY_SPRITE]: oneWaySprite(art.map.roads), ...art.sprites };
}

function pixels(points: number): number {
  return Math.round(points * PIXEL_RATIO);
}

function indexEntry({ stretch, ...sprite }: Sprite, x: number, y: number): object {
  const [width, height] = [pixels(sprite.width), pixels(sprite.height)];
  const entry = { x, y, width, height, pixelRatio: PIXEL_RATIO };
  if (!stretch) return entry;
  const [left, top] = [pixels(stretch.x), pixels(stretch.y)];
  const [right, bottom] = [width - left, height - top];
  const content = [left, top, right, bottom];
  return { ...entry, stretchX: [[left, right]], stretchY: [[top, bottom]], content };
}

export async function spriteSheet(art: WorldArt): Promise<SpriteSheet> {
  const boxes = Object.entries(spritesOf(art)).map(([name, sprite]) => {
    const [w, h] = [sprite.width, sprite.height].map((side) => pixels(side) + GUTTER_PIXELS);
    return { name, sprite, w, h, x: 0, y: 0 };
  });
  const { w: width, h: height } = potpack(boxes);
  const pictures = boxes.map(({ sprite, x, y }) => ({
    input: rasterise(sprite.markup, sprite.width, sprite.height, PIXEL_RATIO),
    left: x,
    top: y,
  }));
  const sheet = sharp({ create: { width, height, channels: 4, background: "#0000" } });
  return {
    png: await sheet.composite(pictures).png({ compressionLevel: 9 }).toBuffer(),
    index: Object.fromEntries(boxes.map((box) => [box.name, indexEntry(box.sprite, box.x, box.y)])),
  };
}
