import type { LocationAccess } from "../fix";
import { isStanding } from "./motion";
import { AGREEING_FIXES } from "./rules";
import type { EngineState } from "./state";
import type { GuidanceNotice } from "./view";

const LOST_SECONDS = 10;
/** Some phones send few fixes at rest. */
const LOST_STANDING_SECONDS = 90;

export interface Circumstances {
  access: LocationAccess | null;
  online: boolean;
  /** Whether fixes go on with the screen locked. Null until the system has said. */
  inBackground: boolean | null;
  silentSeconds: number;
}

function accessNotice(access: LocationAccess | null): GuidanceNotice | null {
  if (!access) return null;
  // With location off for the whole phone, iOS reports the app's permission as denied too.
  if (!access.switchedOn) return "location-off";
  if (access.permission === "denied" || access.permission === "unasked") return "location-denied";
  return access.precise ? null : "location-approximate";
}

function routeNotice({ reroute }: EngineState, online: boolean): GuidanceNotice | null {
  if (!online || reroute.failure === "unreachable") return "offline";
  if (reroute.failure) return "no-route";
  return reroute.pendingFrom ? "rerouting" : null;
}

function signalNotice(state: EngineState, silentSeconds: number): GuidanceNotice | null {
  const isAtRest = state.motion !== null && isStanding(state.motion);
  if (silentSeconds >= (isAtRest ? LOST_STANDING_SECONDS : LOST_SECONDS)) return "signal-lost";
  return state.poorFixes >= AGREEING_FIXES ? "signal-weak" : null;
}

/** The most pressing thing for the one banner slot to say. */
export function noticeOf(state: EngineState, circumstances: Circumstances): GuidanceNotice | null {
  return (
    accessNotice(circumstances.access) ??
    routeNotice(state, circumstances.online) ??
    signalNotice(state, circumstances.silentSeconds) ??
    (circumstances.inBackground === false ? "foreground-only" : null)
  );
}
