import { createEmitter } from "@/lib/emitter";
import type { Fix, LocationAccess } from "@/lib/fix";
import type { LocationService } from "../types";
import { toFix } from "./toFix";

const PERMISSIONS: Record<PermissionState, LocationAccess["permission"]> = {
  prompt: "unasked",
  denied: "denied",
  granted: "while-in-use",
};

/** The browser's Geolocation API. A page gets no fixes in the background and has no compass. */
export function createLocation(): LocationService {
  const fixes = createEmitter<[Fix[]]>();
  const accessChanges = createEmitter();
  const status = navigator.permissions.query({ name: "geolocation" });
  let watchId: number | null = null;
  let last: Fix | null = null;

  function dropWatch(): void {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    watchId = null;
  }

  async function getAccess(): Promise<LocationAccess> {
    const { state } = await status;
    const canAskAgain = state === "prompt";
    return { permission: PERMISSIONS[state], canAskAgain, switchedOn: true, precise: true };
  }

  async function watch(): Promise<void> {
    // Watching without permission would ask for it.
    if ((await status).state !== "granted") return;
    watchId ??= navigator.geolocation.watchPosition(
      (position) => {
        last = toFix(position);
        fixes.emit([last]);
      },
      null,
      { enableHighAccuracy: true },
    );
  }

  void status.then((permission) =>
    permission.addEventListener("change", () => {
      if (permission.state !== "granted") dropWatch();
      accessChanges.emit();
    }),
  );

  return {
    getAccess,
    async requestAccess() {
      // The timeout starts once the user has answered, so this waits for the answer alone.
      await new Promise((settle) =>
        navigator.geolocation.getCurrentPosition(settle, settle, { timeout: 1000 }),
      );
      return getAccess();
    },
    async openSystemSettings() {
      window.alert("Allow location for this site, from the icon beside the address bar.");
    },
    lastKnown: async () => last,
    watch,
    async startTrip() {
      await watch();
      return { inBackground: false };
    },
    stopTrip: async () => {},
    onFixes: fixes.on,
    onCompass: () => () => {},
    onAccessChange: accessChanges.on,
  };
}
