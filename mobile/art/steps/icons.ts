import sharp from "sharp";
import { BRAND_ICON } from "@/data/appIcons";
import type { SvgMarkup } from "@/worlds/types";
import { brandIcon, brandMark } from "../brand";
import { writeAsset } from "../output";
import { rasterise } from "../raster";

const BOX = 100;
const STORE_PIXELS = 1024;
const SHOP_PIXELS = 264;
/** Android may crop an adaptive icon to the middle 61% of its picture. */
const ADAPTIVE_SCALE = 0.66;

function picture(markup: SvgMarkup, pixels: number): ReturnType<typeof sharp> {
  return sharp(rasterise(markup, BOX, BOX, pixels / BOX)).png({ palette: true, dither: 0.4 });
}

export function iconFiles(id: string): [store: string, shop: string, adaptive: string] {
  return [`${id}.png`, `${id}-small.jpg`, `${id}-adaptive.png`];
}

/** The stores refuse an icon that has an alpha channel. */
export async function buildIcon(id: string, markup: SvgMarkup): Promise<void> {
  const [store, shop, adaptive] = iconFiles(id);
  const small = picture(markup, SHOP_PIXELS).jpeg({ quality: 90, chromaSubsampling: "4:4:4" });
  await writeAsset(`icons/${store}`, await picture(markup, STORE_PIXELS).flatten().toBuffer());
  await writeAsset(`icons/${shop}`, await small.toBuffer());
  // Android shows the middle 288 of an adaptive icon's 432 pixels.
  const padded = picture(markup, 288).extend({
    top: 72,
    right: 72,
    bottom: 72,
    left: 72,
    extendWith: "copy",
  });
  await writeAsset(`icons/${adaptive}`, await padded.toBuffer());
}

export async function buildBrand(): Promise<void> {
  await buildIcon(BRAND_ICON.id, brandIcon());
  const pictures = {
    "adaptive-foreground": picture(brandMark(ADAPTIVE_SCALE), STORE_PIXELS),
    splash: picture(brandMark(1.1), STORE_PIXELS),
    favicon: picture(brandMark(1.2), 64),
  };
  for (const [name, image] of Object.entries(pictures)) {
    await writeAsset(`brand/${name}.png`, await image.toBuffer());
  }
}
