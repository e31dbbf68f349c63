import type { TravelMode } from "@elseway/shared";
import type { StoreApi } from "zustand/vanilla";
import { createEmitter } from "@/lib/emitter";
import type { Fix, LocationAccess } from "@/lib/fix";
import type { LocationService } from "@/services/types";
import type { SimulatorControls } from "./controls";

const FULL_ACCESS: LocationAccess = {
  permission: "always",
  canAskAgain: true,
  switchedOn: true,
  precise: true,
};

interface Sources {
  controls: StoreApi<SimulatorControls>;
  loaded: Promise<void>;
  device: LocationService | undefined;
  nowMs(): number;
  currentFix(): Fix | null;
}

export interface SimulatedLocation {
  service: LocationService;
  /** Sends the app the current fix and this heading, if it is listening. */
  report(heading: number): void;
}

/** The system asks each question once, and a refusal never takes away what was allowed before. */
function answered(
  { access, answer }: SimulatorControls,
  level: "while-in-use" | "always",
): LocationAccess {
  const { permission, canAskAgain } = access;
  if (!canAskAgain || permission === "always" || permission === level) return access;
  if (answer === "always" || answer === level) return { ...access, permission: level };
  const kept = permission === "while-in-use" ? permission : answer;
  return { ...access, permission: kept, canAskAgain: false };
}

/** The app's view of the simulator, or of the real device moved onto virtual time. */
export function createSimulatedLocation(sources: Sources): SimulatedLocation {
  const { controls, loaded, device, nowMs, currentFix } = sources;
  const fixes = createEmitter<[Fix[]]>();
  const compass = createEmitter<[number]>();
  const accessChanges = createEmitter();
  let watching = false;
  let tripMode: TravelMode | null = null;

  const real = (): LocationService | undefined =>
    controls.getState().useDevice ? device : undefined;

  function sendFix(): void {
    const fix = !real() && (watching || tripMode) ? currentFix() : null;
    if (fix) fixes.emit([fix]);
  }

  device?.onFixes((batch) => {
    const aheadMs = nowMs() - Date.now();
    if (real()) fixes.emit(batch.map((fix) => ({ ...fix, timeMs: fix.timeMs + aheadMs })));
  });
  device?.onCompass((heading) => real() && compass.emit(heading));
  device?.onAccessChange(() => real() && accessChanges.emit());

  controls.subscribe(({ access, useDevice }, before) => {
    if (access === before.access && useDevice === before.useDevice) return;
    accessChanges.emit();
    if (watching) void real()?.watch();
    sendFix();
  });

  const service: LocationService = {
    async getAccess() {
      await loaded;
      return real()?.getAccess() ?? controls.getState().access;
    },
    async requestAccess(level) {
      await loaded;
      if (!real()) controls.setState((state) => ({ access: answered(state, level) }));
      return real()?.requestAccess(level) ?? controls.getState().access;
    },
    /** As if the user went to the system's settings and allowed everything. */
    openSystemSettings: async () =>
      real()?.openSystemSettings() ?? controls.setState({ access: FULL_ACCESS }),
    async lastKnown() {
      await loaded;
      return real()?.lastKnown() ?? currentFix();
    },
    async watch() {
      await loaded;
      watching = true;
      sendFix();
      await real()?.watch();
    },
    async startTrip(mode) {
      tripMode = mode;
      const inBackground = controls.getState().access.permission === "always";
      return real()?.startTrip(mode) ?? { inBackground };
    },
    async stopTrip() {
      tripMode = null;
      await device?.stopTrip();
    },
    setCarConnected: (connected) => (connected ? real() : device)?.setCarConnected?.(connected),
    onFixes: fixes.on,
    onCompass: compass.on,
    onAccessChange: accessChanges.on,
  };

  return {
    service,
    report(heading) {
      sendFix();
      if (!real()) compass.emit(heading);
    },
  };
}
