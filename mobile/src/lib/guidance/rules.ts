import type { TravelMode } from "@elseway/shared";

/** How the map is framed from one speed upwards. */
export interface Pace {
  fromKmh: number;
  zoom: number;
  /** Nearer to a turn than this, the camera closes in. */
  closeInMeters: number;
  /** Nearer to a turn than this, its lanes are shown. */
  lanesMeters: number;
}

export interface ModeRules {
  offRouteMeters: number;
  /** Tighter than `offRouteMeters`, so that a parallel street is not taken for the route. */
  rejoinMeters: number;
  /** The fastest that a gap between fixes is believed to be crossed, unless they report more. */
  topSpeedMps: number;
  topAccelerationMps2: number;
  /** How much further away a part of the route seems when it runs against the user's heading. */
  wrongWayCostMeters: number;
  /** How far past a turn its card stays up. */
  cardHoldMeters: number;
  /** The prompts ahead of a maneuver, furthest first. */
  earlyPromptMeters: readonly number[];
  /** The prompt at the maneuver comes no later than this. */
  lastPromptMeters: number;
  /** Turns this close together are spoken as one at any speed. */
  chainMeters: number;
  /** Below this speed the compass gives the heading. */
  compassBelowMps: number;
  paces: readonly Pace[];
}

export const MODE_RULES: Record<TravelMode, ModeRules> = {
  drive: {
    offRouteMeters: 50,
    rejoinMeters: 30,
    topSpeedMps: 40,
    topAccelerationMps2: 6,
    wrongWayCostMeters: 40,
    cardHoldMeters: 6,
    earlyPromptMeters: [800, 200],
    lastPromptMeters: 20,
    chainMeters: 80,
    compassBelowMps: 0,
    paces: [
      { fromKmh: 0, zoom: 16.8, closeInMeters: 150, lanesMeters: 300 },
      { fromKmh: 58, zoom: 16.2, closeInMeters: 250, lanesMeters: 500 },
      { fromKmh: 85, zoom: 15.5, closeInMeters: 500, lanesMeters: 850 },
    ],
  },
  cycle: {
    offRouteMeters: 50,
    rejoinMeters: 30,
    topSpeedMps: 12,
    topAccelerationMps2: 2,
    wrongWayCostMeters: 30,
    cardHoldMeters: 4,
    earlyPromptMeters: [100],
    lastPromptMeters: 10,
    chainMeters: 50,
    compassBelowMps: 0,
    paces: [
      { fromKmh: 0, zoom: 17, closeInMeters: 80, lanesMeters: 120 },
      { fromKmh: 30, zoom: 16.5, closeInMeters: 120, lanesMeters: 200 },
    ],
  },
  walk: {
    offRouteMeters: 30,
    rejoinMeters: 20,
    topSpeedMps: 3,
    topAccelerationMps2: 1,
    wrongWayCostMeters: 22,
    cardHoldMeters: 3,
    earlyPromptMeters: [100],
    lastPromptMeters: 10,
    chainMeters: 40,
    compassBelowMps: 1,
    paces: [{ fromKmh: 0, zoom: 17.5, closeInMeters: 40, lanesMeters: 0 }],
  },
};

/** A fix must be more accurate than this to count for or against being off the route. */
export const GOOD_ACCURACY_METERS = 40;
/** The least accurate fix that may move the position. */
export const PLACING_ACCURACY_METERS = 150;
/** The least accurate fix that may arrive, and so the least accurate that is read at all. */
export const USABLE_ACCURACY_METERS = 200;
/** How many fixes must agree to leave the route, rejoin it or overrule the last position. */
export const AGREEING_FIXES = 3;
export const ARRIVAL_METERS = 30;

export function isGood({ accuracyMeters }: { accuracyMeters: number }): boolean {
  return accuracyMeters < GOOD_ACCURACY_METERS;
}
