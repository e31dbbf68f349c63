import type { LocationAccess } from "./fix";

/** What stands between the app and a usable position, and the button that deals with it. */
export interface LocationNeed {
  text: string;
  action: string;
}

export function isAllowed(access: LocationAccess | null): boolean {
  return access?.permission === "while-in-use" || access?.permission === "always";
}

/** Whether the phone would report any position, even an approximate one. */
export function canLocate(access: LocationAccess): boolean {
  return isAllowed(access) && access.switchedOn;
}

export function locationNeed(access: LocationAccess | null): LocationNeed | null {
  if (!access) return null;
  if (!access.switchedOn) return { text: "Location is switched off.", action: "Settings" };
  if (!isAllowed(access)) {
    return {
      text: "Allow location to see where you are and get directions.",
      action: access.canAskAgain ? "Allow" : "Settings",
    };
  }
  return access.precise
    ? null
    : { text: "Directions need your precise location.", action: "Settings" };
}
