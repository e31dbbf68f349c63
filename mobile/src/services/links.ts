import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

export const SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

/** A second tap while the browser is opening is rejected, and needs no answer. */
export function openLink(url: string): void {
  openBrowserAsync(url).catch(() => undefined);
}
