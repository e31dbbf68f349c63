import { bearingBetween, cheapest, metersBetween } from "@elseway/shared";
import { pointAt, type MeasuredLine } from "../guidance/line";

export type PlateSide = "above" | "left" | "right";

/** Metres from a turn, as the driver who is coming up to it sees them. */
interface Offset {
  right: number;
  ahead: number;
}

const APPROACH_METERS = 40;
const IN_VIEW_METERS = 400;
const SAMPLE_METERS = 5;
const MARKER_METERS = 35;

/** About the ground that a plate hides in guidance. */
const HIDES: Record<PlateSide, (offset: Offset) => boolean> = {
  above: ({ right, ahead }) => Math.abs(right) < 50 && ahead > 18 && ahead < 70,
  left: ({ right, ahead }) => Math.abs(ahead) < 30 && right < -8 && right > -90,
  right: ({ right, ahead }) => Math.abs(ahead) < 30 && right > 8 && right < 90,
};

/** Points along the route round a turn, and the ground behind the destination's marker. */
function offsetsFrom(line: MeasuredLine, turnMeters: number): Offset[] {
  const turn = pointAt(line, turnMeters);
  const heading = bearingBetween(pointAt(line, turnMeters - APPROACH_METERS), turn);
  const offsetAt = (alongMeters: number): Offset => {
    const point = pointAt(line, alongMeters);
    const radians = ((bearingBetween(turn, point) - heading) * Math.PI) / 180;
    const meters = metersBetween(turn, point);
    return { right: meters * Math.sin(radians), ahead: meters * Math.cos(radians) };
  };
  const route = Array.from(
    { length: (APPROACH_METERS + IN_VIEW_METERS) / SAMPLE_METERS },
    (_, index) => offsetAt(turnMeters - APPROACH_METERS + index * SAMPLE_METERS),
  );
  const end = offsetAt(line.lengthMeters);
  return [...route, { ...end, ahead: end.ahead + MARKER_METERS }];
}

/** Where the next street's plate hides least of the route: above the turn, if that is clear. */
export function plateSide(line: MeasuredLine, pointIndex: number): PlateSide {
  const offsets = offsetsFrom(line, line.cumulativeMeters[pointIndex]);
  const bearsRight = offsets.reduce((sum, { right }) => sum + right, 0) > 0;
  const sides: PlateSide[] = bearsRight ? ["above", "left", "right"] : ["above", "right", "left"];
  return cheapest(sides, (side) => offsets.filter(HIDES[side]).length)!;
}
