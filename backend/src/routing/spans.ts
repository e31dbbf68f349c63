import type { RouteOption, Span } from "@elseway/shared";
import { hasClass, type Course } from "./course";

type SpeedLimit = RouteOption["speedLimits"][number];

const KM_PER_MILE = 1.609344;

export function tunnelsOf({ steps, line }: Course): Span[] {
  const junctions = steps.flatMap((step) => step.junctions);
  const tunnels: Span[] = [];
  junctions.forEach((junction, index) => {
    if (!hasClass(junction, "tunnel")) return;
    const from = junction.pointIndex;
    const to = junctions.at(index + 1)?.pointIndex ?? line.length - 1;
    const last = tunnels.at(-1);
    if (last?.to === from) last.to = to;
    else if (to > from) tunnels.push({ from, to });
  });
  return tunnels;
}

/** Valhalla stores whole km/h; `signedUnit` turns them back into the number on the road sign. */
export function speedLimitsOf({ route }: Course, signedUnit?: SpeedLimit["unit"]): SpeedLimit[] {
  const segments = route.legs.flatMap((leg) => leg.annotation?.maxspeed ?? []);
  const limits: SpeedLimit[] = [];
  segments.forEach(({ speed, unit: storedUnit = "km/h" }, from) => {
    if (!speed) return;
    const inMiles = signedUnit === "mph" && storedUnit === "km/h";
    const limit = Math.round(inMiles ? speed / KM_PER_MILE : speed);
    const unit = inMiles ? "mph" : storedUnit;
    const last = limits.at(-1);
    if (last?.to === from && last.limit === limit && last.unit === unit) last.to = from + 1;
    else limits.push({ from, to: from + 1, limit, unit });
  });
  return limits;
}
