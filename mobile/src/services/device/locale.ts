import { getCalendars, getLocales } from "expo-localization";
import type { DeviceLocale } from "@/lib/units";

export function readLocale(): DeviceLocale {
  const [{ languageTag, regionCode, measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    // Chromium on Linux can report a POSIX suffix ("en-US@posix"), which Intl refuses.
    tag: languageTag.split("@")[0],
    region: regionCode,
    measurementSystem,
    uses24HourClock: uses24hourClock ?? null,
  };
}
