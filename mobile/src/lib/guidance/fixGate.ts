import { metersBetween, type LatLng } from "@elseway/shared";
import type { Fix } from "../fix";
import { AGREEING_FIXES, USABLE_ACCURACY_METERS } from "./rules";

const WILD_METERS = 200;
const WILD_MPS = 70;
/** A fix older than this is no straggler: the phone's clock may have been set back. */
const CLOCK_CHANGE_MS = 10 * 60_000;
/** Fixes that were dated before a clock change can go on coming for this long. */
const IN_TRANSIT_MS = 15_000;

export interface Sighting extends LatLng {
  timeMs: number;
}

/** Lets through only believable fixes, each later than the one before. */
export interface FixGate {
  /** The last accepted fix, or before there is one, the route's start at the time of Start. */
  last: Sighting;
  hasFix: boolean;
  /** The latest run of wild fixes that agree with one another. */
  suspects: Fix[];
  /** Added to every fix's time, so that time runs on after the clock is set back. */
  shiftMs: number;
  /** Until `last` is this recent, a fix of any age may show that the clock was set back. */
  doubtsClockUntilMs: number;
}

export interface Admission {
  gate: FixGate;
  accepted: Fix[];
  /** The accepted fixes don't follow from the last one: nobody travelled between them. */
  jumped: boolean;
}

export function openGate(last: Sighting, hasFix: boolean): FixGate {
  return { last, hasFix, suspects: [], shiftMs: 0, doubtsClockUntilMs: -Infinity };
}

/** From the fixes alone, a short step back of the clock looks like old fixes coming again. */
export function doubtClock(gate: FixGate): FixGate {
  return { ...gate, doubtsClockUntilMs: gate.last.timeMs + IN_TRANSIT_MS };
}

export function secondsBetween(earlier: Sighting, later: Sighting): number {
  return Math.max(0, later.timeMs - earlier.timeMs) / 1000;
}

export function isUsable({ lat, lng, timeMs, accuracyMeters }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  const isAccurate = accuracyMeters >= 0 && accuracyMeters <= USABLE_ACCURACY_METERS;
  return isOnEarth && isAccurate && Number.isFinite(timeMs);
}

function isReachable(from: Sighting, to: Sighting): boolean {
  return metersBetween(from, to) <= WILD_METERS + WILD_MPS * secondsBetween(from, to);
}

function shifted(fix: Fix, shiftMs: number): Fix {
  return shiftMs === 0 ? fix : { ...fix, timeMs: fix.timeMs + shiftMs };
}

export function admit(gate: FixGate, given: Fix): Admission {
  const ignored = { gate, accepted: [], jumped: false };
  if (!isUsable(given)) return ignored;

  const fix = shifted(given, gate.shiftMs);
  const lateMs = gate.last.timeMs - fix.timeMs;
  const isLate = gate.hasFix && lateMs >= 0;
  const mayBeSetBack = lateMs >= CLOCK_CHANGE_MS || gate.last.timeMs < gate.doubtsClockUntilMs;
  if (isLate && !mayBeSetBack) return ignored;
  if (!isLate && isReachable(gate.last, fix)) {
    const next = { ...gate, last: fix, hasFix: true, suspects: [] };
    return { gate: next, accepted: [fix], jumped: false };
  }

  const latest = gate.suspects.at(-1);
  const agrees = latest !== undefined && isReachable(latest, fix);
  if (agrees && fix.timeMs <= latest.timeMs) return ignored;
  const suspects = agrees ? [...gate.suspects, fix] : [fix];
  if (suspects.length < AGREEING_FIXES) return { ...ignored, gate: { ...gate, suspects } };

  const setBackMs = isLate ? gate.last.timeMs - suspects[0].timeMs + 1 : 0;
  const accepted = suspects.map((suspect) => shifted(suspect, setBackMs));
  const shiftMs = gate.shiftMs + setBackMs;
  return { gate: { ...openGate(shifted(fix, setBackMs), true), shiftMs }, accepted, jumped: true };
}
