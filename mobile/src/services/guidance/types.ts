import type { Place, RouteOption, TravelMode } from "@elseway/shared";

export interface TripPlan {
  destination: Place;
  mode: TravelMode;
  route: RouteOption;
}

/** Runs a trip with no screen mounted, and publishes it to the guidance store. */
export interface GuidanceService {
  /** Called once, when the stores have loaded: resumes or closes the trip of a killed process. */
  restore(): Promise<void>;
  /** Publishes the trip before it returns. A trip under way is first closed by the End rule. */
  start(plan: TripPlan): void;
  end(): void;
  setMuted(muted: boolean): void;
}
