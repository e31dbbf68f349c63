import { Platform } from "react-native";
import { createNativeCar } from "@/components/car/nativeCar";
import { createApi } from "@/services/api";
import { createDeviceServices } from "@/services/device";
import { createMapService } from "@/services/map";
import { createRuntime, type Runtime } from "@/services/runtime";
import type { AppIcons, CrashReports, Speech } from "@/services/types";
import { apiAddress } from "./apiAddress";
import { createStandInCar, type StandInCar } from "./car/standInCar";
import { createPanelStore, type PanelStore } from "./panelStore";
import { createSimulator, type Simulator } from "./simulator";
import { withAirplaneMode } from "./standIns/airplaneMode";
import { createFakeBilling, type FakeBilling } from "./standIns/fakeBilling";
import { withPlacing } from "./standIns/placingMap";

const KEPT_CAPTIONS = 100;

/** The app's runtime, with the stand-ins that it was given. */
export interface Rig {
  runtime: Runtime;
  panel: PanelStore;
  billing: FakeBilling;
  /** Null on a phone, which has its real GPS and a real car. */
  simulator: Simulator | null;
  car: StandInCar | null;
}

/** A browser has no home screen, so applying an icon only marks it active. */
const standInIcons: AppIcons = { supported: true, apply: () => Promise.resolve() };

const consoleReports: CrashReports = { setEnabled() {}, report: (error) => console.error(error) };

function withCaptions(speech: Speech, panel: PanelStore, car: StandInCar | null): Speech {
  return {
    stop: speech.stop,
    speak(text, volume) {
      panel.setState(({ captions }) => ({ captions: [...captions, text].slice(-KEPT_CAPTIONS) }));
      car?.hear(text);
      return speech.speak(text, volume);
    },
  };
}

export function createRig(): Rig {
  const inBrowser = Platform.OS === "web";
  const device = createDeviceServices();
  const { storage } = device;
  const panel = createPanelStore(storage);
  const realApi = createApi(apiAddress());
  const { api, fetch, network } = withAirplaneMode(panel, realApi, device.network);
  const simulator = inBrowser
    ? createSimulator({ api: realApi, storage, device: device.location })
    : null;
  const { clock, location } = simulator ?? device;
  const billing = createFakeBilling({ clock, storage }, () => !panel.getState().offline);
  const car = inBrowser ? createStandInCar() : null;
  const map = createMapService({ fetch });

  const runtime: Runtime = createRuntime({
    ...device,
    api,
    appIcons: inBrowser ? standInIcons : device.appIcons,
    billing,
    car: car ?? createNativeCar(() => runtime),
    clock,
    crashReports: consoleReports,
    location,
    map: simulator ? withPlacing(map, panel, simulator.putAt) : map,
    network,
    speech: withCaptions(device.speech, panel, car),
  });
  simulator?.attach(runtime.stores);
  return { runtime, panel, billing, simulator, car };
}
