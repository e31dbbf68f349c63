import type { LatLng } from "@elseway/shared";

/** One position report, as the device gave it. A null or negative speed or heading is unknown. */
export interface Fix extends LatLng {
  timeMs: number;
  accuracyMeters: number;
  speedMps: number | null;
  heading: number | null;
}

export interface LocationAccess {
  permission: "unasked" | "denied" | "while-in-use" | "always";
  /** False once only the system's settings can change the answer. */
  canAskAgain: boolean;
  /** False when location is switched off for the whole phone. */
  switchedOn: boolean;
  /** False when the user shares only an approximate position. */
  precise: boolean;
}
