import { boxPath, element, filled, group, noise, repeat } from "@/worlds/svg";
import type { SvgMarkup } from "@/worlds/types";
import type { Sprite } from "./types";

/** A square pattern that carries its own ground colour, so one pass draws both. */
export function tile(size: number, ground: string, ...marks: SvgMarkup[]): Sprite {
  const markup = filled(boxPath(0, 0, size, size), ground) + marks.join("");
  return { width: size, height: size, markup };
}

export function resized({ width, height, markup }: Sprite, scale: number): Sprite {
  return {
    width: width * scale,
    height: height * scale,
    markup: group({ transform: `scale(${scale})` }, markup),
  };
}

/** Each pattern, and its double-size twin "NAME-near" for zoom 16 and closer. */
export function withDoubles(patterns: Record<string, Sprite>): Record<string, Sprite> {
  const twins = Object.entries(patterns).map(([name, far]) => [`${name}-near`, resized(far, 2)]);
  return { ...patterns, ...Object.fromEntries(twins) };
}

/** One mark in each square of a grid, shifted at random but never over the tile's edge. */
export function scattered(
  size: number,
  across: number,
  margin: number,
  mark: (x: number, y: number) => string,
): string {
  const square = size / across;
  const place = (cell: number, luck: number): number =>
    Math.round(2 * (cell * square + margin + luck * (square - 2 * margin))) / 2;
  return repeat(across ** 2, (index) =>
    mark(
      place(index % across, noise(index, across)),
      place(Math.floor(index / across), noise(index, -across)),
    ),
  );
}

/** A few broad stains and many small ones. Each comes round again on the tile's far side. */
export function stains(size: number, color: string, seed: number): SvgMarkup {
  const fade = [0.13, 0.11, 0.06, 0.02, 0].map((opacity, stop) =>
    element("stop", { offset: stop / 4, "stop-color": "#FFFFFF", "stop-opacity": opacity }),
  );
  const blots = repeat(150, (blot) => {
    const luck = (draw: number): number => noise(blot * 3 + draw, seed);
    const rx = 4 + 190 / (blot + 2) ** 0.8;
    return repeat(9, (copy) =>
      element("ellipse", {
        cx: size * (luck(0) + (copy % 3) - 1),
        cy: size * (luck(1) + Math.floor(copy / 3) - 1),
        rx,
        ry: rx * (0.5 + luck(2) * 0.7),
        fill: "url(#fade)",
        "fill-opacity": Math.min(0.85, 0.16 + rx / 80),
      }),
    );
  });
  // One colour through a mask packs far smaller in the sprite sheet than blended colours do.
  return [
    element("radialGradient", { id: "fade" }, ...fade),
    element("mask", { id: "blots" }, blots),
    filled(boxPath(0, 0, size, size), color, { mask: "url(#blots)" }),
  ].join("");
}
