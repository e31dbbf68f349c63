import sharp from "sharp";
import { writeAsset } from "../output";
import type { WorldSource } from "../sources";
import { photograph } from "../tools/mapCamera";
import { parseView } from "../tools/view";

/** The same corner of the sample town for every world, so that the picker compares like with like. */
const SCENE = "size=360,450&zoom=14.7&at=44.1616,-1.3160&from=44.1589,-1.3128&to=44.1646,-1.3140";

export async function buildPreview({ world, art }: WorldSource, api: string): Promise<void> {
  const [picture] = await photograph(world.id, art, [parseView(SCENE, api)]);
  const jpeg = sharp(picture).jpeg({ quality: 76, chromaSubsampling: "4:4:4", mozjpeg: true });
  await writeAsset(`worlds/${world.id}/preview.jpg`, await jpeg.toBuffer());
}
