import type { ModeRules, Pace } from "./rules";

/** A pace is kept until the speed is this far below its start, so that wavering changes nothing. */
const SLOWING_KMH = 15;
const CLOSE_IN_ZOOM = 0.6;

export function paceFor(current: Pace, speedMps: number, { paces }: ModeRules): Pace {
  const kmh = speedMps * 3.6;
  const fitting = paces.findLast(({ fromKmh }) => kmh >= fromKmh) ?? current;
  const isOnlyWavering = kmh < current.fromKmh && kmh > current.fromKmh - SLOWING_KMH;
  return isOnlyWavering ? current : fitting;
}

export function zoomFor(pace: Pace, metersToTurn: number): number {
  return metersToTurn <= pace.closeInMeters ? pace.zoom + CLOSE_IN_ZOOM : pace.zoom;
}
