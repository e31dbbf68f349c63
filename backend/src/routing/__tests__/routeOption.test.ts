import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { encodeLine, movePoint, routeOptionSchema, toLngLat } from "@elseway/shared";
import { chooseCourses } from "../alternatives";
import { courseOf } from "../course";
import { toRouteOption } from "../routeOption";

const OSRM_MODES = { drive: "driving", cycle: "cycling", walk: "walking" };

/**
 * An OSRM route from straight stretches: ["type:modifier", bearing, metres, fields]. Each starts
 * at a junction whose other `arms` are given in degrees from straight on.
 */
function osrmRoute(stretches, mode = "drive") {
  let place = { lat: 51.5, lng: -3 };
  const steps = [...stretches, ["arrive", 0, 0]].map(([kind, bearing, distance, fields], index) => {
    const { says, exit, arms = [100], lanes, classes, ...rest } = fields ?? {};
    const [type, modifier] = kind.split(":");
    const approach = stretches[index - 1]?.[1] ?? 0;
    const bearings = [approach + 180, bearing, ...arms.map((arm) => approach + arm)];
    const entry = bearings.map((_, arm) => arm > 0);
    const junction = { location: toLngLat(place), bearings, entry, in: 0, out: 1, lanes, classes };
    const maneuver = { type, modifier, exit, instruction: says };
    place = movePoint(place, distance, bearing);
    return {
      name: "",
      mode: OSRM_MODES[mode],
      distance,
      duration: distance / 10,
      maneuver,
      intersections: [junction],
      ...rest,
    };
  });
  const total = (field) => steps.reduce((sum, step) => sum + step[field], 0);
  const geometry = encodeLine(steps.map((step) => step.intersections[0].location));
  return { distance: total("distance"), duration: total("duration"), geometry, legs: [{ steps }] };
}

const START = ["depart", 0, 200, { name: "High Street" }];
const PATH = { says: "Turn left onto the walkway." };
const CROSSING = { says: "Turn left onto the crosswalk." };
const MILL_LANE = { name: "Mill Lane" };

/** The steps between setting off north on High Street and arriving. */
function stepsFor(stretches, mode = "drive") {
  const route = osrmRoute([START, ...stretches], mode);
  const { steps, meters } = routeOptionSchema.parse(toRouteOption(route, mode));
  assert.equal(meters, Math.round(route.distance));
  return steps.slice(1, -1);
}

const said = (...route) =>
  stepsFor(...route).map((step) => `${step.maneuver}: ${step.instruction}`);

describe("a driver's instructions", () => {
  it("never call a slip road by the number of the motorway that it leaves", () => {
    const steps = stepsFor([
      ["merge:slight right", 0, 5000, { ref: "M4" }],
      ["off ramp:slight right", 20, 400, { ref: "M4", exits: "28", destinations: "Risca" }],
      ["continue:slight left", 340, 80, { ref: "M4" }],
      ["turn:right", 70, 300, MILL_LANE],
    ]);
    assert.deepEqual(
      steps.map(({ instruction, streetName }) => [instruction, streetName]),
      [
        ["Merge onto the M4", "M4"],
        ["Take exit 28 toward Risca", ""],
        ["Bear left toward Mill Lane", ""],
        ["Turn right onto Mill Lane", "Mill Lane"],
      ],
    );
  });

  const cases = [
    [
      "turn:left",
      { name: "Mill Lane; Lôn y Felin", ref: "B4237" },
      "turn-left: Turn left onto Mill Lane",
    ],
    ["turn:sharp left", { ref: "A 43; E 30" }, "sharp-left: Turn sharp left onto the A43"],
    ["turn:slight left", { ref: "127" }, "slight-left: Bear left onto Route 127"],
    ["continue:left", { name: "High Street" }, "turn-left: Turn left to stay on High Street"],
    ["continue:uturn", {}, "u-turn: Make a U-turn"],
    ["end of road:left", {}, "turn-left: Turn left at the end of the road"],
    ["fork:slight left", {}, "keep-left: Keep left at the fork"],
    ["fork:slight left", { exits: "4A" }, "keep-left: Keep left to take exit 4A"],
    [
      "on ramp:slight left",
      { destinations: "I 280 South, US 101: Daly City, San Jose" },
      "slight-left: Take the ramp on the left onto I-280 South toward Daly City",
    ],
    ["off ramp:slight left", { exits: "26", driving_side: "left" }, "exit-left: Take exit 26"],
    ["off ramp:slight left", { exits: "26" }, "exit-left: Take exit 26 on the left"],
    [
      "off ramp:slight left",
      { destinations: "3rd Street" },
      "exit-left: Take the exit on the left toward 3rd Street",
    ],
    [
      "merge:straight",
      { name: "South Wales Motorway", ref: "M4", classes: ["motorway"], driving_side: "left" },
      "merge-right: Merge onto the M4",
    ],
    ["roundabout:left", {}, "roundabout: Enter the roundabout"],
    ["exit roundabout:left", MILL_LANE, "exit-right: Leave the roundabout onto Mill Lane"],
    [
      "notification",
      { mode: "ferry", name: "The Woolwich Ferry" },
      "ferry: Take the Woolwich Ferry",
    ],
    ["notification", { mode: "ferry", name: "Sliema - Comino - Gozo" }, "ferry: Take the ferry"],
  ];
  for (const [kind, fields, expected] of cases) {
    it(expected, () => assert.deepEqual(said([[kind, 270, 300.4, fields]]), [expected]));
  }

  it("says where a short unnamed road leads", () => {
    assert.equal(
      said([
        ["turn:left", 270, 80],
        ["turn:right", 0, 300, MILL_LANE],
      ])[0],
      "turn-left: Turn left toward Mill Lane",
    );
  });

  it("keeps both turns of a dog-leg", () => {
    assert.equal(
      said([
        ["turn:left", 270, 6],
        ["turn:right", 0, 300, MILL_LANE],
      ]).length,
      2,
    );
  });

  it("is silent at a change of name or a bend, unless the way on is in doubt or is long", () => {
    const straightOn = ["straight: Continue straight onto Mill Lane"];
    assert.deepEqual(said([["new name:straight", 0, 300, MILL_LANE]]), []);
    assert.deepEqual(said([["turn:left", 270, 300, { arms: [] }]]), []);
    assert.deepEqual(
      said([["new name:straight", 0, 300, { ...MILL_LANE, arms: [25] }]]),
      straightOn,
    );
    assert.deepEqual(said([["new name:straight", 0, 9000, MILL_LANE]]), straightOn);
  });

  it("picks each lane's arrow, and shows no lanes if none leads on", () => {
    const lanes = [
      { indications: ["uturn", "left"], valid: true, valid_indication: "left" },
      { indications: ["slight left", "straight"], valid: true },
      { indications: [], valid: false },
    ];
    assert.deepEqual(stepsFor([["turn:left", 270, 300, { lanes }]])[0].lanes, [
      { directions: ["u-turn", "turn-left"], use: "turn-left" },
      { directions: ["slight-left", "straight"], use: "slight-left" },
      { directions: ["straight"], use: null },
    ]);
    assert.equal(
      stepsFor([["turn:left", 270, 300, { lanes: lanes.slice(2) }]])[0].lanes,
      undefined,
    );
  });

  it("does not read a full circle to the left as a right turn", () => {
    const [step] = stepsFor([
      ["roundabout:right", 270, 40, { exit: 4 }],
      ["exit roundabout:right", 165, 300],
    ]);
    assert.deepEqual(step.roundabout, { exit: 4, turnDegrees: -180, exitPointIndex: 2 });
  });
});

