/** Which part of the app is open. Each has its own set of screens. */
export type Phase = "locked" | "browsing" | "guiding" | "finished";

export interface PhaseFacts {
  entitled: boolean;
  onTrip: boolean;
  summaryDue: boolean;
}

/** A trip outranks the paywall, so that a lapse never covers a turn. */
export function phaseOf({ entitled, onTrip, summaryDue }: PhaseFacts): Phase {
  if (onTrip) return "guiding";
  if (!entitled) return "locked";
  return summaryDue ? "finished" : "browsing";
}
