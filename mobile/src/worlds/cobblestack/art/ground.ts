import type { CellKind } from "@elseway/shared";
import { resized } from "../../../../art/patterns";
import {
  byZoom,
  type Expression,
  GUIDANCE_ZOOM,
  HOME_ZOOM,
  is,
} from "../../../../art/style/expressions";
import { type Layer, line, strokes, wash } from "../../../../art/style/layers";
import type { Sprite } from "../../../../art/types";
import { filled, noise, repeat } from "../../svg";
import type { SvgMarkup } from "../../types";
import { COAL, CREAM, WHITE } from "../palette";
import { block } from "../pixels";
import { EARTH, FOAM, GROUNDS, LEAVES } from "./materials";
import { mitred } from "./roads";
import { mottle, texture } from "./textures";

/** The ground is the tiles' square cells, each showing a texture of 4 × 4 texels. */

const CELL_TEXELS = 4;

/** Small marks, about one for every `cellsApart` cells. */
function flecks(side: number, cellsApart: number, seed: number, length = 1): string {
  return repeat((side / CELL_TEXELS) ** 2 / cellsApart, (fleck) => {
    const [x, y] = [seed, seed + 50].map((axis) =>
      Math.floor(noise(fleck, axis) * (side - length)),
    );
    return block(x, y, length, length > 1 ? 0.5 : 1);
  });
}

function ripples(opacity: number): (side: number) => SvgMarkup {
  return (side) => filled(flecks(side, 16, 4, 3), FOAM, { "fill-opacity": opacity });
}

const DETAILS: Partial<Record<CellKind, (side: number) => SvgMarkup>> = {
  shallow: ripples(0.4),
  water: ripples(0.25),
  deep: ripples(0.14),
  park: (side) =>
    filled(flecks(side, 16, 1), CREAM, { "fill-opacity": 0.7 }) +
    filled(flecks(side, 16, 2), LEAVES.cherry, { "fill-opacity": 0.8 }),
  farm: (side) =>
    filled(
      repeat(side / 2, (row) => block(0, row * 2, side, 1)),
      EARTH,
      { "fill-opacity": 0.16 },
    ),
};

function cells(color: string, count: number, details: SvgMarkup = ""): Sprite {
  const side = count * CELL_TEXELS;
  const joints = (offset: number): string =>
    repeat(count, (cell) => {
      const at = cell * CELL_TEXELS + offset;
      return block(at, 0, 0.25, side) + block(0, at, side, 0.25);
    });
  return texture(
    [side, side],
    color,
    (x, y) => mottle(x / CELL_TEXELS, y / CELL_TEXELS, 0.09) + mottle(x, y, 0.085, 9),
    filled(joints(0), WHITE, { "fill-opacity": 0.08 }) +
      filled(joints(CELL_TEXELS - 0.25), COAL, { "fill-opacity": 0.12 }) +
      details,
  );
}

function groundTile(kind: CellKind, count: number): Sprite {
  return cells(GROUNDS[kind], count, DETAILS[kind]?.(count * CELL_TEXELS));
}

export const UNBUILT = "#66805A";

export const GROUND_SPRITES: Record<string, Sprite> = {
  unbuilt: resized(cells(UNBUILT, 4), 4),
  ...Object.fromEntries(
    (Object.keys(GROUNDS) as CellKind[]).flatMap((kind) => [
      [kind, resized(groundTile(kind, 8), 2)],
      [`${kind}-near`, resized(groundTile(kind, 4), 4)],
    ]),
  ),
};

/** Tiles stop at zoom 16, so a cell is twice as large from 17 on, and its texture with it. */
function ground(...kinds: CellKind[]): Layer[] {
  return kinds.map((kind) => {
    const pattern: Expression = ["step", ["zoom"], kind, GUIDANCE_ZOOM, `${kind}-near`];
    const paint = { "fill-pattern": pattern };
    return wash("cell", paint, { filter: is("kind", kind) });
  });
}

/** Every shore is a row of sand, so only the sand is drawn again, lower down, to make the bank. */
function bank(): Layer[] {
  const filter = is("kind", "sand");
  const down = (points: number): Expression => ["literal", [0, points]];
  const drop = byZoom([12, down(3)], [HOME_ZOOM, down(5)], [GUIDANCE_ZOOM, down(10)]);
  const surf = {
    "line-color": "#9AD8F8",
    "line-width": byZoom([12, 2], [HOME_ZOOM, 4], [GUIDANCE_ZOOM, 8]),
    "line-translate": drop,
    "line-translate-anchor": "viewport",
  } as const;
  const earth = {
    "fill-color": EARTH,
    "fill-translate": drop,
    "fill-translate-anchor": "viewport",
  } as const;
  return [line("cell", surf, { filter }), wash("cell", earth, { filter })];
}

export const TERRAIN: Layer[] = [
  wash("region", { "fill-color": GROUNDS.grass }),
  ...ground("shallow"),
  ...bank(),
  ...ground("sand", "grass", "park", "wood", "farm", "verge"),
  ...strokes("waterway", mitred({ color: GROUNDS.shallow, width: [3, 9] }), {
    factor: ["case", is("kind", "river"), 2.5, 1],
  }),
  // These come last to cover the centre line of a river that also has an area.
  ...ground("water", "deep"),
];
