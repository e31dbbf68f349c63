import { encodeLine, movePoint, toLngLat, type RouteOption, type Step } from "@elseway/shared";
import type { Fix } from "@/lib/fix";
import { bearingAt, lineOf, pointAt } from "@/lib/guidance/line";
import { createRuntime } from "@/services/runtime";
import { createFakeServices } from "./fakeServices";
import { aPlace } from "./records";
import { settle } from "./settle";

/** A whole runtime with no screen, and a drive to Home: 1.5 km north, then right for 1 km. */

const SPEED_MPS = 10;
const START = { lat: 50, lng: 4 };
const CORNER = movePoint(START, 1500, 0);

export const HOME = aPlace({ name: "7 Elm Row", ...movePoint(CORNER, 1000, 90) });

function routeVia(corner, turn: Partial<Step>, [first, second], route): RouteOption {
  const points = [START, corner, HOME];
  const steps = [
    { maneuver: "depart", instruction: "Set off", streetName: "Quay Street", meters: first },
    { ...turn, meters: second },
    { maneuver: "arrive", instruction: "Arrive", streetName: "", meters: 0 },
  ].map((step, pointIndex) => {
    const { lat, lng } = points[pointIndex];
    return {
      ...step,
      lat,
      lng,
      pointIndex,
      seconds: step.meters / SPEED_MPS,
      drivingSide: "right",
    };
  });
  const plain = { hasTolls: false, hasHighways: false, speedLimits: [], tunnels: [] };
  const geometry = encodeLine(points.map(toLngLat));
  return { ...plain, steps, geometry, meters: 2500, mainRoad: turn.streetName, ...route };
}

export const FASTEST = routeVia(
  CORNER,
  {
    maneuver: "turn-right",
    instruction: "Turn right onto Elm Row",
    streetName: "Elm Row",
    lanes: [
      { directions: ["straight"], use: null },
      { directions: ["straight", "turn-right"], use: "turn-right" },
    ],
  },
  [1500, 1000],
  { id: "fastest", seconds: 250, isFastest: true },
);

export const SLOWER = routeVia(
  movePoint(START, 1000, 90),
  { maneuver: "turn-left", instruction: "Turn left onto Mill Lane", streetName: "Mill Lane" },
  [1000, 1500],
  { id: "slower", seconds: 330, isFastest: false, hasTolls: true },
);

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
