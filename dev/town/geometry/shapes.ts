import { offset, segmentsOf, smooth, type Line, type Pose } from "./lines";
import { FULL_TURN, QUARTER_TURN, step, type Point } from "./points";

/** A line whose last point is its first. */
export type Ring = Line;

export function close(corners: Line): Ring {
  return [...corners, corners[0]];
}

function around(centre: Point, corners: number, radiusAt: (angle: number) => number): Ring {
  const angles = Array.from({ length: corners }, (_, index) => (index / corners) * FULL_TURN);
  return close(angles.map((angle) => step(centre, angle, radiusAt(angle))));
}

/** Runs anticlockwise, as right-hand traffic does on a roundabout. */
export function circle(centre: Point, radiusMeters: number): Ring {
  return around(centre, 20, () => radiusMeters);
}

/** An irregular patch, such as a wood or a lake. Its position decides its shape. */
export function patch(centre: Point, radiusMeters: number): Ring {
  const swell = (angle: number): number =>
    [2, 3, 5, 8, 13, 19, 31].reduce(
      (sum, lobes) => sum + (Math.sin(lobes * (angle + centre[0]) + centre[1]) * 0.36) / lobes,
      1,
    );
  const corners = Math.ceil(radiusMeters / 6);
  return smooth(around(centre, corners, (angle) => radiusMeters * swell(angle)));
}

/** A rectangle centred on the pose, with its width along the pose's angle. */
export function rectangle({ point, angle }: Pose, width: number, depth: number): Ring {
  const corner = (along: number, left: number): Point =>
    step(step(point, angle, (along * width) / 2), angle + QUARTER_TURN, (left * depth) / 2);
  return close([corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)]);
}

/** A band centred on a line, whose width may vary from its start (0) to its end (1). */
export function ribbon(line: Line, widthAt: (share: number) => number): Ring {
  const right = offset(line, (share) => -widthAt(share) / 2);
  const left = offset(line, (share) => widthAt(share) / 2);
  return close([...right, ...left.toReversed()]);
}

/** Square metres, negative for a clockwise ring. */
export function signedArea(ring: Ring): number {
  return segmentsOf(ring).reduce((sum, [a, b]) => sum + (a[0] * b[1] - b[0] * a[1]) / 2, 0);
}
