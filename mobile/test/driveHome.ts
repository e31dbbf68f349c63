import { movePoint, type Step } from "@elseway/shared";
import type { Fix } from "@/lib/fix";
import { bearingAt, lineOf, pointAt } from "@/lib/guidance/line";
import { createRuntime } from "@/services/runtime";
import { createFakeServices } from "./fakeServices";
import { at, routeThrough } from "./gridRoutes";
import { aPlace } from "./records";
import { settle } from "./settle";

/** A whole runtime with no screen, and a drive to Home: 1.5 km north, then right for 1 km. */

const SPEED_MPS = 10;

export const HOME = aPlace({ name: "7 Elm Row", ...at([1000, 1500]) });

const ONTO_ELM_ROW: Partial<Step> = {
  instruction: "Turn right onto Elm Row",
  streetName: "Elm Row",
  lanes: [
    { directions: ["straight"], use: null },
    { directions: ["straight", "turn-right"], use: "turn-right" },
  ],
};

export const FASTEST = {
  ...routeThrough("0,0 0,1500 1000,1500", { steps: { 1: ONTO_ELM_ROW } }),
  id: "fastest",
  mainRoad: "Elm Row",
};

export const SLOWER = {
  ...routeThrough("0,0 1000,0 1000,1500", {
    speedMps: 8,
    steps: { 1: { streetName: "Mill Lane" } },
  }),
  id: "slower",
  isFastest: false,
  hasTolls: true,
};

export const PLAN = { destination: HOME, mode: "drive", route: FASTEST } as const;

/** `deliver` hands a fix to the app, where the location service is not the fake. */
export async function startDriveHome(given = {}, deliver?: (fix: Fix) => unknown) {
  const services = createFakeServices(given);
  services.api.answerRoutes = async () => [FASTEST, SLOWER];
  const runtime = createRuntime(services);
  await runtime.started;
  runtime.stores.settings.getState().change({ safetyAcknowledged: true });
  runtime.stores.places.getState().save(HOME, "home", "Home");

  const line = lineOf(FASTEST);
  let meters = 0;

  /** One second passes, with timers frozen. */
  async function report(asideMeters = 0) {
    services.clock.advance(1000);
    const heading = bearingAt(line, meters);
    const point = movePoint(pointAt(line, meters), asideMeters, heading - 90);
    const fix = {
      ...point,
      heading,
      timeMs: services.clock.nowMs(),
      accuracyMeters: 5,
      speedMps: SPEED_MPS,
    };
    await (deliver ?? services.location.emit)(fix);
    await settle();
  }

  async function driveTo(targetMeters: number, asideMeters = 0) {
    while (meters < targetMeters) {
      meters += SPEED_MPS;
      await report(asideMeters);
    }
  }

  return { services, runtime, stores: runtime.stores, report, driveTo, drivenMeters: () => meters };
}
