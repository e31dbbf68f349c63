import type { TravelMode } from "@elseway/shared";
import * as Location from "expo-location";
import { createEmitter } from "@/lib/emitter";
import type { Fix } from "@/lib/fix";
import type { Lifecycle, LocationService } from "../types";
import { getAccess, openSystemSettings, requestAccess } from "./locationAccess";
import { startLocationTask, stopLocationTask, taskFailures, taskFixes } from "./locationTask";
import { createQueue } from "./queue";
import { toFix } from "./toFix";

const WATCH_OPTIONS: Location.LocationOptions = {
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/**
 * Fixes come from a watch while the app is in front, and from the background task during a trip or
 * while a car shows the map. A start that the system refuses is tried again on the next call.
 */
export function createLocation(lifecycle: Lifecycle): LocationService {
  const fixes = createEmitter<[Fix[]]>();
  const headings = createEmitter<[number]>();
  const accessChanges = createEmitter();
  const inTurn = createQueue();

  let tripMode: TravelMode | null = null;
  let carConnected = false;
  let watch: { accuracy: Location.Accuracy; remove(): void } | null = null;
  let compass: Location.LocationSubscription | null = null;

  function dropWatch(): void {
    watch?.remove();
    watch = null;
  }

  async function syncWatch(): Promise<void> {
    const accuracy = tripMode ? Location.Accuracy.BestForNavigation : Location.Accuracy.High;
    if (watch?.accuracy === accuracy) return;
    dropWatch();
    const { remove } = await Location.watchPositionAsync(
      { ...WATCH_OPTIONS, accuracy },
      (position) => fixes.emit([toFix(position)]),
      () => {
        // iOS ends a watch at its first error.
        dropWatch();
        accessChanges.emit();
      },
    );
    watch = { accuracy, remove };
  }

  async function syncCompass(): Promise<void> {
    if (tripMode === "walk") {
      compass ??= await Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        headings.emit(trueHeading < 0 ? magHeading : trueHeading),
      );
    } else {
      compass?.remove();
      compass = null;
    }
  }

  /** Resolves to whether the task is running. */
  async function syncTask(): Promise<boolean> {
    let running = false;
    await inTurn(async () => {
      const mode = tripMode ?? (carConnected ? "drive" : null);
      if (!mode || (await getAccess()).permission !== "always") return stopLocationTask();
      await startLocationTask(mode);
      running = true;
    });
    return running;
  }

  function setTrip(mode: TravelMode | null): Promise<boolean> {
    tripMode = mode;
    void inTurn(syncWatch);
    void inTurn(syncCompass);
    return syncTask();
  }

  taskFixes.on(fixes.emit);
  taskFailures.on(accessChanges.emit);
  // This gives a trip that began in the car its foreground service.
  lifecycle.onForeground(() => {
    if (tripMode || carConnected) void syncTask();
  });

  return {
    getAccess,
    requestAccess,
    openSystemSettings,
    async lastKnown() {
      const position = await Location.getLastKnownPositionAsync().catch(() => null);
      return position && toFix(position);
    },
    async watch() {
      await inTurn(syncWatch);
    },
    startTrip: async (mode) => ({ inBackground: await setTrip(mode) }),
    async stopTrip() {
      await setTrip(null);
    },
    setCarConnected(connected) {
      carConnected = connected;
      void syncTask();
    },
    onFixes: fixes.on,
    onCompass: headings.on,
    onAccessChange: accessChanges.on,
  };
}
