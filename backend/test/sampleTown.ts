import { writeSampleTown } from "../../dev/town/sampleTown";
import { keptRegion, type LoadedRegion } from "./keptRegion";

/** The sample town, imported once for every test file. Only read from it. */
export function sampleTown(): Promise<LoadedRegion> {
  return keptRegion("test_town", writeSampleTown);
}
