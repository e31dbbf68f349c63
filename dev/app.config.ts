// Expo compiles only this file. The hook lets it import other TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withInfoPlist } from "expo/config-plugins";
import { createAppConfig, readAddress } from "../mobile/app.config";

/** The dev API has no certificate. This holds for the release build that a real drive needs too. */
function withPlainHttp(config: ExpoConfig): ExpoConfig {
  const onIos = withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true };
    mod.modResults.NSLocalNetworkUsageDescription =
      "Elseway Dev talks to the API on your computer.";
    return mod;
  });
  return withAndroidManifest(onIos, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:usesCleartextTraffic"] = "true";
    return mod;
  });
}

/** Its own identifier lets it sit beside the store's app on one phone. */
export default function devConfig(): ExpoConfig {
  return withPlainHttp(
    createAppConfig({
      name: "Elseway Dev",
      id: "app.elseway.dev",
      scheme: "elseway-dev",
      assets: "../mobile/assets",
      apiUrl: readAddress("ELSEWAY_API_URL", ["http:", "https:"]),
    }),
  );
}