describe("on foot and by bicycle", () => {
  const cases = {
    "a kink round a kerb is nothing": [
      [
        ["turn:left", 270, 4, PATH],
        ["turn:right", 0, 14, CROSSING],
        ["turn:right", 90, 4, PATH],
        ["turn:left", 0, 200, PATH],
      ],
      [],
    ],
    "a corner in three pieces is one turn": [
      [
        ["turn:slight left", 315, 5, PATH],
        ["turn:right", 0, 3, PATH],
        ["turn:left", 270, 200, MILL_LANE],
      ],
      ["turn-left: Turn left onto Mill Lane"],
    ],
    "changing sides is a crossing": [
      [
        ["turn:left", 270, 18, CROSSING],
        ["turn:right", 0, 200, { name: "High Street" }],
      ],
      ["straight: Cross the road and continue on High Street"],
    ],
    "a turn after a crossing is one step": [
      [
        ["new name:straight", 0, 18, CROSSING],
        ["turn:right", 90, 200, MILL_LANE],
      ],
      ["turn-right: Cross the road and turn right onto Mill Lane"],
    ],
    "a step back before a turn is not a U-turn": [
      [
        ["continue:uturn", 179, 2, PATH],
        ["turn:right", 270, 200, MILL_LANE],
      ],
      ["turn-left: Turn left onto Mill Lane"],
    ],
    "a sidestep is one step": [
      [
        ["turn:left", 270, 10, PATH],
        ["turn:right", 0, 200, PATH],
      ],
      ["slight-left: Turn left and immediately right onto the path"],
    ],
    "a slip road is not an exit": [
      [["off ramp:slight left", 320, 200, MILL_LANE]],
      ["slight-left: Bear left onto Mill Lane"],
    ],
  };
  for (const [name, [stretches, expected]] of Object.entries(cases)) {
    it(name, () => assert.deepEqual(said(stretches, "walk"), expected));
  }

  it("tells a cyclist to get off", () => {
    assert.deepEqual(
      said([["notification:left", 270, 90, { ...PATH, mode: "walking" }]], "cycle"),
      ["turn-left: Turn left onto the path and walk your bike"],
    );
  });
});

describe("alternatives", () => {
  const course = (duration, ...stretches) => courseOf({ ...osrmRoute(stretches), duration });
  const times = (...courses) => chooseCourses(courses).map(({ route }) => route.duration);

  it("are ordered by time, whatever order the engine gave", () => {
    assert.deepEqual(
      times(course(900, ["depart", 0, 5000]), course(800, ["depart", 10, 5000])),
      [800, 900],
    );
  });

  it("leave out a near copy and a long way round", () => {
    const shared = ["depart", 0, 5000];
    const quickest = course(800, shared, ["turn", 90, 300]);
    assert.deepEqual(times(quickest, course(810, shared, ["turn", 45, 400])), [800]);
    assert.deepEqual(times(quickest, course(1300, ["depart", 10, 9000])), [800]);
  });
});
