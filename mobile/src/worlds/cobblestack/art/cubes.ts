import { resized } from "../../../../art/patterns";
import {
  byField,
  byVariant,
  byZoom,
  CLOSE_ZOOM,
  type Expression,
  is,
} from "../../../../art/style/expressions";
import { extrusion, fill, type Layer, wash } from "../../../../art/style/layers";
import type { Sprite } from "../../../../art/types";
import { GLASS, MOSS, SCARLET, TIMBER, WHITE } from "../palette";
import { painted, strip } from "../pixels";
import { LEAVES, MASONRY, PANE } from "./materials";
import { mottle, texture } from "./textures";
import { lit } from "./voxels";

/** From zoom 16, buildings and trees are textured extrusions of the tiles' cubes. */

type Style = keyof typeof MASONRY;

/** Half of one storey of one cube, which is 16 points along the wall at zoom 16, and 8 m high. */
// prettier-ignore
const BAYS = strip<Style>(["clay", "copper", "slate", "oak"], `
  ssssssssssssssss ssssssssssssssss ssssssssssssssss ssssssssssssssss
  ................ ................ ................ ................
  ................ ................ ................ ................
  ......BBBB...... ...PPPPPPPPPP... ...rrPPPPPPrr... ....BBBBBBBBB...
  .....BwuuuB..... ...PuuuuwuuuP... ...rrwuuuuurr... ....BuuuBuuuB...
  ....BwuuuuuB.... ...PuuuwuuuuP... ...rruuuuuurr... ....BuuuBuuuB...
  ....BuuuuuuB.... ...PuuwuuuuUP... ...rruuuuuUrr... ....BuuuBuuuB...
  ....BuuuuuUB.... ...PuuuuuuUUP... ...rruuuuUUrr... ....BBBBBBBBB...
  ....BuuuuUUB.... ...PuuuuuUUUP... ...rruuuUUUrr... ....BuuUBuUUB...
  ....BuuuUUUB.... ...PuuuuUUUUP... ...rrfuUUfUrr... ....BuUUBUUUB...
  ....BBBBBBBB.... ...PuuuUUUUUP... ....gggfggggf... ....BBBBBBBBB...
  ...wwwwwwwwww... ...PPPPPPPPPP... ....BBBBBBBB.... ................
  ....ssssssss.... ................ ................ ................
  ................ ................ ................ ................
  ................ ................ ................ ................
  ................ ................ ................ rrrrrrrrrrrrrrrr
`);

function wall(style: Style): Sprite {
  const { wall: color, roof: trim } = MASONRY[style];
  const bay = painted(BAYS[style], {
    s: lit(color, 0.84),
    B: TIMBER,
    P: PANE,
    r: lit(trim, 0.8),
    g: MOSS,
    f: SCARLET,
    U: "#6FBDF0",
    u: GLASS,
    w: WHITE,
  });
  const bricks = (x: number, y: number): number => mottle(x / 4 + ((y >> 1) % 2) / 2, y / 2, 0.1);
  return resized(texture([16, 16], color, bricks, bay), 0.5);
}

/** Staggered shingles inside a darker edge, so that each cube of a wide roof can be counted. */
function roof(style: Style): Sprite {
  return texture([16, 16], MASONRY[style].roof, (x, y) => {
    if (x === 15 || y === 15) return -0.13;
    if (x === 0 || y === 0) return 0.1;
    return mottle(x / 4 + ((y >> 2) % 2) / 2, y / 4, 0.13, 3) - (y % 4 === 3 ? 0.05 : 0);
  });
}

function foliage(color: string): Sprite {
  return texture([16, 16], color, (x, y) => mottle(x / 2, y / 2, 0.24, 5));
}

interface Cladding {
  name: string;
  tile: Sprite;
  filter: Expression;
}

/** The cubes of a kind whose variant leaves one of these remainders. */
function share(kind: string, remainders: number[], outOf: number): Expression {
  const remainder: Expression = ["%", ["get", "variant"], outOf];
  return ["all", is("kind", kind), ["match", remainder, remainders, true, false]];
}

function leaves(tree: keyof typeof LEAVES, remainders: number[]): Cladding {
  const tile = foliage(LEAVES[tree]);
  return { name: `leaves-${tree}`, tile, filter: share("leaves", remainders, 14) };
}

function masonry(kind: "wall" | "roof", draw: (style: Style) => Sprite): Cladding[] {
  return (Object.keys(MASONRY) as Style[]).map((style, index, { length }) => ({
    name: `${kind}-${style}`,
    tile: draw(style),
    filter: share(kind, [index], length),
  }));
}

/** Roofs come first, so that the depth test spares the work of painting the walls' tops. */
const CLADDINGS: Cladding[] = [
  ...masonry("roof", roof),
  ...masonry("wall", wall),
  leaves("oak", [0, 2, 4, 6, 10, 12]),
  leaves("birch", [1, 5, 8, 11]),
  leaves("pine", [3, 7, 13]),
  leaves("cherry", [9]),
];

/** A pattern keeps its size on the screen, so each zoom needs its own to stay fitted to a cube. */
const ZOOMS = [CLOSE_ZOOM, 17, 18];

export const CUBE_SPRITES: Record<string, Sprite> = Object.fromEntries(
  CLADDINGS.flatMap(({ name, tile }) =>
    ZOOMS.map((zoom) => [`${name}-${zoom}`, resized(tile, 2 ** (zoom - CLOSE_ZOOM))]),
  ),
);

function fitted(name: string): Expression {
  const stops = ZOOMS.flatMap((zoom) => [zoom, `${name}-${zoom}`]);
  return ["step", ["zoom"], ...stops.slice(1)] as Expression;
}

function stacked(look: Parameters<typeof extrusion>[1], filter: Expression): Layer {
  return extrusion(
    "cube",
    {
      ...look,
      "fill-extrusion-base": ["get", "base"],
      "fill-extrusion-height": ["get", "top"],
      "fill-extrusion-vertical-gradient": false,
    },
    { minzoom: CLOSE_ZOOM, filter },
  );
}

const PEAK_COLOR = byVariant(Object.values(MASONRY).map((colors) => lit(colors.roof, 1.06)));

export const CUBES: Layer[] = [
  stacked(
    { "fill-extrusion-color": byField<string | Expression>("kind", { trunk: TIMBER }, PEAK_COLOR) },
    is("kind", "trunk", "peak"),
  ),
  ...CLADDINGS.map(({ name, filter }) =>
    stacked({ "fill-extrusion-pattern": fitted(name) }, filter),
  ),
];

/** True footprints appear with the house numbers, as foundations. Each cube casts a shadow. */
export const FOOTPRINTS: Layer[] = [
  fill(
    "building",
    { "fill-color": "#C9C3A4", "fill-opacity": byZoom([17.4, 0], [18, 0.6]) },
    { minzoom: 17.4 },
  ),
  wash(
    "cube",
    {
      "fill-color": "#12300F",
      "fill-opacity": 0.22,
      "fill-translate": byZoom([CLOSE_ZOOM, ["literal", [3, 1]]], [18, ["literal", [12, 4]]]),
      "fill-translate-anchor": "viewport",
    },
    { minzoom: CLOSE_ZOOM, filter: is("kind", "wall", "leaves") },
  ),
];
