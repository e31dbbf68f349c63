import { toLatLng, type LatLng, type TileJson } from "@elseway/shared";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createEmitter } from "@/lib/emitter";
import type { Api, Clock, KeyValueStorage, LocationService, Unsubscribe } from "@/services/types";
import type { GuidanceState } from "@/store/guidanceStore";
import type { Stores } from "@/store/stores";
import { DEFAULT_CONTROLS, type SimulatorControls } from "./controls";
import { findDetour } from "./detour";
import { runInRealTime, settleReroute } from "./pacing";
import { createReceiver } from "./receiver";
import { createSimulatedLocation } from "./simulatedLocation";
import { loadSnapshot, saveSnapshot } from "./snapshot";
import { standingAt, travel, wayOf, wayThrough, type Traveller, type Way } from "./traveller";

export type { SimulatorControls };

export interface SimulatorOptions {
  /** Finds the streets for a wrong turn, so it must work while the app is "offline". */
  api: Pick<Api, "routes">;
  storage: KeyValueStorage;
  /** The real position, for the `useDevice` control. */
  device?: LocationService;
  /** Of the GPS noise. */
  seed?: number;
}

/** A user who follows the app's directions, and the virtual time that they do it in. */
export interface Simulator {
  location: LocationService;
  clock: Clock;
  controls: StoreApi<SimulatorControls>;
  /** Settles when the state from before a reload is back. Set no control before then. */
  loaded: Promise<void>;
  /** Starts time, and following the app's region and routes. */
  attach(stores: Stores): Unsubscribe;
  /** Passes virtual seconds at once, paused or not. */
  step(seconds: number): Promise<void>;
  /** Resolves to whether there was a street to leave the route by. */
  takeWrongTurn(): Promise<boolean>;
  /** The user goes on from there if it is on the route, and otherwise waits for a new one. */
  putAt(point: LatLng): void;
  /** Where the user truly is. */
  position(): LatLng | null;
  /** What the user is truly following, and how far along it they are. */
  way(): Way | null;
}

function guidedWay({ trip, progress }: GuidanceState): Way | null {
  return trip && wayOf(trip.route, trip.mode, progress?.alongMeters ?? 0);
}

export function createSimulator({ api, storage, device, seed = 1 }: SimulatorOptions): Simulator {
  const controls = createStore<SimulatorControls>(() => DEFAULT_CONTROLS);
  const ticks = createEmitter<[number]>();
  const receive = createReceiver(seed);
  let app: Stores | null = null;
  let nowMs = Date.now();
  let home: LatLng | null = null;
  let user: Traveller | null = null;

  const loaded = loadSnapshot(storage).then((snapshot) => {
    if (!snapshot) return;
    const { detour } = snapshot;
    const way = detour && wayOf(detour.route, detour.mode, detour.alongMeters);
    nowMs = Math.max(nowMs, snapshot.nowMs);
    home = snapshot.home;
    user = snapshot.user && { ...snapshot.user, way };
    controls.setState({ ...snapshot.controls, wrongTurn: way ? "taking" : "none" });
  });

  const location = createSimulatedLocation({
    controls,
    loaded,
    device,
    nowMs: () => nowMs,
    currentFix: () => user && receive(user, nowMs, controls.getState()),
  });

  function save(): void {
    const way = controls.getState().wrongTurn === "taking" ? user?.way : null;
    saveSnapshot(storage, {
      nowMs,
      home,
      controls: controls.getState(),
      user: user && { point: user.point, heading: user.heading, speedMps: user.speedMps },
      detour: way
        ? { route: way.course.route, mode: way.mode, alongMeters: way.alongMeters }
        : null,
    });
  }

  function passSecond(isMoving: boolean = !controls.getState().standing): void {
    nowMs += 1000;
    if (user) {
      user = isMoving ? travel(user) : { ...user, speedMps: 0 };
      location.report(user.heading);
    }
    ticks.emit(nowMs);
  }

  function putAt(point: LatLng): void {
    const way = app && guidedWay(app.guidance.getState());
    user = { ...standingAt(point, user?.heading), way: way && wayThrough(way, point) };
    controls.setState({ wrongTurn: "none" });
    passSecond(false);
    save();
  }

  function enterRegion(tiles: TileJson | null): void {
    const centre = tiles && toLatLng([tiles.center[0], tiles.center[1]]);
    if (!centre || (centre.lat === home?.lat && centre.lng === home.lng)) return;
    home = centre;
    putAt(centre);
  }

  function followGuidance(guidance: GuidanceState): void {
    const way = guidedWay(guidance);
    user ??= way && standingAt(way.course.route.steps[0]);
    if (user) user = { ...user, way: way && (wayThrough(way, user.point) ?? way) };
    controls.setState({ wrongTurn: "none" });
  }

  async function takeWrongTurn(): Promise<boolean> {
    const way = user?.way;
    const { wrongTurn } = controls.getState();
    if (!user || !way || wrongTurn === "searching" || wrongTurn === "taking") return false;
    controls.setState({ wrongTurn: "searching" });
    const detour = await findDetour(api, user, way);
    if (user.way?.course !== way.course) return false;
    if (detour) user = { ...user, way: wayOf(detour, way.mode, 0) };
    controls.setState({ wrongTurn: detour ? "taking" : "unavailable" });
    return detour !== null;
  }

  function connect(stores: Stores): Unsubscribe[] {
    // The trip that comes back after a reload must not cut short the wrong turn that came with it.
    const isOnDetour = (): boolean => controls.getState().wrongTurn === "taking";
    enterRegion(stores.region.getState().tiles);
    if (!isOnDetour()) followGuidance(stores.guidance.getState());
    return [
      controls.subscribe(save),
      stores.region.subscribe(({ tiles }) => enterRegion(tiles)),
      stores.guidance.subscribe((guidance, before) => {
        if (guidance.trip !== before.trip && (before.trip || !isOnDetour())) {
          followGuidance(guidance);
        }
      }),
      runInRealTime({ controls, stores, passSecond, afterSeconds: save }),
    ];
  }

  return {
    location: location.service,
    clock: { nowMs: () => nowMs, onTick: ticks.on },
    controls,
    loaded,
    putAt,
    takeWrongTurn,
    position: () => user?.point ?? null,
    way: () => user?.way ?? null,
    attach(stores) {
      app = stores;
      const connected = loaded.then(() => connect(stores));
      return () => void connected.then((links) => links.forEach((unlink) => unlink()));
    },
    async step(seconds) {
      await loaded;
      for (let second = 0; second < seconds; second++) {
        passSecond();
        if (app) await settleReroute(app);
      }
      save();
    },
  };
}
