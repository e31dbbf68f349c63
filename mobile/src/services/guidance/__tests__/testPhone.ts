import assert from "node:assert/strict";
import { setImmediate as settle } from "node:timers/promises";
import {
  movePoint,
  toLngLat,
  type LatLng,
  type RouteOption,
  type TravelMode,
} from "@elseway/shared";
import { randomLcg, randomNormal } from "d3-random";
import type { Fix } from "@/lib/fix";
import { bearingAt, measureLine, pointAt } from "@/lib/guidance/line";
import type { Settings } from "@/lib/records";
import { createStores } from "@/store/stores";
import {
  createFakeServices,
  fakeClock,
  fakeStorage,
  FULL_ACCESS,
} from "../../../../test/fakeServices";
import { at, routeThrough, spots, type Spot } from "../../../../test/gridRoutes";
import { aPlace } from "../../../../test/records";
import { createGuidanceService } from "..";

export { settle };

export interface Signal extends Partial<Fix> {
  /** The standard deviation of independent noise, in metres. */
  jitter?: number;
  /** Since the fix before. */
  seconds?: number;
}

export interface Travel extends Signal {
  /** The true speed. `speedMps` overrides only what the device reports. */
  mps?: number;
  /** Runs after each fix, with the metres travelled on this path. */
  each?(meters: number): void;
}

export interface TripOptions {
  mode?: TravelMode;
  pin?: Spot;
  settings?: Partial<Settings>;
  offline?: boolean;
  seed?: number;
}

export function assertNear(actual: number, expected: number, tolerance: number) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected} ± ${tolerance}`,
  );
}

/** The guidance service and real stores on fake device services, with no screen mounted. */
export async function openPhone(services = createFakeServices(), seed = 1) {
  const stores = createStores(services);
  const guidance = createGuidanceService(services, stores);
  const deviate = randomNormal.source(randomLcg(seed))();
  await stores.loaded;
  stores.device.setState({ locationAccess: FULL_ACCESS });

  function fixAt(point: LatLng, { jitter = 0, seconds = 1, ...given }: Signal = {}): Fix {
    services.clock.advance(seconds * 1000);
    const seen = movePoint(movePoint(point, deviate() * jitter, 0), deviate() * jitter, 90);
    const timeMs = services.clock.nowMs();
    return { ...seen, timeMs, accuracyMeters: 5, speedMps: 14, heading: 0, ...given };
  }

  async function deliver(...fixes: Fix[]) {
    services.location.emit(...fixes);
    await settle();
  }

  return {
    services,
    stores,
    guidance,
    deliver,
    spoken: services.speech.spoken,
    requests: services.api.routeRequests,
    state: () => stores.guidance.getState(),
    progress: () => stores.guidance.getState().progress!,
    record: () => stores.trips.getState().trips.at(-1)!,
    balance: () => stores.trips.getState().wallet.balance,
    timesSaid: (pattern: RegExp) =>
      services.speech.spoken.filter((text) => pattern.test(text)).length,
    setOnline: (online: boolean) => stores.device.setState({ online }),
    answerWith(path: string) {
      services.api.answerRoutes = async () => [routeThrough(path)];
    },
    /** Returns a function that answers the requests made so far. */
    holdAnswers() {
      const waiting: ((routes: RouteOption[]) => void)[] = [];
      services.api.answerRoutes = () => new Promise((resolve) => waiting.push(resolve));
      return async (path: string) => {
        waiting.splice(0).forEach((resolve) => resolve([routeThrough(path)]));
        await settle();
      };
    },
    async start(path: string | RouteOption, { mode = "drive", pin }: TripOptions = {}) {
      const route = typeof path === "string" ? routeThrough(path) : path;
      const { lat, lng } = pin ? at(pin) : route.steps.at(-1)!;
      guidance.start({ route, mode, destination: aPlace({ lat, lng }) });
      await settle();
    },
    /** The next fix, made but not delivered. No timer ticks: the clock only advances. */
    nextFix: (spot: Spot, signal?: Signal) => fixAt(at(spot), signal),
    fix: (spot: Spot, signal?: Signal) => deliver(fixAt(at(spot), signal)),
    async stand(spot: Spot, seconds: number, signal?: Signal) {
      for (let second = 0; second < seconds; second++) {
        await deliver(fixAt(at(spot), { speedMps: 0, ...signal }));
      }
    },
    /** Fixes along a path, from one stride after its start to exactly its end. */
    async go(path: string | Spot[], { mps = 14, each, ...signal }: Travel = {}) {
      const line = measureLine(
        (typeof path === "string" ? spots(path) : path).map(at).map(toLngLat),
      );
      const strides = Math.max(1, Math.round(line.lengthMeters / mps / (signal.seconds ?? 1)));
      for (let stride = 1; stride <= strides; stride++) {
        const meters = (line.lengthMeters * stride) / strides;
        const heading = bearingAt(line, meters) || 360;
        await deliver(fixAt(pointAt(line, meters), { speedMps: mps, heading, ...signal }));
        each?.(meters);
      }
    },
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export async function startTrip(path: string | RouteOption, options: TripOptions = {}) {
  const phone = await openPhone(undefined, options.seed);
  await phone.guidance.restore();
  phone.stores.settings.getState().change(options.settings ?? {});
  phone.setOnline(!options.offline);
  await phone.start(path, options);
  return phone;
}

/** A new process on what the old one had written. Its trip is not restored yet. */
export async function relaunch({ services }: Phone, afterSeconds = 0) {
  await settle();
  const clock = fakeClock(services.clock.nowMs() + afterSeconds * 1000);
  return openPhone(
    createFakeServices({ clock, storage: fakeStorage(new Map(services.storage.items)) }),
  );
}
