import type { DrivingSide, LngLat } from "@elseway/shared";
import { driveSide, iso1A2Code, roadSpeedUnit } from "@rapideditor/country-coder";
import type { SpeedUnit } from "../db/schema";
import { commonest } from "./groups";
import type { Extract } from "./osm/extract";

export interface Customs {
  drivingSide: DrivingSide;
  speedUnit: SpeedUnit;
  /** "12 High Street" and not "Hauptstraße 12". */
  numberFirst: boolean;
}

const SAMPLED_BLOCKS = 6;
const NODES_PER_BLOCK = 20;
const NUMBER_FIRST_COUNTRIES = new Set(
  "AU CA DZ FR GB GH HK IE IN JM KE LK LU MA MC MT MY NG NZ PH PK SA SG TH TN US VN ZA".split(" "),
);

async function samplePositions(extract: Extract): Promise<LngLat[]> {
  const positions: LngLat[] = [];
  const blockStride = Math.ceil(extract.blockCount / SAMPLED_BLOCKS);
  for (let block = 0; block < extract.blockCount; block += blockStride) {
    const nodes = (await extract.readBlock(block)).filter((item) => item.type === "node");
    const stride = Math.ceil(nodes.length / NODES_PER_BLOCK);
    for (let i = 0; i < nodes.length; i += stride) positions.push([nodes[i].lon, nodes[i].lat]);
  }
  return positions;
}

/** The rules where most of the extract lies. It reads only a sample, so the graph can start early. */
export async function findCustoms(extract: Extract): Promise<Customs> {
  const positions = await samplePositions(extract);
  const usual = (lookUp: (position: LngLat) => string | null): string =>
    commonest(positions.map((position) => lookUp(position))) ?? "";
  return {
    drivingSide: usual(driveSide) === "left" ? "left" : "right",
    speedUnit: usual(roadSpeedUnit) === "mph" ? "mph" : "km/h",
    numberFirst: NUMBER_FIRST_COUNTRIES.has(usual(iso1A2Code)),
  };
}
