import { BRICK, COAL, COBBLE, GLASS, GOLD, PLANK, SCARLET, STEEL, TIMBER, WHITE } from "../palette";
import { FOAM, LEAVES, type Masonry, PANE } from "./materials";
import { type Box, box } from "./voxels";

/** The trees, buildings and boats, as boxes of cubes. */

function times(count: number, build: (index: number) => Box | Box[]): Box[] {
  return Array.from({ length: count }, (_, index) => build(index)).flat();
}

/** Square courses, each a cube smaller all round than the one below. */
function pyramid(color: string, [x, y, z]: Box["at"], side: number, courses: number): Box[] {
  return times(courses, (n) => box(color, [x + n, y + n, z + n], [side - 2 * n, side - 2 * n, 1]));
}

export function placed(model: Box[], [dx, dy, dz]: Box["at"]): Box[] {
  return model.map(({ color, at: [x, y, z], size }) => box(color, [x + dx, y + dy, z + dz], size));
}

/** The same model, facing the other way across the screen. */
export function turned(model: Box[]): Box[] {
  return model.map(({ color, at: [x, y, z], size: [wide, deep, tall] }) =>
    box(color, [y, x, z], [deep, wide, tall]),
  );
}

export function cubeTree(leaves: string, bark = TIMBER): Box[] {
  return [box(bark, [2, 2, 0], [2, 2, 4]), box(leaves, [0, 0, 4], [6, 6, 5])];
}

export function crownedTree(leaves: string): Box[] {
  return [
    box(TIMBER, [2, 2, 0], [2, 2, 4]),
    box(leaves, [0, 0, 4], [6, 6, 4]),
    box(leaves, [1, 1, 8], [4, 4, 2]),
  ];
}

export const PINE: Box[] = [
  box(TIMBER, [2, 2, 0], [2, 2, 4]),
  ...times(3, (n) => box(LEAVES.pine, [n, n, 4 + 3 * n], [6 - 2 * n, 6 - 2 * n, 3])),
];

function groundFloor(wall: string, height: number): Box[] {
  return [
    box(wall, [0, 0, 0], [6, 6, height]),
    box(TIMBER, [2, 5, 0], [2, 1, 3]),
    box(PANE, [5, 2, 1], [1, 2, 2]),
  ];
}

export function cottage({ wall, roof }: Masonry): Box[] {
  return [
    ...groundFloor(wall, 4),
    box(roof, [0, 0, 4], [6, 6, 1]),
    box(roof, [1, 1, 5], [4, 4, 1]),
    box(roof, [2, 2, 6], [2, 2, 1]),
  ];
}

export function gabledHouse({ wall, roof }: Masonry): Box[] {
  return [
    ...groundFloor(wall, 4),
    ...times(3, (n) => box(roof, [n, 0, 4 + n], [6 - 2 * n, 6, 1])),
    box(wall, [2, 5, 4], [2, 1, 1]),
    box(COBBLE, [4, 1, 5], [1, 1, 3]),
  ];
}

export function shop({ wall, roof }: Masonry): Box[] {
  return [
    box(wall, [0, 0, 0], [6, 5, 5]),
    box(PANE, [1, 4, 0], [4, 1, 3]),
    box(PANE, [5, 1, 1], [1, 3, 2]),
    box(roof, [0, 0, 5], [6, 5, 1]),
    ...times(3, (n) => box(n === 1 ? roof : WHITE, [2 * n, 5, 3], [2, 2, 1])),
  ];
}

export function tower({ wall, roof }: Masonry): Box[] {
  return [
    box(wall, [0, 0, 0], [6, 6, 10]),
    ...times(3, (floor) =>
      [1, 4].flatMap((along) => [
        box(PANE, [along, 5, 1 + 3 * floor], [1, 1, 2]),
        box(PANE, [5, along, 1 + 3 * floor], [1, 1, 2]),
      ]),
    ),
    box(roof, [0, 0, 10], [6, 6, 1]),
    box(roof, [1, 1, 11], [3, 3, 1]),
  ];
}

