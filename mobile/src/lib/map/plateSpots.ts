import { metersBetween, rulerAt, toLngLat, type LatLng, type LngLat } from "@elseway/shared";
import { pointAt, type MeasuredLine } from "../guidance/line";

const SAMPLES = 120;
/** Plates keep out of this share of each end, where the puck and the destination stand. */
const END_SHARE = 0.15;
/** A neighbouring plate needs this many times the room of a neighbouring line. */
const PLATE_ROOM = 3;

function sample(line: MeasuredLine): LatLng[] {
  return Array.from({ length: SAMPLES + 1 }, (_, index) =>
    pointAt(line, (line.lengthMeters * index) / SAMPLES),
  );
}

export function metersToLine(point: LatLng, line: LngLat[]): number {
  const ruler = rulerAt(point.lat);
  return ruler.distance(toLngLat(point), ruler.pointOnLine(line, toLngLat(point)).point);
}

/** For each line, the place on it that is furthest from the other lines and their plates. */
export function plateSpots(lines: readonly MeasuredLine[]): LatLng[] {
  const samples = lines.map(sample);
  const outlines = samples.map((points) => points.map(toLngLat));
  const margin = Math.round(SAMPLES * END_SHARE);
  const spots: LatLng[] = [];
  samples.forEach((points, own) => {
    const others = outlines.filter((_, index) => index !== own);
    const room = (point: LatLng): number =>
      Math.min(
        ...others.map((other) => metersToLine(point, other)),
        ...spots.map((spot) => metersBetween(point, spot) / PLATE_ROOM),
      );
    const candidates = [points[SAMPLES / 2], ...points.slice(margin, -margin)];
    const rooms = candidates.map(room);
    spots.push(candidates[rooms.indexOf(Math.max(...rooms))]);
  });
  return spots;
}
