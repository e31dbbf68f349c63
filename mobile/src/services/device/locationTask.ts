import type { TravelMode } from "@elseway/shared";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { createEmitter } from "@/lib/emitter";
import type { Fix } from "@/lib/fix";
import { toFix } from "./toFix";

const TASK_NAME = "elseway-guidance";

const ACTIVITIES: Record<TravelMode, Location.ActivityType> = {
  drive: Location.ActivityType.AutomotiveNavigation,
  cycle: Location.ActivityType.Fitness,
  walk: Location.ActivityType.Fitness,
};

const FOREGROUND_SERVICE: Location.LocationTaskServiceOptions = {
  notificationTitle: "Elseway is guiding you",
  notificationBody: "Tap to return to the map.",
};

export const taskFixes = createEmitter<[Fix[]]>();
export const taskFailures = createEmitter();

// At module scope, because the system can start the app for this task alone, with no screen.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (error) taskFailures.emit();
  else taskFixes.emit(data.locations.map(toFix));
});

/** Starts fixes that go on with the screen locked. Calling it again changes their options. */
export async function startLocationTask(mode: TravelMode): Promise<void> {
  const options: Location.LocationTaskOptions = {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: ACTIVITIES[mode],
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  };
  try {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...options,
      foregroundService: FOREGROUND_SERVICE,
    });
  } catch {
    // Android refuses the service unless the app is in front, as when Go is tapped in the car.
    // Android Auto's own service keeps the app running then.
    await Location.startLocationUpdatesAsync(TASK_NAME, options);
  }
}

/** Also stops a task that a killed process left registered. */
export async function stopLocationTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}
