import type { SvgMarkup } from "@/worlds/types";
import type { SceneryPictures } from "./style/design";
import type { Sprite } from "./types";

/** Room under the foot for the outline and the shadow. */
const FOOT_MARGIN = 4;

/** A sprite of a picture that is drawn upward from its foot at 0,0. */
export function onItsFoot(
  size: { width: number; height: number },
  scale: number,
  draw: (transform: string) => SvgMarkup,
): Sprite {
  const width = Math.ceil(size.width * scale);
  const height = Math.ceil((size.height + FOOT_MARGIN) * scale);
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
