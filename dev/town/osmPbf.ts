import { deflateSync } from "node:zlib";
import type { Bounds, LatLng } from "@elseway/shared";
import Pbf from "pbf";

export type Tags = Record<string, string>;

interface Element {
  id: number;
  tags: Tags;
}
export interface Member {
  type: (typeof MEMBER_TYPES)[number];
  ref: number;
  role: string;
}
type OsmNode = Element & LatLng;
type OsmWay = Element & { refs: number[] };
type OsmRelation = Element & { members: Member[] };

export interface OsmData {
  bounds?: Bounds;
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

/** Gives a string's index in the table of the block being written. */
type Intern = (text: string) => number;
type GroupWriter<T> = (elements: T[], pbf: Pbf, intern: Intern) => void;

const MEMBER_TYPES = ["node", "way", "relation"] as const;
const ELEMENTS_PER_BLOCK = 8000;
const NODE_UNITS_PER_DEGREE = 1e7;
const BOX_UNITS_PER_DEGREE = 1e9;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function nest(pbf: Pbf, field: number, write: () => void): void {
  pbf.writeMessage(field, write, null);
}

function deltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function fileBlock(type: "OSMHeader" | "OSMData", content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function headerBlock(bounds?: Bounds): Buffer {
  const content = message((pbf) => {
    if (bounds) {
      const [west, south, east, north] = bounds;
      nest(pbf, 1, () =>
        [west, east, north, south].forEach((degrees, index) =>
          pbf.writeSVarintField(index + 1, Math.round(degrees * BOX_UNITS_PER_DEGREE)),
        ),
      );
    }
    pbf.writeStringField(4, "OsmSchema-V0.6");
    pbf.writeStringField(4, "DenseNodes");
    pbf.writeStringField(5, "Sort.Type_then_ID");
  });
  return fileBlock("OSMHeader", content);
}

function writeIdAndTags({ id, tags }: Element, pbf: Pbf, intern: Intern): void {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(intern));
  pbf.writePackedVarint(3, Object.values(tags).map(intern));
}

function writeNodes(nodes: OsmNode[], pbf: Pbf, intern: Intern): void {
  const units = (degrees: number): number => Math.round(degrees * NODE_UNITS_PER_DEGREE);
  const tags = nodes.flatMap((node) => [...Object.entries(node.tags).flat().map(intern), 0]);
  nest(pbf, 2, () => {
    pbf.writePackedSVarint(1, deltas(nodes.map((node) => node.id)));
    pbf.writePackedSVarint(8, deltas(nodes.map((node) => units(node.lat))));
    pbf.writePackedSVarint(9, deltas(nodes.map((node) => units(node.lng))));
    pbf.writePackedVarint(10, tags);
  });
}

function writeWays(ways: OsmWay[], pbf: Pbf, intern: Intern): void {
  for (const way of ways) {
    nest(pbf, 3, () => {
      writeIdAndTags(way, pbf, intern);
      pbf.writePackedSVarint(8, deltas(way.refs));
    });
  }
}

function writeRelations(relations: OsmRelation[], pbf: Pbf, intern: Intern): void {
  for (const relation of relations) {
    const roles = relation.members.map((member) => intern(member.role));
    const types = relation.members.map((member) => MEMBER_TYPES.indexOf(member.type));
    nest(pbf, 4, () => {
      writeIdAndTags(relation, pbf, intern);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(relation.members.map((member) => member.ref)));
      pbf.writePackedVarint(10, types);
    });
  }
}

function dataBlock<T>(elements: T[], writeGroup: GroupWriter<T>): Buffer {
  // Index 0 ends a node's tags, so the table's first entry is a blank that nothing refers to.
  const indexes = new Map<string, number>();
  const intern: Intern = (text) => {
    const index = indexes.get(text) ?? indexes.size + 1;
    indexes.set(text, index);
    return index;
  };
  const group = message((pbf) => writeGroup(elements, pbf, intern));
  const content = message((pbf) => {
    nest(pbf, 1, () => ["", ...indexes.keys()].forEach((text) => pbf.writeStringField(1, text)));
    pbf.writeBytesField(2, group);
  });
  return fileBlock("OSMData", content);
}

function dataBlocks<T>(elements: T[], writeGroup: GroupWriter<T>): Buffer[] {
  const blocks: Buffer[] = [];
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_BLOCK) {
    blocks.push(dataBlock(elements.slice(start, start + ELEMENTS_PER_BLOCK), writeGroup));
  }
  return blocks;
}

/**
 * Encodes elements, each kind in order of id, as an `.osm.pbf` file. Field numbers are those of
 * OpenStreetMap's `fileformat.proto` and `osmformat.proto`.
 */
export function encodeOsmPbf({ bounds, nodes, ways, relations }: OsmData): Buffer {
  return Buffer.concat([
    headerBlock(bounds),
    ...dataBlocks(nodes, writeNodes),
    ...dataBlocks(ways, writeWays),
    ...dataBlocks(relations, writeRelations),
  ]);
}
