import { movePoint } from "@elseway/shared";
import { OsmBuilder } from "../../../../dev/town/osmBuilder";

/** Metres east and north of the grid's south-west corner. */
export const at = (east, north) => movePoint(movePoint({ lat: 51.5, lng: -3 }, east, 90), north, 0);

/** A 2.3 km street grid, with one of each awkward thing round its edge. */
export function testRoads(drivingSide) {
  const osm = new OsmBuilder();
  const way = (highway, name, points, tags = {}) =>
    osm.way(
      points.map(([east, north]) => at(east, north)),
      { ...(highway && { highway }), ...(name && { name }), ...tags },
    );

  function grid(name, [east, north], count, spacing, tags) {
    const offsets = Array.from({ length: count }, (_, index) => index * spacing);
    offsets.forEach((offset, index) => {
      way(
        "residential",
        `${name} Row ${index}`,
        offsets.map((along) => [east + along, north + offset]),
        tags,
      );
      way(
        "residential",
        `${name} Column ${index}`,
        offsets.map((along) => [east + offset, north + along]),
        tags,
      );
    });
  }
  grid("Town", [0, 0], 24, 100, { maxspeed: "20 mph" });
  grid("Cut-off", [2400, 1000], 9, 10);
  way("residential", "Lonely Lane", [
    [8000, 0],
    [8300, 0],
  ]);

  way(
    "primary",
    "Toll Bridge",
    [
      [0, 0],
      [-500, 0],
    ],
    { toll: "yes" },
  );
  way("residential", "Long Way Round", [
    [0, 2200],
    [-4000, 2200],
    [-4000, 500],
    [-500, 500],
    [-500, 0],
  ]);
  way("residential", "West Road", [
    [-500, 0],
    [-800, 0],
  ]);
  way(
    "primary",
    "Causeway",
    [
      [2300, 2200],
      [2700, 2200],
    ],
    { toll: "yes" },
  );
  way("residential", "Island Road", [
    [2700, 2200],
    [3000, 2200],
  ]);

  const motorway = { ref: "M4", oneway: "yes", maxspeed: "70 mph", lanes: "3" };
  way(
    "motorway",
    "",
    [
      [-200, 2500],
      [300, 2500],
      [800, 2500],
    ],
    motorway,
  );
  way(
    "motorway",
    "",
    [
      [800, 2500],
      [1200, 2500],
    ],
    { ...motorway, tunnel: "yes" },
  );
  way(
    "motorway",
    "",
    [
      [1200, 2500],
      [1900, 2500],
    ],
    { ...motorway, "turn:lanes": "through|through|slight_right" },
  );
  way(
    "motorway",
    "",
    [
      [1900, 2500],
      [3000, 2500],
    ],
    motorway,
  );
  way(
    "motorway_link",
    "",
    [
      [0, 2300],
      [100, 2470],
      [300, 2500],
    ],
    { oneway: "yes" },
  );
  way(
    "motorway_link",
    "",
    [
      [1900, 2500],
      [2100, 2460],
      [2300, 2300],
    ],
    { oneway: "yes", destination: "Harbour;Old Town" },
  );
  osm.node(at(1900, 2500), { highway: "motorway_junction", ref: "26" });

  const ring = [
    [0, 25],
    [18, 18],
    [25, 0],
    [18, -18],
    [0, -25],
    [-18, -18],
    [-25, 0],
    [-18, 18],
    [0, 25],
  ].map(([east, north]) => [1000 + east, north - 500]);
  way("secondary", "", drivingSide === "left" ? ring : ring.toReversed(), {
    junction: "roundabout",
  });
  way("secondary", "North Arm", [
    [1000, 0],
    [1000, -475],
  ]);
  way("secondary", "East Arm", [
    [1025, -500],
    [1400, -500],
  ]);
  way("secondary", "South Arm", [
    [1000, -525],
    [1000, -900],
  ]);
  way("secondary", "West Arm", [
    [975, -500],
    [600, -500],
  ]);

  way("secondary", "Pier Road", [
    [2300, 1700],
    [2500, 1700],
  ]);
  way(
    "",
    "Skerry",
    [
      [2500, 1700],
      [5000, 1700],
    ],
    { route: "ferry", motor_vehicle: "yes", foot: "yes", duration: "00:15" },
  );
  way("secondary", "Harbour Road", [
    [5000, 1700],
    [5300, 1700],
  ]);

  way("footway", "", [
    [2000, 0],
    [2000, -100],
  ]);
  way("steps", "", [
    [2000, -100],
    [2000, -140],
  ]);
  way("footway", "", [
    [2000, -140],
    [2000, -300],
    [2000, -305],
  ]);
  way(
    "footway",
    "",
    [
      [2000, -300],
      [2300, -300],
    ],
    { footway: "sidewalk" },
  );
  way(
    "primary",
    "Busy Road",
    [
      [1900, -310],
      [2400, -310],
      [2300, 0],
    ],
    { foot: "no" },
  );
  way("cycleway", "Canal Path", [
    [500, 500],
    [700, 1500],
  ]);

  for (const [name, east, bicycle] of [
    ["Holm", 100, "yes"],
    ["Sark", 1600, "no"],
  ]) {
    const south = (from, to) => [
      [east, -from],
      [east, -to],
    ];
    way("footway", "", south(0, 60));
    way("", name, south(60, 3000), { route: "ferry", foot: "yes", motor_vehicle: "no", bicycle });
    way("footway", "", south(3000, 3060));
    way("residential", `${name} Lane`, south(3060, 3600));
  }
  return osm;
}
