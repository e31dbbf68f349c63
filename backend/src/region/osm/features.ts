import { SetupError } from "../../db/errors";
import { project, type XY } from "../../db/mercator";
import { isWater } from "../layers/classify";
import { middlemost, pointInside, ringArea } from "../shapes";
import type { Extract, OsmItem, OsmNode, OsmRelation, OsmType, OsmWay, Tags } from "./extract";
import { NodeStore } from "./nodeStore";
import { bridgeGaps, isClosed, joinWays } from "./rings";

/** A tagged object with its geometry. A closed way has both lines and rings. */
export interface Feature {
  type: OsmType;
  id: number;
  tags: Tags;
  point?: XY;
  /** More than one where the extract lacks some of a way's nodes. */
  lines: XY[][];
  /** Largest first. A ring inside another is a hole. */
  rings: XY[][];
  /** Square metres, or 0 without rings. */
  area: number;
  /** The best public way in on its outline. */
  entrance?: XY;
}

const TYPE_ORDER: Record<OsmType, number> = { node: 0, way: 1, relation: 2 };
const SUBJECT_KEYS = ["building", "natural", "landuse", "leisure", "waterway", "amenity", "place"];

export function positionOf(feature: Feature): XY {
  const { rings, lines, area } = feature;
  feature.point ??= rings.length > 0 ? pointInside(rings, area) : middlemost(lines.flat());
  return feature.point;
}

/** Higher is better, and 0 is not a way in. */
function entranceWorth({ entrance, barrier, access, building }: Tags): number {
  if (access === "no" || access === "private") return 0;
  if (entrance === "main") return 3;
  if (entrance === "yes" || entrance === "shop" || building === "entrance") return 2;
  return !entrance && (barrier === "gate" || barrier === "entrance") ? 1 : 0;
}

function isMultipolygon(item: OsmItem): item is OsmRelation {
  return item.type === "relation" && item.tags?.type === "multipolygon";
}

function wayIds({ members }: OsmRelation, side: "outer" | "inner"): number[] {
  const ways = members.filter(({ type }) => type === "way");
  return ways.filter(({ role }) => (role === "inner") === (side === "inner")).map(({ ref }) => ref);
}

/** Older multipolygons say what they are only on their outer way. */
function takesOuterTags({ tags }: OsmRelation): boolean {
  return !SUBJECT_KEYS.some((key) => tags?.[key]);
}

/** Relations come last in the file, and say which ways must be remembered on the way to them. */
async function readMultipolygons(extract: Extract): Promise<OsmRelation[]> {
  const blocks: OsmRelation[][] = [];
  for (let index = extract.blockCount - 1; index >= 0; index--) {
    const items = await extract.readBlock(index);
    blocks.push(items.filter(isMultipolygon));
    if (items.some(({ type }) => type !== "relation")) break;
  }
  return blocks.flat();
}

class FeatureBuilder {
  private readonly nodes = new NodeStore();
  private readonly entrances = new Map<number, number>();
  private readonly memberWays = new Map<number, OsmWay | undefined>();
  private readonly tagLenders = new Set<number>();

  constructor(multipolygons: OsmRelation[]) {
    for (const relation of multipolygons) {
      const outer = wayIds(relation, "outer");
      for (const id of [...outer, ...wayIds(relation, "inner")]) this.memberWays.set(id, undefined);
      if (outer.length === 1 && takesOuterTags(relation)) this.tagLenders.add(outer[0]);
    }
  }

  build(item: OsmItem): Feature | undefined {
    if (item.type === "node") return this.fromNode(item);
    if (item.type === "way") return this.fromWay(item);
    return isMultipolygon(item) ? this.fromMultipolygon(item) : undefined;
  }

  private fromNode({ id, lat, lon, tags }: OsmNode): Feature | undefined {
    const point = project({ lat, lng: lon });
    this.nodes.add(id, point);
    if (!tags) return undefined;
    const worth = entranceWorth(tags);
    if (worth > 0) this.entrances.set(id, worth);
    return { type: "node", id, tags, point, lines: [], rings: [], area: 0 };
  }

