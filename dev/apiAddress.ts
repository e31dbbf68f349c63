import Constants from "expo-constants";
import { Platform } from "react-native";
import { readBuildSettings } from "@/services/device/buildSettings";

const CHOSEN_API_KEY = "elseway-dev.api";

/** `?api=ADDRESS` points one browser tab at another API, such as the stand-in, until it closes. */
function chosenForTab(): string | null {
  const given = new URLSearchParams(window.location.search).get("api");
  if (given) sessionStorage.setItem(CHOSEN_API_KEY, given);
  return sessionStorage.getItem(CHOSEN_API_KEY);
}

/** The chosen API, ELSEWAY_API_URL, or else the API on the computer that served the app. */
export function apiAddress(): string {
  const inBrowser = Platform.OS === "web";
  const served = inBrowser ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${served ?? "localhost"}`);
  return (
    (inBrowser ? chosenForTab() : null) ??
    readBuildSettings().apiUrl ??
    `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`
  );
}
