// Expo compiles only this file. The hook lets it import other TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { withBackgroundModes } from "./plugins/withBackgroundModes";
import { withCarScreen } from "./plugins/withCarScreen";
import { withNoBackups } from "./plugins/withNoBackups";
import { APP_ICONS, BRAND_BACKGROUND, BRAND_ICON } from "./src/data/appIcons";
import { alternateIconName } from "./src/services/device/alternateIconName";

const WHILE_IN_USE =
  "Elseway uses your location to show where you are and to guide you along a route.";
const ALWAYS =
  "Elseway uses your location to keep guiding you with the screen locked, in another app or on your car's display.";

/** Asked for by libraries or by Expo's template, for features that the app doesn't have. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.gms.permission.CAR_FUEL",
  "com.google.android.gms.permission.CAR_MILEAGE",
  "com.google.android.gms.permission.CAR_SPEED",
];

interface Build {
  name: string;
  id: string;
  scheme: string;
  /** The app's assets folder, relative to the Expo project. */
  assets: string;
  apiUrl: string | undefined;
}

/** An address from the environment. A blank one counts as not set. */
export function readAddress(name: string, protocols: string[]): string | undefined {
  const address = process.env[name]?.trim();
  if (!address) return undefined;
  if (URL.canParse(address) && protocols.includes(new URL(address).protocol)) return address;
  const starts = protocols.map((protocol) => `${protocol}//`).join(" or ");
  throw new Error(`${name} must be an address that starts with ${starts}, but it is "${address}".`);
}

function libraryPlugins(assets: string): NonNullable<ExpoConfig["plugins"]> {
  const alternateIcons = APP_ICONS.filter((icon) => icon !== BRAND_ICON).map(({ id }) => ({
    name: alternateIconName(id),
    ios: `${assets}/icons/${id}.png`,
    android: {
      foregroundImage: `${assets}/icons/${id}-adaptive.png`,
      backgroundColor: BRAND_BACKGROUND,
    },
  }));
  return [
    ["expo-router", { sitemap: false }],
    "@maplibre/maplibre-react-native",
    ["expo-alternate-app-icons", alternateIcons],
    [
      "expo-splash-screen",
      { image: `${assets}/brand/splash.png`, imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: WHILE_IN_USE,
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    // Its background option adds a media service for lock-screen controls, which prompts don't
    // use. All that they need is iOS's audio background mode.
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ];
}

export function createAppConfig({ name, id, scheme, assets, apiUrl }: Build): ExpoConfig {
  const sentryDsn = readAddress("SENTRY_DSN", ["https:"]);
  const config: ExpoConfig = {
    name,
    slug: scheme,
    scheme,
    version: "1.0.0",
    orientation: "default",
    icon: `${assets}/icons/${BRAND_ICON.id}.png`,
    backgroundColor: BRAND_BACKGROUND,
    ios: {
      bundleIdentifier: id,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: id,
      adaptiveIcon: {
        foregroundImage: `${assets}/brand/adaptive-foreground.png`,
        backgroundColor: BRAND_BACKGROUND,
      },
      // expo-task-manager schedules persisted jobs, and crashes without this.
      permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    web: { output: "single", favicon: `${assets}/brand/favicon.png` },
    // Sentry's plugin uploads source maps, and fails a build that has no account to send them to.
    plugins: [...libraryPlugins(assets), ...(sentryDsn ? ["@sentry/react-native/expo"] : [])],
    extra: { apiUrl, sentryDsn },
  };
  return withCarScreen(withNoBackups(withBackgroundModes(config)));
}

export default function productionConfig(): ExpoConfig {
  const apiUrl = readAddress("ELSEWAY_API_URL", ["https:"]);
  if (!apiUrl) {
    throw new Error(
      "Set ELSEWAY_API_URL to the backend's https:// address to make a production build. " +
        "To work on the app, run `npm run dev` instead.",
    );
  }
  return createAppConfig({
    name: "Elseway",
    id: "app.elseway",
    scheme: "elseway",
    assets: "./assets",
    apiUrl,
  });
}
