import { type Category, categorySchema } from "@elseway/shared";
import type { SvgMarkup } from "@/worlds/types";
import type { SceneryPictures } from "./style/design";
import type { Sprite } from "./types";

/** Room under the foot for the outline and the shadow. */
const FOOT_MARGIN = 4;

/** A picture at its size in guidance, drawn upward from its foot at 0,0. */
export interface Figure {
  width: number;
  height: number;
  parts: SvgMarkup[];
}

type Pins = Record<`pin-${Category}`, Sprite>;

/** A figure's sprite. Each world draws the parts with its own outline. */
export function onItsFoot(
  figure: Figure,
  scale: number,
  draw: (transform: string) => SvgMarkup,
): Sprite {
  const width = Math.ceil(figure.width * scale);
  const height = Math.ceil((figure.height + FOOT_MARGIN) * scale);
  const transform = `translate(${width / 2} ${height - FOOT_MARGIN * scale}) scale(${scale})`;
  return { width, height, markup: draw(transform) };
}

/** The same pictures, by the names of their large twins. */
export function enlarged(pictures: SceneryPictures): SceneryPictures {
  return Object.fromEntries(
    Object.entries(pictures).map(([kind, names]) => [
      kind,
      names.map((name) => name && `${name}-near`),
    ]),
  );
}

/** Each figure as "NAME" for the home map, and as "NAME-near" for zoom 16 and closer. */
export function atBothSizes(
  figures: Record<string, Figure>,
  far: (figure: Figure) => Sprite,
  near: (figure: Figure) => Sprite,
): Record<string, Sprite> {
  return Object.fromEntries(
    Object.entries(figures).flatMap(([name, figure]) => [
      [name, far(figure)],
      [`${name}-near`, near(figure)],
    ]),
  );
}

export function pinSprites(draw: (category: Category) => Sprite): Pins {
  const pins = categorySchema.options.map((category) => [`pin-${category}`, draw(category)]);
  return Object.fromEntries(pins) as Pins;
}
