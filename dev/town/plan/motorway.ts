import { angleAtVertex, closestOf, curve, offset, on, smooth, type Line } from "../geometry/lines";
import { QUARTER_TURN, step, type Point } from "../geometry/points";
import { SAMPLE_TOWN_NAME } from "../name";
import type { Tags } from "../osmPbf";
import { DROVERS_ROAD, SALTERS_ROAD, VALLEY_ROAD, VINEYARD_ROAD } from "./roads";
import type { Road, Spot } from "./types";

interface Exit {
  ref: string;
  toward: string;
  road: Line;
  /** Where that road passes under the motorway. */
  point: Point;
}

export const EXITS: Exit[] = [
  { ref: "11", toward: "Long Sands", road: SALTERS_ROAD, point: [2000, -3620] },
  { ref: "12", toward: SAMPLE_TOWN_NAME, road: VINEYARD_ROAD, point: [3150, -2000] },
  { ref: "13", toward: "Thistledown", road: DROVERS_ROAD, point: [5230, -190] },
  { ref: "14", toward: "Larkwell", road: VALLEY_ROAD, point: [8300, 300] },
];

const CENTRE_LINE = curve`
  1450,-4990 ${EXITS[0].point} ${EXITS[1].point} 4000,-850 ${EXITS[2].point} 6800,80
  ${EXITS[3].point} 9400,280 10490,0`;

const MEDIAN_METERS = 18;
/** Lengths in vertices of the centre line, which are about 20 m apart. */
const RAMP_VERTICES = 18;
const EXIT_LANE_VERTICES = 14;

const CARRIAGEWAY: Tags = {
  highway: "motorway",
  name: "Coastal Motorway",
  ref: "M7",
  oneway: "yes",
  lanes: "2",
  maxspeed: "110",
};
const WITH_EXIT_LANE: Tags = {
  ...CARRIAGEWAY,
  lanes: "3",
  "turn:lanes": "through|through|slight_right",
};
const RAMP: Tags = { highway: "motorway_link", oneway: "yes", lanes: "1", maxspeed: "60" };

/** One direction of the motorway, with its half of a diamond interchange at each exit. */
function carriageway(centreLine: Line, exits: Exit[]): { roads: Road[]; signs: Spot[] } {
  const line = offset(centreLine, -MEDIAN_METERS / 2);
  const rightOf = (index: number, meters: number): Point =>
    step(line[index], angleAtVertex(line, index) - QUARTER_TURN, meters);
  const roads: Road[] = [];
  const signs: Spot[] = [];
  let laidTo = 0;

  for (const { ref, toward, road, point } of exits) {
    const middle = line.indexOf(closestOf(line, point));
    const [leave, rejoin] = [middle - RAMP_VERTICES, middle + RAMP_VERTICES];
    const widen = leave - EXIT_LANE_VERTICES;
    const junction = on(road, ...rightOf(middle, 85));
    roads.push(
      { line: line.slice(laidTo, widen + 1), tags: CARRIAGEWAY },
      { line: line.slice(widen, leave + 1), tags: WITH_EXIT_LANE },
      {
        line: smooth([line[leave], rightOf(middle - RAMP_VERTICES / 2, 32), junction]),
        tags: { ...RAMP, destination: toward },
      },
      {
        line: smooth([junction, rightOf(middle + RAMP_VERTICES / 2, 32), line[rejoin]]),
        tags: RAMP,
      },
    );
    signs.push({ point: line[leave], tags: { highway: "motorway_junction", ref } });
    laidTo = leave;
  }
  roads.push({ line: line.slice(laidTo), tags: CARRIAGEWAY });
  return { roads, signs };
}

const directions = [
  carriageway(CENTRE_LINE, EXITS),
  carriageway(CENTRE_LINE.toReversed(), EXITS.toReversed()),
];

export const MOTORWAY: Road[] = directions.flatMap(({ roads }) => roads);
export const EXIT_SIGNS: Spot[] = directions.flatMap(({ signs }) => signs);
