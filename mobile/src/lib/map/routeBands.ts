/**
 * The chosen route is drawn from three sources, nested round the puck. Only the near one, a few
 * hundred metres long, changes as the puck moves. So a frame costs the same on any length of route.
 */
import { clamp } from "@elseway/shared";
import type { FeatureCollection } from "geojson";
import { countUpTo, segmentAt, sliceLine, type MeasuredLine } from "../guidance/line";
import { collection, lineFeature, NOTHING } from "./geoJson";

/** In drawing order. The middle one touches both others, so it lies lowest. */
export const ROUTE_BANDS = ["route-middle", "route-far", "route-near"] as const;

export type RouteBand = (typeof ROUTE_BANDS)[number];
type RouteBands = Record<RouteBand, FeatureCollection>;
/** A band's features have a `part`, which tells the bright line from the faded one. */
export type RoutePart = "ahead" | "behind";

type Stretch = [fromMeters: number, toMeters: number];

const NEAR_METERS = 250;
const NEAR_BANDS_PER_MIDDLE = 20;
/** The near band has no caps, so it leaves this much of the route's end to the middle one. */
const TIP_METERS = 2;

/** One every NEAR_METERS or so, each halfway along a straight, where two bands join unseen. */
function seamsOf(line: MeasuredLine): number[] {
  const seams = [0];
  for (let from = NEAR_METERS / 2; from + NEAR_METERS < line.lengthMeters; from += NEAR_METERS) {
    const to = from + NEAR_METERS;
    let longest: Stretch = [from, from];
    for (let index = segmentAt(line, from); index <= segmentAt(line, to); index++) {
      const start = Math.max(from, line.cumulativeMeters[index]);
      const end = Math.min(to, line.cumulativeMeters[index + 1]);
      if (end - start > longest[1] - longest[0]) longest = [start, end];
    }
    seams.push((longest[0] + longest[1]) / 2);
  }
  return [...seams, Math.max(0, line.lengthMeters - TIP_METERS)];
}

/** The line ahead is written backwards, so its marks and dashes hold still as it gets shorter. */
function band(line: MeasuredLine, outer: Stretch, inner: Stretch): FeatureCollection {
  const parts: [RoutePart, Stretch][] = [
    ["behind", [outer[0], inner[0]]],
    ["ahead", [inner[1], outer[1]]],
  ];
  return collection(
    parts
      .filter(([, [from, to]]) => to > from)
      .map(([part, stretch]) => {
        const points = sliceLine(line, ...stretch);
        return lineFeature(part === "ahead" ? points.reverse() : points, { part });
      }),
  );
}

export const NO_BANDS: RouteBands = {
  "route-far": NOTHING,
  "route-middle": NOTHING,
  "route-near": NOTHING,
};

/** Cuts a line at a distance, or leaves it whole for null. An unchanged band is the same object. */
export function createRouteCutter(line: MeasuredLine): (alongMeters: number | null) => RouteBands {
  const seams = seamsOf(line);
  const lastSeam = seams.length - 1;
  const whole: Stretch = [0, line.lengthMeters];
  const made = new Map<RouteBand, { key: string; data: FeatureCollection }>();

  function keptBand(id: RouteBand, outer: Stretch, inner: Stretch): FeatureCollection {
    const key = [outer, inner].join();
    const last = made.get(id);
    const data = last?.key === key ? last.data : band(line, outer, inner);
    made.set(id, { key, data });
    return data;
  }

  return (alongMeters) => {
    if (alongMeters === null) {
      return { ...NO_BANDS, "route-middle": keptBand("route-middle", whole, [0, 0]) };
    }
    const cut = clamp(alongMeters, 0, seams[lastSeam]);
    const index = Math.min(countUpTo(seams, cut), lastSeam) - 1;
    const first = index - (index % NEAR_BANDS_PER_MIDDLE);
    const next = first + NEAR_BANDS_PER_MIDDLE;
    const near: Stretch = [seams[index], seams[index + 1]];
    const middle: Stretch = [seams[first], next < lastSeam ? seams[next] : whole[1]];
    return {
      "route-far": keptBand("route-far", whole, middle),
      "route-middle": keptBand("route-middle", middle, near),
      "route-near": keptBand("route-near", near, [cut, cut]),
    };
  };
}
