import { writeFile } from "node:fs/promises";
import type { Bounds, LatLng } from "@elseway/shared";
import { encodeOsmPbf, type Member, type OsmData, type Tags } from "./osmPbf";

/** A node's id, which need not exist, or a position. */
type NodeRef = number | LatLng;

/**
 * Builds an OpenStreetMap extract. Each method returns the id of what it added. A position names
 * one node however often it is given, so ways that share a position are joined there.
 */
export class OsmBuilder implements OsmData {
  readonly nodes: OsmData["nodes"] = [];
  readonly ways: OsmData["ways"] = [];
  readonly relations: OsmData["relations"] = [];
  private readonly nodeIds = new Map<string, number>();

  /** `bounds` goes into the file's header. */
  constructor(readonly bounds?: Bounds) {}

  node({ lat, lng }: LatLng, tags: Tags = {}): number {
    const key = `${Math.round(lat * 1e7)},${Math.round(lng * 1e7)}`;
    let id = this.nodeIds.get(key);
    if (id === undefined) {
      id = this.nodes.push({ id: this.nodes.length + 1, lat, lng, tags: {} });
      this.nodeIds.set(key, id);
    }
    Object.assign(this.nodes[id - 1].tags, tags);
    return id;
  }

  way(nodes: readonly NodeRef[], tags: Tags = {}): number {
    const refs = nodes.map((node) => (typeof node === "number" ? node : this.node(node)));
    return this.ways.push({ id: this.ways.length + 1, refs, tags });
  }

  /** A way that returns to its first node. */
  area(corners: readonly NodeRef[], tags: Tags = {}): number {
    return this.way([...corners, corners[0]], tags);
  }

  relation(members: Member[], tags: Tags): number {
    return this.relations.push({ id: this.relations.length + 1, members, tags });
  }

  async write(path: string): Promise<void> {
    await writeFile(path, encodeOsmPbf(this));
  }
}
