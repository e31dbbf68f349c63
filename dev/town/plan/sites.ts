import { on, type Line } from "../geometry/lines";
import { angleTo, between, QUARTER_TURN, step, type Point } from "../geometry/points";
import { rectangle } from "../geometry/shapes";
import { SAMPLE_TOWN_NAME } from "../name";
import type { Tags } from "../osmPbf";
import { MAIN_ROADS, onGrid } from "./roads";
import type { Area, Spot } from "./types";

/** A building that stands in the same place whatever grows round it. */
export interface Site extends Area {
  centre: Point;
  /** The middle of the wall that faces the street. It is one of the ring's points. */
  door: Point;
}

const SIZES = {
  small: { front: 16, depth: 14, levels: 2 },
  medium: { front: 38, depth: 24, levels: 3 },
  large: { front: 64, depth: 40, levels: 4 },
  vast: { front: 130, depth: 90, levels: 6 },
  tower: { front: 14, depth: 14, levels: 12 },
  keep: { front: 52, depth: 44, levels: 12 },
};
const SETBACK_METERS = 12;

function lineOf(street: string): Line {
  const road = MAIN_ROADS.find(({ tags }) => tags.name === street);
  if (!road) throw new Error(`The town's plan has no main road named ${street}.`);
  return road.line;
}

/** A building that faces a main road, on the side of it where `near` lies. */
function site(
  name: string,
  kind: Tags,
  size: keyof typeof SIZES,
  street: string,
  near: Point,
): Site {
  const { front, depth, levels } = SIZES[size];
  const kerb = on(lineOf(street), ...near);
  const inward = angleTo(kerb, near);
  const centre = step(kerb, inward, SETBACK_METERS + depth / 2);
  const [first, ...rest] = rectangle({ point: centre, angle: inward - QUARTER_TURN }, front, depth);
  const door = between(first, rest[0]);
  const tags = { building: "yes", "building:levels": String(levels), "addr:street": street };
  return { centre, door, ring: [first, door, ...rest], tags: { ...tags, ...kind, name } };
}

const CHURCH: Tags = { amenity: "place_of_worship", religion: "christian", building: "church" };
const CAFE: Tags = { amenity: "cafe" };
const TOWN = SAMPLE_TOWN_NAME;

// prettier-ignore
export const SITES = {
  library: site("Central Library", { amenity: "library" }, "large", "Library Street", [1700, -130]),
  hospital: site(`${TOWN} General Hospital`, { amenity: "hospital" }, "vast", "Orchard Way", [2250, -900]),
  observatory: site("Larkwell Observatory", { tourism: "attraction" }, "medium", "Stargazer Lane", [10050, 4560]),
  nearCafe: site("Driftwood Coffee", CAFE, "small", "High Street", onGrid(200, 30)),
  farCafe: site("Driftwood Coffee", CAFE, "small", "Valley Road", [8990, 3030]),
  accentedCafe: site("Café São Bento", CAFE, "small", "Marine Parade", [-40, -260]),
  bakery: site("Münster Bakery", { shop: "bakery" }, "small", "Castle Street", [580, 560]),
  pub: site("O'Malley's", { amenity: "pub" }, "small", "South Quay", [330, 250]),
  teaRoom: site("Самовар", { ...CAFE, "name:en": "Samovar Tea Room" }, "small", "Broadway", onGrid(270, 200)),
  supermarket: site("Harvest Market", { shop: "supermarket" }, "medium", "High Street", onGrid(400, -30)),
  church: site("St Mark's Church", CHURCH, "medium", "Saint Mark's Place", [330, 660]),
  townHall: site(`${TOWN} Town Hall`, { amenity: "townhall" }, "large", "High Street", onGrid(590, 40)),
  station: site(`${TOWN} Station`, { railway: "station", building: "train_station" }, "large", "Station Approach", [880, -880]),
  castle: site(`${TOWN} Castle`, { historic: "castle", tourism: "attraction" }, "keep", "Castle Walk", [1140, 1260]),
  lighthouse: site("Beacon Point Lighthouse", { man_made: "lighthouse", tourism: "attraction" }, "tower", "Seawall Trail", [-1100, 1200]),
  museum: site("Maritime Museum", { tourism: "museum" }, "medium", "North Quay", [650, 440]),
  hotel: site("Grand Marine Hotel", { tourism: "hotel" }, "large", "Marine Parade", [-20, -700]),
  theatre: site("Lantern Theatre", { amenity: "theatre" }, "medium", "Broadway", onGrid(270, -190)),
  college: site(`${TOWN} College`, { amenity: "college" }, "vast", "College Road", [1900, -600]),
  school: site("Millbrook School", { amenity: "school" }, "large", "Larkwell Road", [2000, 1480]),
  branchLibrary: site("Northgate Library", { amenity: "library" }, "medium", "Northgate", [350, 1800]),
  ferryTerminal: site("Ferry Terminal", { amenity: "ferry_terminal" }, "medium", "Ferry Road", [-750, -1490]),
  fuel: site("Orchard Cross Fuel", { amenity: "fuel" }, "small", "Vineyard Road", [2150, -1450]),
  islandInn: site("The Puffin Inn", { amenity: "pub" }, "small", "Island Road", [-2250, -850]),
} satisfies Record<string, Site>;

export const SITE_SPOTS: Spot[] = [
  { point: SITES.library.door, tags: { entrance: "main" } },
  { point: SITES.hospital.door, tags: { entrance: "main" } },
  // Mapped twice, as shops often are.
  {
    point: SITES.supermarket.centre,
    tags: { shop: "supermarket", name: SITES.supermarket.tags.name },
  },
];
