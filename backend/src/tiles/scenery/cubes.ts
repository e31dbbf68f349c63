import { clamp } from "@elseway/shared";
import type { LayerFeature } from "../mvt";
import { type Point, TILE_POINTS } from "../tileGrid";
import { diceAt } from "./chance";
import { fillPolygon, PIXEL_COUNT, PIXEL_POINTS, pixelAt, visitSquare } from "./raster";
import { squareAround } from "./shapes";
import type { Terrain } from "./terrain";

type Cube = LayerFeature<"cube">;

/** Two ground cells, about 12 m. Smaller cubes make diagonal walls look like saw teeth. */
const CUBE_POINTS = 16;
const CUBES_PER_SIDE = TILE_POINTS / CUBE_POINTS;
const MIN_BUILT_PIXELS = 0.36 * (CUBE_POINTS / PIXEL_POINTS) ** 2;

const STEP_METERS = 8;
const MAX_STEPS = 3;
const ROOF_METERS = 1;
const RAISED_SHARE = 1 / 3;

/** A smaller course on top of a roof, which gives cottages and raised cubes a stepped peak. */
const PEAK = { points: 9, meters: 2 };

/** A step hides about this much ground behind it under the guidance camera. */
const HIDDEN_POINTS_PER_STEP = 14;

/** From a junction's middle to the mouths of its streets, plus half a cube. */
const JUNCTION_POINTS = 28;

/** A tree's boxes from the ground up: the side in points and the top in metres. */
const TREE_SHAPES = [
  [
    { kind: "trunk", side: 3, top: 6 },
    { kind: "leaves", side: 13, top: 11 },
    { kind: "leaves", side: 7, top: 14 },
  ],
  [
    { kind: "trunk", side: 3, top: 5 },
    { kind: "leaves", side: 11, top: 9 },
    { kind: "leaves", side: 7, top: 12 },
  ],
  [
    { kind: "trunk", side: 3, top: 5 },
    { kind: "leaves", side: 10, top: 11 },
    { kind: "leaves", side: 6, top: 15 },
  ],
] as const;

/** The index of the building that covers most of a square, if enough of the square is built on. */
function ownerOf(terrain: Terrain, left: number, top: number): number | undefined {
  const owners: number[] = [];
  const shares: number[] = [];
  let builtPixels = 0;
  visitSquare(left, top, CUBE_POINTS, (pixel) => {
    const building = terrain.building[pixel];
    if (building === 0) return;
    builtPixels++;
    const known = owners.indexOf(building);
    if (known >= 0) {
      shares[known]++;
    } else {
      owners.push(building);
      shares.push(1);
    }
  });
  if (builtPixels < MIN_BUILT_PIXELS) return undefined;
  return owners[shares.indexOf(Math.max(...shares))] - 1;
}

function squareOf({ x, y }: Point): number {
  return Math.floor(y / CUBE_POINTS) * CUBES_PER_SIDE + Math.floor(x / CUBE_POINTS);
}

function isClear(terrain: Terrain, middle: Point): boolean {
  const corners = squareAround(middle, CUBE_POINTS - PIXEL_POINTS).map(({ x, y }) => pixelAt(x, y));
  const centre = pixelAt(middle.x, middle.y);
  return (
    Math.min(terrain.toStreet(centre), terrain.toWater(centre)) >= CUBE_POINTS / 2 &&
    corners.every((pixel) => terrain.toStreet(pixel) >= 0 && terrain.toWater(pixel) > 0) &&
    terrain.isMapped(centre)
  );
}

/** A cube may hide part of the street behind it, but never a junction. */
function maxStepsAt(terrain: Terrain, { x, y }: Point): number {
  const pixel = pixelAt(x, y);
  return Math.min(
    Math.floor((terrain.toJunction(pixel) - JUNCTION_POINTS) / HIDDEN_POINTS_PER_STEP),
    Math.ceil(terrain.toStreet(pixel) / (1.25 * HIDDEN_POINTS_PER_STEP)),
  );
}

function treeCubes({ fields: { variant }, parts: [[foot]] }: LayerFeature<"scenery">): Cube[] {
  // Worlds choose colours by the variant's remainder, so the shape goes by its quotient.
  const boxes = TREE_SHAPES[Math.floor(variant / 8) % TREE_SHAPES.length];
  return boxes.map(({ kind, side, top }, index) => ({
    fields: { kind, base: index === 0 ? 0 : boxes[index - 1].top, top, variant },
    parts: [squareAround(foot, side)],
  }));
}

/** Buildings snapped to a grid and stepped down towards junctions, and the trees between them. */
export function stackCubes(
  terrain: Terrain,
  buildings: readonly LayerFeature<"building">[],
  houses: readonly LayerFeature<"scenery">[],
  trees: readonly LayerFeature<"scenery">[],
): Cube[] {
  // A building too small to fill a square still gets one, where its house stands in other worlds.
  const cottageBySquare = new Map(
    houses.map(({ fields: { variant }, parts: [[foot]] }) => [
      squareOf(foot),
      { height: STEP_METERS, variant },
    ]),
  );
  const cubes: Cube[] = [];
  const isCrowded = new Uint8Array(PIXEL_COUNT);
  for (let row = 0; row < CUBES_PER_SIDE; row++) {
    for (let column = 0; column < CUBES_PER_SIDE; column++) {
      const middle = { x: (column + 0.5) * CUBE_POINTS, y: (row + 0.5) * CUBE_POINTS };
      if (!isClear(terrain, middle)) continue;
      const owner = ownerOf(terrain, column * CUBE_POINTS, row * CUBE_POINTS);
      const built =
        owner === undefined ? cottageBySquare.get(squareOf(middle)) : buildings[owner].fields;
      if (!built) continue;
      const { height, variant } = built;
      const ownSteps = clamp(Math.floor(height / STEP_METERS), 1, MAX_STEPS);
      const extraSteps = diceAt(terrain.tile, column, row)() < RAISED_SHARE ? 1 : 0;
      const steps = Math.min(ownSteps + extraSteps, maxStepsAt(terrain, middle));
      if (steps < 1) continue;

      const top = steps * STEP_METERS;
      const parts = [squareAround(middle, CUBE_POINTS)];
      cubes.push(
        { fields: { kind: "wall", base: 0, top, variant }, parts },
        { fields: { kind: "roof", base: top, top: top + ROOF_METERS, variant }, parts },
      );
      if (owner === undefined || steps > ownSteps) {
        const base = top + ROOF_METERS;
        cubes.push({
          fields: { kind: "peak", base, top: base + PEAK.meters, variant },
          parts: [squareAround(middle, PEAK.points)],
        });
      }
      fillPolygon(isCrowded, [squareAround(middle, 1.75 * CUBE_POINTS)], 1);
    }
  }
  const freeTrees = trees.filter(({ parts: [[foot]] }) => !isCrowded[pixelAt(foot.x, foot.y)]);
  return [...cubes, ...freeTrees.flatMap(treeCubes)];
}
