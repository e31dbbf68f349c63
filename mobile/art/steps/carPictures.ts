import sharp from "sharp";
import { ARROW_PICTURES, CAR_PICTURE_SCALE, LANE_PICTURES } from "@/lib/car/pictures";
import { CAR_ROW_ICONS } from "@/lib/car/screen";
import { boxPath, filled, group } from "@/worlds/svg";
import type { SvgMarkup, World } from "@/worlds/types";
import { keepOnly, writeAsset } from "../output";
import { rasterise } from "../raster";

/** The box that each is drawn in, and the size that CarPlay shows it at, in points. */
const ARROW = { box: 100, points: 50 };
const LANE = { box: 100, points: 18 };
const ICON = { box: 24, points: 40 };
const MARGIN = 0.07;

type Picture = [name: string, size: typeof ARROW, markup: SvgMarkup];

function picturesOf(world: World): Picture[] {
  const ink = world.inks.turn;
  const pictures = CAR_ROW_ICONS.map((name): Picture => [
    `icon-${name}`,
    ICON,
    world.icon(name, ink),
  ]);
  for (const { name, shape } of ARROW_PICTURES.values()) {
    pictures.push([`arrow-${name}`, ARROW, world.arrow(shape, "hero", ink)]);
  }
  for (const { name, shape } of LANE_PICTURES.values()) {
    pictures.push([`lane-${name}`, LANE, world.arrow(shape, "small", ink)]);
    pictures.push([`other-lane-${name}`, LANE, world.arrow(shape, "faint", ink)]);
  }
  return pictures;
}

/** Each picture sits on a plate of the turn card's colour, since a car may use its own behind it. */
export async function buildCarPictures(world: World): Promise<void> {
  const pictures = picturesOf(world);
  for (const [name, { box, points }, markup] of pictures) {
    const plate = filled(boxPath(0, 0, box, box, box * 0.16), world.inks.turn.fill);
    const transform = `translate(${box * MARGIN} ${box * MARGIN}) scale(${1 - 2 * MARGIN})`;
    const scale = (points * CAR_PICTURE_SCALE) / box;
    const image = sharp(rasterise(plate + group({ transform }, markup), box, box, scale));
    await writeAsset(
      `car/${world.id}/${name}.png`,
      await image.png({ palette: true, effort: 1 }).toBuffer(),
    );
  }
  await keepOnly(
    `car/${world.id}`,
    pictures.map(([name]) => `${name}.png`),
  );
}
