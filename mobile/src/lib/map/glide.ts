import { clamp, metersBetween, turnBetween, type LatLng } from "@elseway/shared";
import { pointAt, type MeasuredLine } from "../guidance/line";
import type { MapPuck } from "./content";
import { mix, mixBearing } from "./pose";

interface Spot extends LatLng {
  alongMeters: number | null;
}

export interface PuckPose extends Spot {
  heading: number;
}

interface Tween<T> {
  from: T;
  to: T;
  startMs: number;
  durationMs: number;
}

/** Carries the puck from fix to fix, along the road when both are on the route. It never overshoots. */
export interface Glide {
  aim(fix: MapPuck | null, line: MeasuredLine | null, nowMs: number): void;
  /** Puts the puck at its last fix. */
  finish(): void;
  poseAt(nowMs: number): PuckPose | null;
  isMoving(nowMs: number): boolean;
  /** The usual time between fixes. */
  paceMs(): number;
}

export const DEVICE_PACE_MS = 1000;
const SLOWEST_PACE_MS = 2000;
/** Fixes closer together than this were delivered as one batch. */
const BATCH_MS = 15;
/** A glide outlasts the pace a little, so a late fix doesn't stop the puck. */
const OVERLAP = 1.15;
const COMPASS_TURN_MS = 300;
const LEAP_METERS = 1000;
const STILL_METERS = 0.05;
/** A distance that lands further than this from its fix was measured on another route. */
const ON_LINE_METERS = 10;

function shareOf({ startMs, durationMs }: Tween<unknown>, nowMs: number): number {
  return durationMs > 0 ? clamp((nowMs - startMs) / durationMs, 0, 1) : 1;
}

function resting<T>(value: T): Tween<T> {
  return { from: value, to: value, startMs: 0, durationMs: 0 };
}

function spotOf({ lat, lng, alongMeters }: MapPuck, line: MeasuredLine | null): Spot {
  const onLine =
    line !== null &&
    alongMeters !== null &&
    metersBetween({ lat, lng }, pointAt(line, alongMeters)) <= ON_LINE_METERS;
  return { lat, lng, alongMeters: onLine ? alongMeters : null };
}

function spotAt(move: Tween<Spot>, line: MeasuredLine | null, nowMs: number): Spot {
  const { from, to } = move;
  const share = shareOf(move, nowMs);
  if (share === 1) return to;
  if (line && from.alongMeters !== null && to.alongMeters !== null) {
    const alongMeters = mix(from.alongMeters, to.alongMeters, share);
    return { ...pointAt(line, alongMeters), alongMeters };
  }
  return {
    lat: mix(from.lat, to.lat, share),
    lng: mix(from.lng, to.lng, share),
    alongMeters: null,
  };
}

export function createGlide(): Glide {
  let move: Tween<Spot> | null = null;
  let turn = resting(0);
  let line: MeasuredLine | null = null;
  let paceMs = DEVICE_PACE_MS;
  let movedMs = -Infinity;

  function poseAt(nowMs: number): PuckPose | null {
    const heading = mixBearing(turn.from, turn.to, shareOf(turn, nowMs));
    return move && { ...spotAt(move, line, nowMs), heading };
  }

  function learnPace(nowMs: number): void {
    const gapMs = nowMs - movedMs;
    if (gapMs < BATCH_MS) return;
    if (gapMs <= SLOWEST_PACE_MS) paceMs = mix(paceMs, gapMs, 0.5);
    movedMs = nowMs;
  }

  return {
    poseAt,
    paceMs: () => paceMs,
    isMoving: (nowMs) => move !== null && Math.min(shareOf(move, nowMs), shareOf(turn, nowMs)) < 1,
    finish() {
      move &&= resting(move.to);
      turn = resting(turn.to);
    },
    aim(fix, nextLine, nowMs) {
      const shown = poseAt(nowMs);
      const sameLine = line === nextLine;
      line = nextLine;
      if (!fix || !move || !shown || metersBetween(shown, fix) > LEAP_METERS) {
        move = fix && resting(spotOf(fix, line));
        turn = resting(fix?.heading ?? turn.to);
        movedMs = nowMs;
        return;
      }

      const to = spotOf(fix, line);
      const moved = metersBetween(move.to, to) > STILL_METERS;
      if (moved) learnPace(nowMs);
      const glideMs = paceMs * OVERLAP;
      if (moved || (!sameLine && shareOf(move, nowMs) < 1)) {
        const from = { ...shown, alongMeters: sameLine ? shown.alongMeters : null };
        move = { from, to, startMs: nowMs, durationMs: glideMs };
      } else {
        move = { ...move, to };
      }
      if (fix.heading !== null && Math.abs(turnBetween(turn.to, fix.heading)) >= 1) {
        const durationMs = moved ? glideMs : COMPASS_TURN_MS;
        turn = { from: shown.heading, to: fix.heading, startMs: nowMs, durationMs };
      }
    },
  };
}