export function hall({ wall, roof }: Masonry): Box[] {
  return [
    box(wall, [0, 0, 0], [9, 5, 4]),
    ...times(3, (n) => box(roof, [0, n, 4 + n], [9, 5 - 2 * n, 1])),
    ...[1, 7].map((x) => box(PANE, [x, 4, 1], [1, 1, 2])),
    box(PANE, [8, 1, 1], [1, 3, 2]),
    box(wall, [3, 3, 0], [3, 3, 10]),
    box(TIMBER, [4, 5, 0], [1, 1, 3]),
    box(PANE, [4, 5, 7], [1, 1, 2]),
    box(PANE, [5, 4, 7], [1, 1, 2]),
    ...pyramid(roof, [3, 3, 10], 3, 2),
  ];
}

export const CASTLE: Box[] = [
  box(COBBLE, [0, 0, 0], [9, 9, 5]),
  box(STEEL, [1, 1, 4], [7, 7, 1]),
  ...times(5, (n) =>
    [0, 8].flatMap((side) => [box(COBBLE, [2 * n, side, 5]), box(COBBLE, [side, 2 * n, 5])]),
  ),
  box(TIMBER, [3, 8, 0], [3, 1, 3]),
  ...[2, 6].map((y) => box(PANE, [8, y, 2], [1, 1, 2])),
  box(COBBLE, [2, 2, 5], [5, 5, 5]),
  box(PANE, [4, 6, 7], [1, 1, 2]),
  box(PANE, [6, 4, 7], [1, 1, 2]),
  ...pyramid(BRICK, [2, 2, 10], 5, 3),
];

/** Its bow points down to the left. */
function hull(side: string): Box[] {
  return [
    box(FOAM, [-1, -1, -1], [7, 14, 1]),
    box(FOAM, [1, 13, -1], [3, 3, 1]),
    ...[0, 4].map((x) => box(FOAM, [x, -6, -1], [1, 3, 1])),
    ...times(3, (n) => box(side, [n, 0, 0], [5 - 2 * n, 11 + 2 * n, 2])),
    box(PLANK, [1, 1, 1], [3, 11, 1]),
  ];
}

export const SAILBOAT: Box[] = [
  ...hull(TIMBER),
  box(TIMBER, [2, 8, 2], [1, 1, 15]),
  ...times(6, (n) =>
    box(n === 1 || n === 3 ? SCARLET : WHITE, [2, 1 + n, 4 + 2 * n], [1, 7 - n, 2]),
  ),
  ...times(4, (n) => box(WHITE, [2, 9, 4 + 2 * n], [1, 4 - n, 2])),
  box(GOLD, [2, 6, 17], [1, 3, 1]),
];

export const TUG: Box[] = [
  ...hull(BRICK),
  box(WHITE, [1, 3, 2], [3, 7, 2]),
  box(WHITE, [1, 7, 4], [3, 3, 3]),
  box(PANE, [1, 8, 5], [3, 2, 1]),
  box(GOLD, [2, 4, 4], [2, 2, 4]),
  box(COAL, [2, 4, 8], [2, 2, 1]),
  box(WHITE, [2, 3, 10]),
  box(WHITE, [2, 0, 11], [2, 2, 2]),
];

const WHALE_HIDE = "#93A9D1";

export const WHALE: Box[] = [
  box(FOAM, [-1, 2, -1], [8, 11, 1]),
  box(FOAM, [1, -3, -1], [4, 5, 1]),
  box(WHALE_HIDE, [0, 5, 0], [6, 7, 4]),
  box(WHALE_HIDE, [1, 6, 4], [4, 5, 1]),
  box(WHALE_HIDE, [1, 2, 0], [4, 3, 3]),
  box(WHALE_HIDE, [2, -2, 0], [2, 4, 1]),
  box(WHALE_HIDE, [2, -2, 1], [2, 2, 3]),
  box(WHALE_HIDE, [0, -3, 4], [6, 2, 1]),
  box(WHITE, [0, 8, 0], [6, 4, 1]),
  box(COAL, [5, 9, 2]),
  box(GLASS, [3, 9, 5], [1, 1, 4]),
  box(FOAM, [2, 9, 9], [3, 1, 1]),
  box(FOAM, [3, 8, 9], [1, 3, 1]),
];
