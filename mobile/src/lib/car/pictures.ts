import { MANEUVERS, TURN_DIRECTIONS, type DrivingSide, type Step } from "@elseway/shared";
import type { TurnDirection } from "@elseway/shared";
import { laneShape, maneuverShape, type ArrowShape } from "@/worlds/arrowShapes";

/** A car draws its own maneuver panel from bitmaps. These are the ones that `npm run art` makes. */

export const CAR_PICTURE_SCALE = 3;

export interface CarPicture {
  name: string;
  shape: ArrowShape;
}

const SIDES = ["right", "left"] as const;
const ROUNDABOUT_TURNS = [-135, -90, -45, 0, 45, 90, 135, 180];

/** One picture for each distinct shape, under the first name given for it. */
function byShape(pictures: CarPicture[]): Map<string, CarPicture> {
  return new Map(pictures.reverse().map((picture) => [JSON.stringify(picture.shape), picture]));
}

function sided(name: string, side: DrivingSide): string {
  return side === "left" ? `${name}-left-hand` : name;
}

function singleLaneShape(direction: TurnDirection, side: DrivingSide): ArrowShape {
  return laneShape({ directions: [direction], use: direction }, side);
}

export const ARROW_PICTURES = byShape(
  SIDES.flatMap((drivingSide) => [
    ...ROUNDABOUT_TURNS.map((turnDegrees) => ({
      name: sided(`roundabout-${(turnDegrees + 360) % 360}`, drivingSide),
      shape: maneuverShape({
        maneuver: "roundabout",
        drivingSide,
        roundabout: { turnDegrees, exitPointIndex: 0 },
      }),
    })),
    ...MANEUVERS.map((maneuver) => ({
      name: sided(maneuver, drivingSide),
      shape: maneuverShape({ maneuver, drivingSide }),
    })),
  ]),
);

export const LANE_PICTURES = byShape(
  SIDES.flatMap((side) =>
    TURN_DIRECTIONS.map((direction) => ({
      name: sided(direction, side),
      shape: singleLaneShape(direction, side),
    })),
  ),
);

export function arrowPictureName(step: Step): string {
  return ARROW_PICTURES.get(JSON.stringify(maneuverShape(step)))!.name;
}

export function lanePictureName(direction: TurnDirection, side: DrivingSide): string {
  return LANE_PICTURES.get(JSON.stringify(singleLaneShape(direction, side)))!.name;
}