  private fromWay(way: OsmWay): Feature | undefined {
    const { id, refs, tags } = way;
    if (this.memberWays.has(id)) this.memberWays.set(id, way);
    if (!tags) return undefined;
    const lines = this.linesOf(refs);
    if (lines.length === 0) return undefined;
    const rings = isClosed(refs) && !this.tagLenders.has(id) ? closeRing(lines) : [];
    const entrance = rings.length > 0 ? this.entranceAmong(refs) : undefined;
    return { type: "way", id, tags, lines, rings, area: totalArea(rings), entrance };
  }

  private fromMultipolygon(relation: OsmRelation): Feature | undefined {
    const [outerWays, innerWays] = (["outer", "inner"] as const).map((side) =>
      [...new Set(wayIds(relation, side))].flatMap((id) => this.memberWays.get(id) ?? []),
    );
    const lender = takesOuterTags(relation) ? outerWays.find(({ tags }) => tags) : undefined;
    const tags = { ...lender?.tags, ...relation.tags };
    // Mending is a guess, worth making only because a town is not itself without its river.
    const [outer, inner] = [outerWays, innerWays].map((ways) => this.ringsOf(ways, isWater(tags)));
    const area = totalArea(outer) - totalArea(inner);
    if (area <= 0) return undefined;

    return {
      type: "relation",
      id: relation.id,
      tags,
      lines: [],
      rings: [...outer.sort((a, b) => ringArea(b) - ringArea(a)), ...inner],
      area,
      entrance: this.entranceAmong(outerWays.flatMap(({ refs }) => refs)),
    };
  }

  private ringsOf(ways: OsmWay[], mendsCuts: boolean): XY[][] {
    const chains = joinWays(ways.map(({ refs }) => refs));
    const whole = chains.filter(isClosed).flatMap((refs) => closeRing(this.linesOf(refs)));
    if (!mendsCuts) return whole;
    const pieces = chains.filter((refs) => !isClosed(refs)).flatMap((refs) => this.linesOf(refs));
    return [...whole, ...bridgeGaps(pieces).flatMap((outline) => closeRing([outline]))];
  }

  private linesOf(refs: number[]): XY[][] {
    const lines: XY[][] = [[]];
    for (const ref of refs) {
      const point = this.nodes.get(ref);
      if (point) lines.at(-1)!.push(point);
      else lines.push([]);
    }
    return lines.filter((line) => line.length > 1);
  }

  private entranceAmong(refs: number[]): XY | undefined {
    const doors = refs.filter((ref) => this.entrances.has(ref));
    doors.sort((a, b) => this.entrances.get(b)! - this.entrances.get(a)!);
    return doors.length > 0 ? this.nodes.get(doors[0]) : undefined;
  }
}

/** The ring through what is left of a closed way, if enough is. */
function closeRing(lines: XY[][]): XY[][] {
  const points = lines.length === 1 ? lines[0] : lines.flat();
  if (points.length < 3) return [];
  const [first, last] = [points[0], points.at(-1)!];
  const ring = first[0] === last[0] && first[1] === last[1] ? points : [...points, first];
  return ring.length > 3 ? [ring] : [];
}

function totalArea(rings: XY[][]): number {
  return rings.reduce((sum, ring) => sum + ringArea(ring), 0);
}

function comesAfter(item: OsmItem, previous: OsmItem): boolean {
  if (item.type === previous.type) return item.id > previous.id;
  return TYPE_ORDER[item.type] > TYPE_ORDER[previous.type];
}

/** The features of each block in turn: nodes, then ways, then multipolygons, each by rising id. */
export async function* readFeatures(extract: Extract): AsyncGenerator<Feature[]> {
  const builder = new FeatureBuilder(await readMultipolygons(extract));
  let previous: OsmItem | undefined;
  for (let index = 0; index < extract.blockCount; index++) {
    const features: Feature[] = [];
    for (const item of await extract.readBlock(index)) {
      if (previous && !comesAfter(item, previous)) {
        throw new SetupError(
          `${extract.name} is not sorted by id, or holds history. Sort it with: osmium sort FILE -o region.osm.pbf`,
        );
      }
      previous = item;
      const feature = builder.build(item);
      if (feature) features.push(feature);
    }
    yield features;
  }
}
