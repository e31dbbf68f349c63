import { setAlternateAppIcon, supportsAlternateIcons } from "expo-alternate-app-icons";
import type { AppIcons } from "../types";
import { alternateIconName } from "./alternateIconName";

export const appIcons: AppIcons = {
  supported: supportsAlternateIcons,
  async apply(iconId) {
    await setAlternateAppIcon(iconId === null ? null : alternateIconName(iconId));
  },
};
