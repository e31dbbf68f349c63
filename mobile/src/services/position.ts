import { metersBetween } from "@elseway/shared";
import type { Fix, LocationAccess } from "@/lib/fix";
import { canLocate, isAllowed } from "@/lib/locationNeed";
import type { Stores } from "@/store/stores";
import type { Services } from "./types";

const REMEMBER_AFTER_METERS = 250;

type AccessLevel = "while-in-use" | "always";

/** Keeps the device's position and location access current in the stores. */
export interface PositionService {
  start(): Promise<void>;
  /** Shows the system's question. */
  ask(level: AccessLevel): Promise<void>;
  /** Asks if a question can still help, and opens the system's settings if not. */
  repair(level: AccessLevel): Promise<void>;
}

export function createPositionService(services: Services, stores: Stores): PositionService {
  const { location, lifecycle, crashReports } = services;

  function rememberPosition({ lat, lng }: Fix): void {
    const { lastPosition } = stores.region.getState();
    if (lastPosition && metersBetween(lastPosition, { lat, lng }) < REMEMBER_AFTER_METERS) return;
    stores.region.setState({ lastPosition: { lat, lng } });
  }

  function takeFixes(fixes: Fix[]): void {
    if (fixes.length === 0) return;
    const fix = fixes.reduce((latest, next) => (next.timeMs >= latest.timeMs ? next : latest));
    stores.device.setState({ fix });
    rememberPosition(fix);
  }

  async function takeAccess(answer: Promise<LocationAccess>): Promise<void> {
    try {
      const locationAccess = await answer;
      const usable = canLocate(locationAccess);
      stores.device.setState(usable ? { locationAccess } : { locationAccess, fix: null });
      if (usable) await location.watch();
    } catch (error) {
      crashReports.report(error);
    }
  }

  const refresh = (): Promise<void> => takeAccess(location.getAccess());
  const ask = (level: AccessLevel): Promise<void> => takeAccess(location.requestAccess(level));

  return {
    async start() {
      location.onFixes(takeFixes);
      location.onAccessChange(refresh);
      lifecycle.onForeground(refresh);
      location
        .lastKnown()
        .then((known) => known && !stores.device.getState().fix && rememberPosition(known))
        .catch(crashReports.report);
      await refresh();
    },
    ask,
    async repair(level) {
      const access = stores.device.getState().locationAccess;
      const lacksLevel = level === "always" ? access?.permission !== "always" : !isAllowed(access);
      if (access?.switchedOn && access.canAskAgain && lacksLevel) await ask(level);
      else await location.openSystemSettings().catch(crashReports.report);
    },
  };
}
