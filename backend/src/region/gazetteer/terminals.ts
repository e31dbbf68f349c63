import { cheapest } from "@elseway/shared";
import type { XY } from "../../db/mercator";
import { indexByBox } from "../groups";
import { positionOf, type Feature } from "../osm/features";
import { boxAround } from "../shapes";

/** From the middle of an airfield. */
const MAX_METERS_TO_TERMINAL = 2500;

/**
 * Finds the way in to an airport's largest terminal. The airport's own middle is on a runway, and
 * the gates in its fence are not for passengers.
 */
export function terminalFinder(terminals: Feature[]): (airport: XY) => XY | undefined {
  const index = indexByBox(terminals, (terminal) => boxAround(positionOf(terminal)));
  return (airport) => {
    const near = index.touching(boxAround(airport, MAX_METERS_TO_TERMINAL));
    const largest = cheapest(near, ({ area }) => -area);
    return largest && (largest.entrance ?? positionOf(largest));
  };
}
