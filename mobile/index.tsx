import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { AppRoot } from "@/AppRoot";
import { createNativeCar } from "@/components/car/nativeCar";
import { createApi } from "@/services/api";
import { startCar } from "@/services/car/startCar";
import { createDeviceServices } from "@/services/device";
import { readBuildSettings } from "@/services/device/buildSettings";
import { createCrashReports } from "@/services/device/crashReports";
import { createMapService } from "@/services/map";
import { createRuntime, type Runtime } from "@/services/runtime";
import { unavailableBilling } from "@/services/unavailableBilling";

const { apiUrl, sentryDsn } = readBuildSettings();
if (!apiUrl) throw new Error("This build was made without ELSEWAY_API_URL.");

const runtime: Runtime = createRuntime({
  ...createDeviceServices(),
  api: createApi(apiUrl),
  billing: unavailableBilling,
  car: createNativeCar(() => runtime),
  crashReports: createCrashReports(sentryDsn),
  map: createMapService(),
});

startCar(runtime);
registerRootComponent(() => <AppRoot runtime={runtime} />);
