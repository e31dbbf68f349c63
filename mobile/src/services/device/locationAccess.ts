import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import type { LocationAccess } from "@/lib/fix";

export async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, switchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  if (!foreground.granted) {
    const unasked = foreground.status === Location.PermissionStatus.UNDETERMINED;
    const permission = unasked ? "unasked" : "denied";
    return { permission, canAskAgain: foreground.canAskAgain, switchedOn, precise: true };
  }
  return {
    permission: background.granted ? "always" : "while-in-use",
    canAskAgain: background.canAskAgain,
    switchedOn,
    precise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
  };
}

/** Both systems grant "always" only as a second step after "while in use". */
export async function requestAccess(level: "while-in-use" | "always"): Promise<LocationAccess> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && level === "always") await Location.requestBackgroundPermissionsAsync();
  return getAccess();
}

/** Android keeps the phone's location switch on a page of its own, away from the app's. */
export async function openSystemSettings(): Promise<void> {
  if (Platform.OS === "android" && !(await Location.hasServicesEnabledAsync())) {
    return Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
  }
  return Linking.openSettings();
}
