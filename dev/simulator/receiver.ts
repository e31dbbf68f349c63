import { movePoint } from "@elseway/shared";
import { randomLcg, randomNormal } from "d3-random";
import type { Fix } from "@/lib/fix";
import { canLocate } from "@/lib/locationNeed";
import { roundTo } from "@/lib/units";
import type { SimulatorControls } from "./controls";
import { isInTunnel, type Traveller } from "./traveller";

const WEAK_SIGNAL = { noiseMeters: 20, accuracyMeters: 65 };
const BEST_ACCURACY_METERS = 5;
/** A fix's stated accuracy is the radius that holds two thirds of its errors. */
const ACCURACY_PER_DEVIATION = 1.5;
/** Velocity comes from the Doppler shift, so it is far steadier than position. */
const MPS_ERROR_PER_METER = 0.05;
const APPROXIMATE = { gridDegrees: 0.01, accuracyMeters: 2000 };

/** What a phone would report of the traveller, or null if it would report nothing. */
export type Receiver = (
  traveller: Traveller,
  timeMs: number,
  controls: SimulatorControls,
) => Fix | null;

export function createReceiver(seed: number): Receiver {
  const deviate = randomNormal.source(randomLcg(seed))();

  return (traveller, timeMs, { access, weakSignal, tunnelsBlockSignal, noiseMeters }) => {
    const { point, speedMps, heading } = traveller;
    if (!canLocate(access)) return null;
    if (tunnelsBlockSignal && isInTunnel(traveller)) return null;

    if (!access.precise) {
      const { gridDegrees, accuracyMeters } = APPROXIMATE;
      const [lat, lng] = [roundTo(point.lat, gridDegrees), roundTo(point.lng, gridDegrees)];
      return { lat, lng, timeMs, accuracyMeters, speedMps: null, heading: null };
    }

    const accuracyMeters = Math.max(BEST_ACCURACY_METERS, noiseMeters * ACCURACY_PER_DEVIATION);
    const signal = weakSignal ? WEAK_SIGNAL : { noiseMeters, accuracyMeters };
    const north = movePoint(point, deviate() * signal.noiseMeters, 0);
    const errorMps = speedMps > 0 ? signal.noiseMeters * MPS_ERROR_PER_METER : 0;
    const [forwardMps, sidewaysMps] = [speedMps + deviate() * errorMps, deviate() * errorMps];
    const veerDegrees = (Math.atan2(sidewaysMps, forwardMps) * 180) / Math.PI;
    return {
      ...movePoint(north, deviate() * signal.noiseMeters, 90),
      timeMs,
      accuracyMeters: signal.accuracyMeters,
      speedMps: Math.hypot(forwardMps, sidewaysMps),
      heading: speedMps > 0 ? (heading + veerDegrees + 360) % 360 : null,
    };
  };
}
