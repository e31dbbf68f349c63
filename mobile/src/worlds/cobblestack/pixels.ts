import { filled } from "../svg";
import type { SvgMarkup } from "../types";

/** Pixel pictures, written as rows of letters. A dot is clear. */
export type Bitmap = readonly string[];

/** A rectangle as a compact piece of a path. Abutting ones in the same path show no seam. */
export function block(x: number, y: number, width: number, height = width): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** A rectangle with a square taken out of each corner. */
export function notched(
  x: number,
  y: number,
  width: number,
  height: number,
  notch: number,
): string {
  return (
    block(x + notch, y, width - 2 * notch, height) + block(x, y + notch, width, height - 2 * notch)
  );
}

export function bitmap(text: string): Bitmap {
  return text.trim().split(/\s+/);
}

/** Cuts up pictures that are written side by side, in the order of their names. */
export function strip<Name extends string>(names: Name[], text: string): Record<Name, Bitmap> {
  const rows = bitmap(text);
  const pictures = names.map((name, column) => [
    name,
    rows.filter((_, index) => index % names.length === column),
  ]);
  return Object.fromEntries(pictures);
}

/** The pixels that have any of these letters, as a path with one unit to the pixel. */
function pixelsOf(rows: Bitmap, letters: string): string {
  const runs = new RegExp(`[${letters}]+`, "g");
  return rows
    .flatMap((row, y) =>
      [...row.matchAll(runs)].map((run) => block(run.index, y, run[0].length, 1)),
    )
    .join("");
}

/**
 * One path for each colour, with an outline half a pixel wide if asked. Each colour also lies
 * under all later ones, so that no gap opens between them at a fractional scale.
 */
export function painted(rows: Bitmap, colors: Record<string, string>, outline?: string): SvgMarkup {
  const letters = Object.keys(colors).filter((letter) => rows.some((row) => row.includes(letter)));
  const coats = letters.map((_, index) => pixelsOf(rows, letters.slice(index).join("")));
  const edge = outline ? filled(coats[0], outline, { stroke: outline, "stroke-width": 1 }) : "";
  return edge + coats.map((coat, index) => filled(coat, colors[letters[index]])).join("");
}
