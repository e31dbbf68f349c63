import type { Fix } from "@/lib/fix";
import type { LastLeg } from "@/lib/guidance/view";
import type { Trip } from "@/lib/records";
import type { ActiveTrip } from "@/store/guidanceStore";
import type { Stores } from "@/store/stores";
import type { Services } from "../types";
import { createAnnouncer } from "./announcer";
import { createRunningTrip, type RunningTrip } from "./runningTrip";
import { createSavedTrip, type Standing } from "./savedTrip";
import { createStopwatch } from "./stopwatch";
import { createTripHolds } from "./tripHolds";
import type { GuidanceService, TripPlan } from "./types";

/** A trip that has gone nowhere for this long was left running, and is closed by the End rule. */
const IDLE_MS = 3 * 60 * 60 * 1000;

interface Ending {
  arrived: boolean;
  endedAtMs: number;
  lastLeg?: LastLeg | null;
}

export function createGuidanceService(services: Services, stores: Stores): GuidanceService {
  const { clock, location, storage, newId } = services;
  let running: RunningTrip | null = null;
  /** The background task can wake the app with fixes before the trip has been read back. */
  let earlyFixes: Fix[] | null = [];

  const stopwatch = createStopwatch(clock);
  const announcer = createAnnouncer(services, stores, stopwatch.elapsedMs);
  const holds = createTripHolds(services, stores, () => running?.update([]));
  const saved = createSavedTrip({
    clock,
    storage,
    newId,
    onProblem: (storageProblem) => stores.device.setState({ storageProblem }),
  });

  const isIdle = (movedAtMs: number): boolean => clock.nowMs() - movedAtMs >= IDLE_MS;

  function run(trip: ActiveTrip, standing: Standing | null): void {
    const onArrival = (lastLeg: LastLeg | null): void =>
      close({ arrived: true, endedAtMs: clock.nowMs(), lastLeg });
    const context = { services, stores, announcer, holds, saved, onArrival };
    running = createRunningTrip(context, trip, standing);
    running.open();
  }

  function close({ arrived, endedAtMs, lastLeg = null }: Ending): void {
    if (!running) return;
    const { id, drivenMeters, stop } = running;
    running = null;
    stop();
    if (!arrived) announcer.stopAll();
    const outcome = { arrived, endedAtMs, drivenMeters: drivenMeters() };
    stores.trips.getState().finish(id, outcome);
    saved.close(id, outcome);
    holds.release();
    const cleared = { trip: null, progress: null, notice: null };
    stores.guidance.setState({ ...cleared, finishedTripId: id, lastLeg });
  }

  function end(): void {
    close({ arrived: false, endedAtMs: clock.nowMs() });
  }

  function start({ destination, mode, route }: TripPlan): void {
    end();
    earlyFixes = null;
    const id = newId();
    const plannedMeters = route.meters;
    stores.places.getState().remember(destination);
    stores.trips.getState().begin({
      id,
      destPlaceId: destination.id,
      mode,
      worldId: stores.settings.getState().worldId,
      startedAt: new Date(clock.nowMs()).toISOString(),
      endedAt: null,
      plannedMeters,
      drivenMeters: 0,
      state: "planned",
      mileageEarned: 0,
    });
    run({ id, destination, mode, plannedMeters, route: { ...route, tripId: id } }, null);
  }

  async function resumeOrClose({ id, startedAt }: Trip): Promise<void> {
    const { trip, standing = null, outcome } = await saved.load(id);
    if (running?.id === id) return;
    if (outcome) return stores.trips.getState().finish(id, outcome);
    const movedAtMs = standing?.movedAtMs ?? Date.parse(startedAt);
    if (trip && !running && !isIdle(movedAtMs)) return run(trip, standing);
    const drivenMeters = standing?.bookmark.odometer.meters ?? 0;
    stores.trips.getState().finish(id, { arrived: false, drivenMeters, endedAtMs: movedAtMs });
  }

  async function restore(): Promise<void> {
    const interrupted = stores.trips.getState().trips.filter(({ state }) => state === "active");
    for (const trip of interrupted) await resumeOrClose(trip);
    const fixes = earlyFixes ?? [];
    earlyFixes = null;
    if (running) return running.update(fixes);
    // Trips that were only out of reach this time may hold an active one.
    if (stores.trips.wasRead() && interrupted.length === 0) saved.clear();
    // Location updates outlive the process that started them.
    holds.release();
  }

  function setMuted(muted: boolean): void {
    stores.guidance.setState({ muted });
    if (muted) announcer.stopSpeech();
    running?.save();
  }

  function dropExpired(): void {
    announcer.expire();
    if (running && isIdle(running.movedAtMs())) {
      close({ arrived: false, endedAtMs: running.movedAtMs() });
    }
  }

  location.onFixes((fixes) => {
    earlyFixes?.push(...fixes);
    stopwatch.noteFixes(fixes);
    dropExpired();
    running?.update(fixes);
  });
  location.onCompass((heading) => running?.turnCompass(heading));
  clock.onTick(() => {
    dropExpired();
    running?.tick();
  });
  stores.device.subscribe(({ online, locationAccess }, before) => {
    if (online !== before.online || locationAccess !== before.locationAccess) running?.update([]);
  });
  stores.settings.subscribe(({ voiceOn }, before) => {
    if (voiceOn !== before.voiceOn) setMuted(!voiceOn);
  });

  return { restore, start, end, setMuted };
}
