import { clamp, type LatLng, type RouteOption, type Span, type TravelMode } from "@elseway/shared";
import { countUpTo, lineOf, type MeasuredLine } from "./line";
import type { Stretch } from "./passes";
import { MODE_RULES, type ModeRules } from "./rules";

/** A route measured once, so that everything about it can be looked up by distance along it. */
export interface Course {
  route: RouteOption;
  line: MeasuredLine;
  rules: ModeRules;
  /** The destination, which may lie away from the route's end. */
  pin: LatLng;
  /** By step: where its maneuver begins. */
  turnMeters: number[];
  /** By step: where its maneuver is over. Only a roundabout's differs from `turnMeters`. */
  exitMeters: number[];
  /** By step: the planned time from its maneuver to the end. */
  secondsLeft: number[];
  /** By speed limit: where it begins. */
  limitMeters: number[];
  tunnels: Stretch[];
  ferries: Stretch[];
}

/** Daylight this short between two tunnels gives no time for a fix. */
const TUNNEL_BREAK_METERS = 50;

function joinTunnels(tunnels: Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const tunnel of tunnels) {
    const last = joined.at(-1);
    if (last && tunnel.fromMeters - last.toMeters < TUNNEL_BREAK_METERS) {
      last.toMeters = tunnel.toMeters;
    } else {
      joined.push(tunnel);
    }
  }
  return joined;
}

function metersAtPoint(line: MeasuredLine, pointIndex: number): number {
  return line.cumulativeMeters[pointIndex] ?? line.lengthMeters;
}

export function planCourse(route: RouteOption, mode: TravelMode, pin: LatLng): Course {
  const { steps } = route;
  const line = lineOf(route);
  const stretchOf = ({ from, to }: Span): Stretch => ({
    fromMeters: metersAtPoint(line, from),
    toMeters: metersAtPoint(line, to),
  });
  const turnMeters = steps.map((step) => metersAtPoint(line, step.pointIndex));
  const endOfStep = (index: number): number => turnMeters[index + 1] ?? line.lengthMeters;

  const secondsLeft = steps.map((step) => step.seconds);
  for (let index = steps.length - 2; index >= 0; index--) {
    secondsLeft[index] += secondsLeft[index + 1];
  }

  return {
    route,
    line,
    rules: MODE_RULES[mode],
    pin: { lat: pin.lat, lng: pin.lng },
    turnMeters,
    exitMeters: steps.map(({ roundabout, pointIndex }, index) =>
      Math.min(metersAtPoint(line, roundabout?.exitPointIndex ?? pointIndex), endOfStep(index)),
    ),
    secondsLeft,
    limitMeters: route.speedLimits.map(({ from }) => metersAtPoint(line, from)),
    tunnels: joinTunnels(route.tunnels.map(stretchOf)),
    ferries: steps.flatMap(({ maneuver }, index) =>
      maneuver === "ferry" ? [{ fromMeters: turnMeters[index], toMeters: endOfStep(index) }] : [],
    ),
  };
}

/** The first step whose maneuver has not begun. */
export function stepAhead({ turnMeters }: Course, alongMeters: number): number {
  return clamp(countUpTo(turnMeters, alongMeters), 1, turnMeters.length - 1);
}

/** The step on the card: the first whose maneuver is not clearly behind. */
export function stepOnCard({ exitMeters, rules }: Course, alongMeters: number): number {
  return clamp(countUpTo(exitMeters, alongMeters - rules.cardHoldMeters), 1, exitMeters.length - 1);
}

export function secondsLeftAt(course: Course, alongMeters: number): number {
  const { turnMeters, secondsLeft, route } = course;
  const next = stepAhead(course, alongMeters);
  const stepMeters = turnMeters[next] - turnMeters[next - 1];
  const shareLeft = stepMeters > 0 ? clamp((turnMeters[next] - alongMeters) / stepMeters, 0, 1) : 0;
  return secondsLeft[next] + route.steps[next - 1].seconds * shareLeft;
}

export function speedLimitAt(
  { route, line, limitMeters }: Course,
  alongMeters: number,
): RouteOption["speedLimits"][number] | null {
  const span = route.speedLimits[countUpTo(limitMeters, alongMeters) - 1];
  return span && alongMeters <= metersAtPoint(line, span.to) ? span : null;
}

/** The stretch that holds a distance, give or take a margin. */
export function stretchAt(
  stretches: readonly Stretch[],
  alongMeters: number,
  marginMeters: number = 0,
): Stretch | undefined {
  return stretches.find(
    ({ fromMeters, toMeters }) =>
      alongMeters >= fromMeters - marginMeters && alongMeters <= toMeters + marginMeters,
  );
}
