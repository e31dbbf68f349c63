import type { GuidanceNotice } from "@/lib/guidance/view";
import type { IconName } from "@/worlds/types";

export const NOTICES: Record<GuidanceNotice, { icon: IconName; text: string }> = {
  "location-denied": {
    icon: "signal",
    text: "Guidance is paused. Elseway can't use your location.",
  },
  "location-off": { icon: "signal", text: "Guidance is paused. Location is switched off." },
  "location-approximate": { icon: "signal", text: "Guidance needs your precise location." },
  offline: { icon: "offline", text: "Offline. Rerouting is paused." },
  "no-route": { icon: "warning", text: "No route from here. Head back to the line." },
  rerouting: { icon: "retry", text: "Rerouting…" },
  "signal-lost": { icon: "signal", text: "GPS signal lost" },
  "signal-weak": { icon: "signal", text: "Weak GPS signal" },
  "foreground-only": { icon: "lock", text: "Guidance runs only while the app is open." },
};
