import { byZoom, CLOSE_ZOOM, type Expression, is } from "../../../../art/style/expressions";
import { extrusion, fill, type Layer } from "../../../../art/style/layers";
import type { Sprite } from "../../../../art/types";
import { GLASS, MOSS, SCARLET, TIMBER, WHITE } from "../palette";
import { painted, strip } from "../pixels";
import { LEAVES, MASONRY, PANE } from "./materials";
import { enlarged, mottle, texture } from "./textures";
import { lit } from "./voxels";

/** From zoom 16, buildings and trees are textured extrusions of the tiles' cubes. */

/** One storey of one cube: 16 points along the wall at zoom 16, and 8 m high. */
// prettier-ignore
const FRONTS = strip(["clay", "copper", "slate", "oak"], `
  ................ ................ ................ BBBBBBBBBBBBBBBB
  ................ ................ ................ B..............B
  ..BBBB....BBBB.. ..PPPPPPPPPPPP.. ...rrPPPPPPrr... B..BBBB..BBBB..B
  ..BwuB....BwuB.. ..PwuuuPPwuuuP.. ...rrwuPPwurr... B..BccB..BccB..B
  ..BuuB....BuuB.. ..PuuuuPPuuuuP.. ...rruuPPuurr... B..BccB..BccB..B
  ..wwww....wwww.. ..wwwwwwwwwwww.. ....gfggfggf.... B..BBBB..BBBB..B
  ................ ................ ....BBBBBBBB.... B..............B
  ssssssssssssssss ssssssssssssssss ssssssssssssssss B..............B
`);

type Style = keyof typeof MASONRY;

function wall(style: Style): Sprite {
  const { wall: color, roof: shutters } = MASONRY[style];
  const front = painted(FRONTS[style], {
    s: lit(color, 0.86),
    B: lit(TIMBER, 1.15),
    P: PANE,
    r: shutters,
    g: MOSS,
    f: SCARLET,
    u: GLASS,
    c: "#FFF0B0",
    w: WHITE,
  });
  return texture([16, 8], color, (x, y) => mottle(x / 4 + (y % 2) / 2, y, 0.08), front);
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
  return { name: `leaves-${tree}`, tile, filter: share("leaves", remainders, 10) };
}

const CLADDINGS: Cladding[] = [
  ...(Object.keys(MASONRY) as Style[]).flatMap((style, index, { length }) => [
    { name: `wall-${style}`, tile: wall(style), filter: share("wall", [index], length) },
    { name: `roof-${style}`, tile: roof(style), filter: share("roof", [index], length) },
  ]),
  leaves("oak", [0, 2, 4, 6]),
  leaves("birch", [1, 5, 8]),
  leaves("pine", [3, 7]),
  leaves("cherry", [9]),
];

/** A pattern keeps its size on the screen, so each zoom needs its own to stay fitted to a cube. */
const ZOOMS = [CLOSE_ZOOM, 17, 18];

export const CUBE_SPRITES: Record<string, Sprite> = Object.fromEntries(
  CLADDINGS.flatMap(({ name, tile }) =>
    ZOOMS.map((zoom) => [`${name}-${zoom}`, enlarged(tile, 2 ** (zoom - CLOSE_ZOOM))]),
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

export const CUBES: Layer[] = [
  stacked({ "fill-extrusion-color": TIMBER }, is("kind", "trunk")),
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
  fill(
    "cube",
    {
      "fill-color": "#12300F",
      "fill-opacity": 0.22,
      "fill-antialias": false,
      "fill-translate": byZoom([CLOSE_ZOOM, ["literal", [3, 1]]], [18, ["literal", [12, 4]]]),
      "fill-translate-anchor": "viewport",
    },
    { minzoom: CLOSE_ZOOM, filter: is("kind", "wall", "leaves") },
  ),
];
