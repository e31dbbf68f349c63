import AsyncStorage from "@react-native-async-storage/async-storage";
import { WORLD_ASSETS } from "../../../assets/worlds";
import type { Services } from "../types";
import { createAppIcons } from "./appIcons";
import { clock } from "./clock";
import { createDucking } from "./ducking";
import { createLifecycle } from "./lifecycle";
import { readLocale } from "./locale";
import { createLocation } from "./location";
import { network } from "./network";
import { newId } from "./newId";
import { createSounds } from "./sounds";
import { createSpeech } from "./speech";
import { createWakeLock } from "./wakeLock";

export type DeviceServices = Omit<Services, "api" | "billing" | "car" | "crashReports" | "map">;

/** The services that the phone, or the browser, provides itself. */
export function createDeviceServices(): DeviceServices {
  const locale = readLocale();
  const lifecycle = createLifecycle();
  const duck = createDucking();
  return {
    appIcons: createAppIcons(),
    clock,
    lifecycle,
    locale,
    location: createLocation(lifecycle),
    network,
    newId,
    sounds: createSounds(duck, WORLD_ASSETS),
    speech: createSpeech(duck, locale.tag),
    storage: AsyncStorage,
    wakeLock: createWakeLock(lifecycle),
  };
}
