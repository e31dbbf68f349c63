import {
  getAppIconName,
  setAlternateAppIcon,
  supportsAlternateIcons,
} from "expo-alternate-app-icons";
import { Platform } from "react-native";
import type { AppIcons } from "../types";
import { alternateIconName } from "./alternateIconName";

export function createAppIcons(): AppIcons {
  let applied: string | null | undefined;
  return {
    supported: supportsAlternateIcons,
    async apply(iconId) {
      // Android swaps out the icon that opened the app, so a second swap would leave two icons.
      if (Platform.OS === "android" && applied !== undefined && applied !== getAppIconName()) {
        throw new Error("Close and reopen Elseway to change its icon again.");
      }
      applied = await setAlternateAppIcon(iconId === null ? null : alternateIconName(iconId));
    },
  };
}
