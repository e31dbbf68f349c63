import type { RouteOption, TravelMode } from "@elseway/shared";
import type { Fix } from "@/lib/fix";
import { planCourse } from "@/lib/guidance/course";
import { advance, begin } from "@/lib/guidance/engine";
import { isUsable } from "@/lib/guidance/fixGate";
import { lineOf, pointAt } from "@/lib/guidance/line";

export interface ReplayResult {
  arrived: boolean;
  drivenMeters: number;
  offRouteEpisodes: number;
  routeMeters: number;
  fixes: number;
  /** With no position, or too inaccurate to be read. */
  unusableFixes: number;
}

/** Feeds recorded fixes through the app's engine one by one, with no network to reroute by. */
export function replay(route: RouteOption, mode: TravelMode, fixes: readonly Fix[]): ReplayResult {
  const course = planCourse(route, mode, pointAt(lineOf(route), Infinity));
  let { state } = begin(course, fixes[0]?.timeMs ?? 0);
  let offRouteEpisodes = 0;
  for (const fix of fixes) {
    const next = advance(state, [fix], { online: false });
    state = next.state;
    offRouteEpisodes += next.events.filter(({ kind }) => kind === "left-route").length;
  }
  return {
    arrived: state.arrived,
    drivenMeters: Math.round(state.odometer.meters),
    offRouteEpisodes,
    routeMeters: route.meters,
    fixes: fixes.length,
    unusableFixes: fixes.filter((fix) => !isUsable(fix)).length,
  };
}
