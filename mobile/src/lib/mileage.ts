import type { TravelMode } from "@elseway/shared";
import type { Trip } from "./records";

const MIN_EARNING_METERS = 500;
const MAX_TRIP_MILEAGE = 500;
export const MILEAGE_PER_KM: Record<TravelMode, number> = { drive: 1, cycle: 2, walk: 3 };

const ENDED_PERCENT = 80;

export interface TripOutcome {
  arrived: boolean;
  drivenMeters: number;
  endedAtMs: number;
}

/** Whether tapping End now would count as finishing the trip. */
function countsAsFinished(drivenMeters: number, plannedMeters: number): boolean {
  return Math.round(drivenMeters) * 100 >= plannedMeters * ENDED_PERCENT;
}

function mileageFor(mode: TravelMode, drivenMeters: number): number {
  return Math.min(MAX_TRIP_MILEAGE, Math.floor(drivenMeters / 1000) * MILEAGE_PER_KM[mode]);
}

/** What tapping End now would earn, in words. */
export function endAdvice(
  { mode, plannedMeters }: Pick<Trip, "mode" | "plannedMeters">,
  drivenMeters: number,
): string {
  const earned = countsAsFinished(drivenMeters, plannedMeters) ? mileageFor(mode, drivenMeters) : 0;
  return earned > 0
    ? `You've come far enough to earn ${earned} mileage.`
    : "Ending here earns no mileage.";
}

/** The final record of an active trip, with its state and its mileage. */
export function closeTrip(trip: Trip, outcome: TripOutcome): Trip {
  const drivenMeters = Math.round(outcome.drivenMeters);
  const byEnd = countsAsFinished(drivenMeters, trip.plannedMeters) ? "ended" : "abandoned";
  const state = outcome.arrived ? "arrived" : byEnd;
  return {
    ...trip,
    state,
    drivenMeters,
    endedAt: new Date(Math.max(outcome.endedAtMs, Date.parse(trip.startedAt))).toISOString(),
    mileageEarned: state === "abandoned" ? 0 : mileageFor(trip.mode, drivenMeters),
  };
}

/** Why a closed trip earned nothing, or null if it earned something. */
export function whyNoMileage(trip: Trip): string | null {
  if (trip.mileageEarned > 0) return null;
  if (trip.state === "abandoned") {
    return `A trip earns mileage when you arrive or cover ${ENDED_PERCENT}% of the way.`;
  }
  return trip.drivenMeters < MIN_EARNING_METERS
    ? `Trips under ${MIN_EARNING_METERS} m don't earn mileage.`
    : "Mileage comes with each full kilometre, and this trip was under one.";
}
