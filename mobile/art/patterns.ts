import { boxPath, filled, group } from "@/worlds/svg";
import type { SvgMarkup } from "@/worlds/types";
import type { Sprite } from "./types";

/** A square pattern that carries its own ground colour, so one pass draws both. */
export function tile(size: number, ground: string, ...marks: SvgMarkup[]): Sprite {
  const markup = filled(boxPath(0, 0, size, size), ground) + marks.join("");
  return { width: size, height: size, markup };
}

/** A pattern's twin for zoom 16 and closer. */
export function doubled({ width, height, markup }: Sprite): Sprite {
  return { width: width * 2, height: height * 2, markup: group({ transform: "scale(2)" }, markup) };
}
