import { clamp } from "@elseway/shared";
import type { ArrowShape, Point } from "../arrowShapes";

/** An arrow rebuilt from square blocks. Block 0,0 is centred in the box, so mirror images match. */
export interface BlockArrow {
  /** The side of a block, in the arrow's 100 × 100 box. */
  size: number;
  solid: Point[];
  ghost: Point[];
}

/** Lighter shapes get smaller blocks, so that every shaft is three across. */
const BLOCK_SIZE = 6.1;
const EMBLEM_BLOCK_SIZE = 4.9;
const HALF_SHAFT_BLOCKS = 1.5;
const HEAD_BLOCKS = 4.3;

/** The blocks within `margin` of the points' bounding box that pass a test. */
function blocksNear(points: Point[], margin: number, test: (block: Point) => boolean): Point[] {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [right, bottom] = [Math.max(...xs) + margin, Math.max(...ys) + margin];
  const blocks: Point[] = [];
  for (let y = Math.ceil(Math.min(...ys) - margin); y <= bottom; y++) {
    for (let x = Math.ceil(Math.min(...xs) - margin); x <= right; x++) blocks.push([x, y]);
  }
  return blocks.filter(test);
}

function distanceToSegment([x, y]: Point, [fromX, fromY]: Point, [toX, toY]: Point): number {
  const [dx, dy] = [toX - fromX, toY - fromY];
  const share = ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy || 1);
  const along = clamp(share, 0, 1);
  return Math.hypot(x - fromX - along * dx, y - fromY - along * dy);
}

function distinct(blocks: Point[]): Point[] {
  return [...new Map(blocks.map((block) => [block.join(), block])).values()];
}

/** Takes off the lone blocks that stick out where a curve just grazes a row. */
function smoothed(blocks: Point[]): Point[] {
  const taken = new Set(blocks.map((block) => block.join()));
  const has = (x: number, y: number): boolean => taken.has(`${x},${y}`);
  return blocks.filter(
    ([x, y]) => (has(x - 1, y) || has(x + 1, y)) && (has(x, y - 1) || has(x, y + 1)),
  );
}

/** Upright stretches end square, which gives every arrow a flat tail. */
function lineBlocks(line: Point[]): Point[] {
  const blocks = line.slice(1).flatMap((to, index) => {
    const from = line[index];
    const isPastEnd = (y: number): boolean => from[0] === to[0] && (y - from[1]) * (y - to[1]) > 0;
    const isOnLine = (block: Point): boolean =>
      distanceToSegment(block, from, to) < HALF_SHAFT_BLOCKS && !isPastEnd(block[1]);
    return blocksNear([from, to], HALF_SHAFT_BLOCKS, isOnLine);
  });
  return smoothed(distinct(blocks));
}

/** A head sits on a block and points along a row or a diagonal, which keeps its steps even. */
function headBlocks([endX, endY]: Point, degrees: number): Point[] {
  const angle = (Math.round(degrees / 45) * Math.PI) / 4;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  const ahead = ([x, y]: Point): number => (x - endX) * sin - (y - endY) * cos;
  const aside = ([x, y]: Point): number => (x - endX) * cos + (y - endY) * sin;
  const misfit = (block: Point): number => Math.abs(ahead(block)) + 3 * Math.abs(aside(block));
  const [base] = blocksNear([[endX, endY]], 1, () => true).sort((a, b) => misfit(a) - misfit(b));
  return blocksNear([base], HEAD_BLOCKS, (block) => {
    const along = ahead(block) - ahead(base);
    return along > -0.1 && along + Math.abs(aside(block) - aside(base)) < HEAD_BLOCKS;
  });
}

function polygonBlocks(polygon: Point[]): Point[] {
  return blocksNear(polygon, 0, ([x, y]) => {
    const crossings = polygon.filter(([fromX, fromY], index) => {
      const [toX, toY] = polygon[(index + 1) % polygon.length];
      return fromY > y !== toY > y && x < fromX + ((y - fromY) * (toX - fromX)) / (toY - fromY);
    });
    return crossings.length % 2 === 1;
  });
}

export function inBlocks({ strokes, ghosts, weight, emblem }: ArrowShape): BlockArrow {
  const size = emblem ? EMBLEM_BLOCK_SIZE : BLOCK_SIZE * weight;
  const onGrid = (line: Point[]): Point[] =>
    line.map(([x, y]) => [(x - 50) / size, (y - 50) / size]);
  const arrows = strokes.flatMap(({ shaft, headDegrees }) => {
    const line = onGrid(shaft);
    return [...lineBlocks(line), ...headBlocks(line[line.length - 1], headDegrees)];
  });
  return {
    size,
    solid: distinct([...arrows, ...(emblem ?? []).map(onGrid).flatMap(polygonBlocks)]),
    ghost: distinct(ghosts.map(onGrid).flatMap(lineBlocks)),
  };
}
