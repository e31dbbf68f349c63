import { resized } from "../../../../art/patterns";
import { maneuverShape } from "../../arrowShapes";
import { filled, group, noise, repeat } from "../../svg";
import type { SvgMarkup } from "../../types";
import { arrow } from "../arrows";
import { INKS } from "../inks";
import { FERN, GOLD, MOSS, SLATE, STEEL, WHITE } from "../palette";
import { block } from "../pixels";
import { EARTH, GROUNDS, LEAVES, MASONRY } from "./materials";
import { crownedTree, gabledHouse, placed } from "./models";
import { mottle, texture } from "./textures";
import { box, lit, pictured } from "./voxels";

const CRISP = { "shape-rendering": "crispEdges" };

/** The turn card's arrow on a mossy slate. */
export function goldTurn(): SvgMarkup {
  const slate = resized(
    texture([10, 10], SLATE, (x, y) => mottle(x, y, 0.24)),
    10,
  );
  const moss = (depth: number): string =>
    repeat(20, (tuft) => block(tuft * 5, 0, 5, depth + 3 * Math.floor(noise(tuft, 4) * 3)));
  const turn = arrow(
    maneuverShape({ maneuver: "turn-right", drivingSide: "right" }),
    "hero",
    INKS.turn,
  );
  return (
    group(CRISP, slate.markup, filled(moss(10), FERN), filled(moss(7), MOSS)) +
    group({ transform: "translate(9 18) scale(.76)" }, turn)
  );
}

/** A cottage and a tree on a floating island, with the gold road running past them. */
export function skyIsland(): SvgMarkup {
  const island = [
    box(STEEL, [6, 6, -8], [8, 8, 2]),
    box(EARTH, [2, 2, -6], [13, 13, 2]),
    box(lit(EARTH, 1.25), [0, 0, -4], [16, 16, 3]),
    box(GROUNDS.park, [0, 0, -1], [16, 16, 1]),
    box(GROUNDS.shallow, [12, 12, -4], [4, 3, 4]),
    box(GOLD, [8, 8, -1], [2, 8, 1]),
    box(GOLD, [8, 8, -1], [5, 2, 1]),
    box(GOLD, [11, 6, -1], [2, 2, 1]),
    ...placed(gabledHouse(MASONRY.clay), [9, 0, 0]),
    ...placed(crownedTree(LEAVES.oak), [0, 8, 0]),
  ];
  const { width, height, markup } = pictured(island, { unit: 2.4 });
  const sky = repeat(5, (band) =>
    filled(block(0, band * 20, 100, 20), lit("#5FB4F0", 0.92 + band * 0.09)),
  );
  const clouds =
    block(62, 16, 28, 5) + block(68, 11, 14, 5) + block(4, 82, 24, 5) + block(9, 77, 11, 5);
  return (
    group(CRISP, sky, filled(clouds, WHITE)) +
    group({ transform: `translate(${50 - width / 2} ${50 - height / 2})` }, markup)
  );
}
