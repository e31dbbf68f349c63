import { hasSetOut, metersToDestination } from "./arrival";
import { zoomFor } from "./camera";
import { secondsLeftAt, speedLimitAt, stepOnCard } from "./course";
import { bearingAt, pointAt } from "./line";
import { isStanding, secondsStopped } from "./motion";
import type { EngineState } from "./state";
import type { GuidanceProgress } from "./view";

/** One late fix is not a silence. */
export const SILENCE_SECONDS = 2;
/** The last fix before a tunnel can be this far short of it, and this much travel. */
const TUNNEL_MOUTH_METERS = 30;
const TUNNEL_MOUTH_SECONDS = 3;
const OFFER_END_METERS = 150;
const OFFER_END_SECONDS = 8;

/** What the display knows beyond the fixes. None of it reaches a decision. */
export interface Moment {
  nowMs: number;
  /** By the clock, since a fix last placed the user on the route. */
  unplacedSeconds: number;
  /** By the clock, since any fix came. */
  silentSeconds: number;
  compass: number | null;
}

/** Where the user would be at their last speed, if they have gone quiet in a tunnel. */
function tunnelEstimate({ course, track }: EngineState, seconds: number): number | null {
  if (seconds < SILENCE_SECONDS || track.status !== "on" || track.strikes > 0) return null;
  const { alongMeters, speedMps } = track.position;
  const mouthMeters = alongMeters + TUNNEL_MOUTH_METERS + speedMps * TUNNEL_MOUTH_SECONDS;
  const tunnel = course.tunnels.find(
    ({ fromMeters, toMeters }) => fromMeters <= mouthMeters && toMeters > alongMeters,
  );
  return tunnel ? Math.min(tunnel.toMeters, alongMeters + speedMps * seconds) : null;
}

/** Some phones send no fixes at rest, so silence after a standing fix counts as standing. */
function hasStoppedShort({ course, motion, odometer }: EngineState, moment: Moment): boolean {
  return (
    motion !== null &&
    isStanding(motion) &&
    secondsStopped(motion) + moment.silentSeconds >= OFFER_END_SECONDS &&
    hasSetOut(course, odometer.meters) &&
    metersToDestination(course, motion, motion) <= OFFER_END_METERS
  );
}

export function followsCompass({ course, motion }: EngineState): boolean {
  return (motion?.speedMps ?? 0) < course.rules.compassBelowMps;
}

export function progressOf(state: EngineState, moment: Moment): GuidanceProgress {
  const { course, track, pace } = state;
  const { line, route, turnMeters, exitMeters } = course;
  const estimateMeters = tunnelEstimate(state, moment.unplacedSeconds);
  const alongMeters = estimateMeters ?? track.position.alongMeters;
  const stepIndex = stepOnCard(course, alongMeters);
  const metersToEntry = Math.max(0, turnMeters[stepIndex] - alongMeters);
  const metersToExit = Math.max(0, exitMeters[stepIndex] - alongMeters);
  const remainingSeconds = secondsLeftAt(course, alongMeters);

  const onRoute = track.status === "on";
  const astray = onRoute ? null : state.trusted;
  const travelHeading = astray ? astray.heading : bearingAt(line, alongMeters);
  const hasLanes = Boolean(route.steps[stepIndex].lanes?.length);

  return {
    position: astray ? { lat: astray.lat, lng: astray.lng } : pointAt(line, alongMeters),
    heading: followsCompass(state) ? (moment.compass ?? travelHeading) : travelHeading,
    onRoute,
    alongMeters,
    stepIndex,
    metersToTurn: metersToEntry > 0 ? metersToEntry : metersToExit,
    showLanes: onRoute && hasLanes && metersToEntry < pace.lanesMeters,
    remainingMeters: line.lengthMeters - alongMeters,
    remainingSeconds,
    arrivalMs: moment.nowMs + remainingSeconds * 1000,
    drivenMeters: state.odometer.meters,
    speedLimit: onRoute ? speedLimitAt(course, alongMeters) : null,
    estimated: estimateMeters !== null,
    offerEnd: hasStoppedShort(state, moment),
    zoom: zoomFor(pace, onRoute ? metersToEntry : Infinity),
  };
}
