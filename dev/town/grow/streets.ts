import { clamp } from "@elseway/shared";
import type { Hit, LineIndex } from "../geometry/lineIndex";
import { endOf, lengthOf, poseAlong, type Line, type Pose } from "../geometry/lines";
import { angleTo, distance, QUARTER_TURN, step, type Point } from "../geometry/points";
import { COUNTRYSIDE, districtAt, type District } from "../plan/districts";
import { isOnMap } from "../plan/terrain";
import { hasFrontage, type Road } from "../plan/types";
import type { Chance } from "./chance";
import { flowAt } from "./flow";
import type { Network } from "./network";

export interface Ground {
  network: Network;
  /** Outlines of everything that streets and buildings keep out of. */
  reserved: LineIndex<unknown>;
  chance: Chance;
}

const STEP_METERS = 18;
const LOOK_AHEAD_METERS = 32;
const SPROUT_EVERY_METERS = 12;
const SNAP_METERS = 24;
const CLEARANCE_METERS = 9;
const SHORTEST_STREET_METERS = 45;
const SHARPEST_BEND = 0.2;
/** Streets may close in to this share of their spacing before the newer one stops. */
const CLOSEST_SHARE = 0.5;

function runsAlong({ segment }: Hit<Road>, angle: number): boolean {
  return Math.abs(Math.cos(angleTo(segment.a, segment.b) - angle)) > 0.82;
}

function hasRoom({ network, reserved }: Ground, { point, angle }: Pose, meters: number): boolean {
  const isCrowded = network.index
    .across(step(point, angle + QUARTER_TURN, meters), step(point, angle - QUARTER_TURN, meters))
    .some((hit) => hasFrontage(hit.segment.owner) && runsAlong(hit, angle));
  return !isCrowded && isOnMap(point) && !reserved.covers(point, CLEARANCE_METERS);
}

/** Ends a block at the road ahead, leaning it over to meet a junction that is close by. */
function meet({ junctions }: Network, block: Line, { point, segment }: Hit<Road>): Line {
  const target =
    segment.owner.line.find((at) => junctions.has(at) && distance(at, point) < SNAP_METERS) ??
    point;
  const lean = distance(point, target) / (block.length + 1);
  return [
    ...block.map((at, index) => step(at, angleTo(point, target), lean * (index + 1))),
    target,
  ];
}

/** Follows the district's flow from a pose until something stops it. Leaves out the start. */
function trace(ground: Ground, start: Pose, district: District): Line {
  const { network, reserved, chance } = ground;
  const { longestStreetMeters, crossroadsShare } = district.character;
  const line: Point[] = [];
  let block: Point[] = [];
  let { point, angle } = start;

  for (let meters = 0; meters < longestStreetMeters; meters += STEP_METERS) {
    const flow = flowAt({ point, angle }, district, chance);
    angle += clamp(flow.angle - angle, -SHARPEST_BEND, SHARPEST_BEND);
    const [hit] = network.index.across(
      step(point, angle, 1),
      step(point, angle, LOOK_AHEAD_METERS),
    );
    if (hit) {
      const canJoin = block.length > 0 && hasFrontage(hit.segment.owner) && !runsAlong(hit, angle);
      if (!canJoin || reserved.crosses([point, hit.point])) break;
      line.push(...meet(network, block, hit));
      block = [];
      point = endOf(line);
      const staysInDistrict = districtAt(step(point, angle, STEP_METERS)) === district;
      if (!staysInDistrict || !chance.happens(crossroadsShare)) break;
    } else {
      point = step(point, angle, STEP_METERS);
      const leavesTown = district !== COUNTRYSIDE && districtAt(point) === COUNTRYSIDE;
      const room = Math.min(flow.spacingMeters * CLOSEST_SHARE, 200);
      if (leavesTown || !hasRoom(ground, { point, angle }, room)) break;
      block.push(point);
    }
  }
  return [...line, ...block];
}

/** The side street that leaves a road at a pose, if there is room for one. */
function sprout(ground: Ground, from: Pose, district: District): Line | undefined {
  const { network, reserved, chance } = ground;
  const { angle, spacingMeters } = flowAt(from, district, chance);
  const ahead = { point: step(from.point, angle, STEP_METERS), angle };
  if (!hasRoom(ground, ahead, spacingMeters) || reserved.covers(from.point, CLEARANCE_METERS)) {
    return undefined;
  }
  const [point] = meet(network, [], network.index.near(from.point, STEP_METERS)[0]);
  const onward = [point, ...trace(ground, { point, angle }, district)];
  if (lengthOf(onward) < SHORTEST_STREET_METERS) return undefined;
  const crosses =
    districtAt(step(point, angle, -STEP_METERS)) === district &&
    chance.happens(district.character.crossroadsShare);
  const back = crosses ? trace(ground, { point, angle: angle + Math.PI }, district) : [];
  return [...back.toReversed(), ...onward];
}

/**
 * Grows side streets from every road, and further streets from those, until the districts that
 * `isGrowing` accepts are full. Returns each new street with its district.
 */
export function growStreets(
  ground: Ground,
  isGrowing: (district: District) => boolean,
): Map<Road, District> {
  const grown = new Map<Road, District>();
  // The list grows while it is walked, so new streets get their turn.
  for (const road of ground.network.roads) {
    if (!hasFrontage(road)) continue;
    const length = lengthOf(road.line);
    for (let meters = 0; meters < length; meters += SPROUT_EVERY_METERS) {
      const { point, angle: along } = poseAlong(road.line, meters);
      for (const angle of [along + QUARTER_TURN, along - QUARTER_TURN]) {
        const district = districtAt(step(point, angle, STEP_METERS));
        const line = isGrowing(district) && sprout(ground, { point, angle }, district);
        if (!line) continue;
        const { highway, maxspeed } = district.character;
        const tags = { highway, maxspeed: String(maxspeed) };
        grown.set(ground.network.add({ line, tags }), district);
      }
    }
  }
  return grown;
}
