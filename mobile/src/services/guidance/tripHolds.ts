import type { LocationAccess } from "@/lib/fix";
import type { ActiveTrip } from "@/store/guidanceStore";
import type { Stores } from "@/store/stores";
import type { Services } from "../types";

/** What a trip holds on the device: location updates, the wake lock and its route's tiles. */
export interface TripHolds {
  /** Call again with each new route of the trip. */
  holdFor(trip: ActiveTrip): void;
  /** Only so many tiles are kept at a time, so a long trip fetches more as it goes. */
  reach(alongMeters: number): void;
  release(): void;
  /** Whether fixes go on with the screen locked. Null until the system has said. */
  inBackground(): boolean | null;
}

const MORE_TILES_EVERY_METERS = 20_000;
const PERMISSION_RANK = { unasked: 0, denied: 0, "while-in-use": 1, always: 2 };

function hasImproved(before: LocationAccess | null, after: LocationAccess): boolean {
  return (
    !before ||
    PERMISSION_RANK[after.permission] > PERMISSION_RANK[before.permission] ||
    (after.switchedOn && !before.switchedOn) ||
    (after.precise && !before.precise)
  );
}

export function createTripHolds(
  { location, wakeLock, map, lifecycle, crashReports }: Services,
  { device, region }: Stores,
  onChange: () => void,
): TripHolds {
  let held: ActiveTrip | null = null;
  let inBackground: boolean | null = null;
  let latestAttempt = 0;
  let tilesFromMeters = 0;

  function stopTracking(): void {
    location.stopTrip().catch((error: unknown) => crashReports.report(error));
  }

  async function startTracking(): Promise<void> {
    if (!held) return;
    const attempt = ++latestAttempt;
    // A refusal is expected without access or with the app out of sight, and is tried again.
    const result = await location.startTrip(held.mode).catch(() => ({ inBackground: false }));
    if (!held) return stopTracking();
    if (attempt !== latestAttempt) return;
    inBackground = result.inBackground;
    onChange();
  }

  function keepTiles(): void {
    const { tiles } = region.getState();
    if (held && tiles) void map.keepRouteTiles(held.route, tiles, tilesFromMeters);
  }

  device.subscribe(({ locationAccess: access, online }, before) => {
    if (online && !before.online) keepTiles();
    if (!access || access === before.locationAccess) return;
    const lostAlways =
      before.locationAccess?.permission === "always" && access.permission !== "always";
    if (lostAlways || hasImproved(before.locationAccess, access)) void startTracking();
  });
  region.subscribe(({ tiles }, before) => {
    if (tiles?.tiles[0] !== before.tiles?.tiles[0]) keepTiles();
  });
  lifecycle.onForeground(() => {
    if (inBackground === false) void startTracking();
  });

  return {
    inBackground: () => inBackground,
    holdFor(trip) {
      const isNewTrip = trip.id !== held?.id;
      held = trip;
      tilesFromMeters = 0;
      keepTiles();
      if (!isNewTrip) return;
      inBackground = null;
      wakeLock.hold();
      void startTracking();
    },
    reach(alongMeters) {
      if (alongMeters - tilesFromMeters < MORE_TILES_EVERY_METERS) return;
      tilesFromMeters = alongMeters;
      keepTiles();
    },
    release() {
      held = null;
      stopTracking();
      wakeLock.release();
      map.releaseRouteTiles().catch((error: unknown) => crashReports.report(error));
    },
  };
}
