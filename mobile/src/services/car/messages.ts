import type { Place, Units } from "@elseway/shared";
import { TRIP_STATE_LABELS } from "@/data/wording";
import { FAILURE_TEXT, type ApiFailure } from "@/lib/apiError";
import type { CarMessage } from "@/lib/car/screen";
import type { LocationAccess } from "@/lib/fix";
import { locationNeed } from "@/lib/locationNeed";
import { endAdvice } from "@/lib/mileage";
import type { Trip } from "@/lib/records";
import { formatDistance } from "@/lib/units";
import type { ActiveTrip } from "@/store/guidanceStore";

/** What the car says. Each is short enough for a glance, and sends no driver to a phone while moving. */

const NO_SUBSCRIPTION: CarMessage = {
  icon: "lock",
  title: "Subscription needed",
  advice: "Once parked, open Elseway on your phone to subscribe or restore.",
};

const NO_LOCATION: CarMessage = {
  icon: "signal",
  title: "Location needed",
  advice: "Once parked, open Elseway on your phone and turn on precise location.",
};

const SAFETY: CarMessage = {
  icon: "warning",
  title: "Drive safely",
  advice: "Always obey traffic laws and road signs, and keep your eyes on the road.",
  action: { label: "I understand", intent: { kind: "accept-safety" } },
};

export const NO_PLACES: CarMessage = {
  icon: "home",
  title: "No places yet",
  advice: "Once parked, set Home or save a place on your phone.",
};

interface Standing {
  entitled: boolean;
  locationAccess: LocationAccess | null;
  safetyAcknowledged: boolean;
}

/** What must be dealt with before the car can start a trip. */
export function obstacle({
  entitled,
  locationAccess,
  safetyAcknowledged,
}: Standing): CarMessage | null {
  if (!entitled) return NO_SUBSCRIPTION;
  if (locationNeed(locationAccess)) return NO_LOCATION;
  return safetyAcknowledged ? null : SAFETY;
}

export function waiting(stage: "locating" | "searching", destination: Place): CarMessage {
  const title = stage === "locating" ? "Finding your position" : "Finding routes";
  return { icon: "loading", title, advice: `To ${destination.name}`, backLabel: "Cancel" };
}

export function failed(failure: ApiFailure): CarMessage {
  const { title, advice } = FAILURE_TEXT[failure];
  if (failure !== "unreachable") {
    return { icon: "warning", title, advice: "Choose another place.", backLabel: "Back" };
  }
  const action = { label: "Retry", intent: { kind: "retry" } } as const;
  return { icon: "offline", title, advice, action, backLabel: "Back" };
}

export function endQuestion(trip: ActiveTrip, drivenMeters: number): Required<CarMessage> {
  return {
    icon: "flag",
    title: "End this trip?",
    advice: endAdvice(trip, drivenMeters),
    action: { label: "End trip", intent: { kind: "end" } },
    backLabel: "Keep going",
  };
}

export function summary({ state, drivenMeters, mileageEarned }: Trip, units: Units): CarMessage {
  return {
    icon: "flag",
    title: TRIP_STATE_LABELS[state],
    advice: `${formatDistance(drivenMeters, units)} travelled. ${mileageEarned || "No"} mileage earned.`,
    backLabel: "Done",
  };
}
