import type { LatLng, RouteOption, TravelMode } from "@elseway/shared";
import { createGuidanceService } from "@/services/guidance";
import type { Api, Speech } from "@/services/types";
import { createStores, type Stores } from "@/store/stores";
import { createSimulator, type Simulator, type SimulatorControls } from "../simulator";
import {
  createFakeServices,
  fakeApi,
  fakeStorage,
  FULL_ACCESS,
} from "../../mobile/test/fakeServices";
import { aPlace } from "../../mobile/test/records";

export interface PhoneOptions {
  routes: Api["routes"];
  onSpeech?(text: string): void;
  controls?: Partial<SimulatorControls>;
  seed?: number;
  /** What an earlier phone stored, as after a reload. */
  stored?: Map<string, string>;
}

export interface SimulatedPhone {
  stores: Stores;
  simulator: Simulator;
  stored: Map<string, string>;
  start(route: RouteOption, mode: TravelMode, pin?: LatLng): void;
  close(): void;
}

/** The app's guidance and stores, carried by the simulator. It starts paused and records nothing. */
export async function openSimulatedPhone(options: PhoneOptions): Promise<SimulatedPhone> {
  const { routes, seed, stored = new Map<string, string>() } = options;
  const storage = {
    ...fakeStorage(stored),
    setItem: async (key: string, value: string) => void stored.set(key, value),
  };
  const simulator = createSimulator({ api: { routes }, storage, seed });
  const speech: Speech = { speak: async (text) => options.onSpeech?.(text), stop() {} };
  const { clock, location } = simulator;
  const services = createFakeServices({
    api: { ...fakeApi(), routes },
    sounds: { async play() {}, stop() {} },
    clock,
    location,
    speech,
    storage,
  });
  const stores = createStores(services);
  const guidance = createGuidanceService(services, stores);

  await Promise.all([stores.loaded, simulator.loaded]);
  simulator.controls.setState({ paused: true, access: FULL_ACCESS, ...options.controls });
  const close = simulator.attach(stores);
  await guidance.restore();

  return {
    stores,
    simulator,
    stored,
    close,
    start(route, mode, { lat, lng } = route.steps[route.steps.length - 1]) {
      guidance.start({ route, mode, destination: aPlace({ lat, lng }) });
    },
  };
}
