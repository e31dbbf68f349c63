import type { GeoJSONSourceSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { FeatureCollection } from "geojson";
import type { SpriteBox } from "@/lib/map/style";
import overview from "../../../assets/overview.json";
import { WORLD_ASSETS } from "../../../assets/worlds";

export { GLYPH_FILES } from "../../../assets/glyphs";
export { WORLD_ASSETS };

export const OVERVIEW_SOURCE: GeoJSONSourceSpecification = {
  type: "geojson",
  data: overview as FeatureCollection,
};

export function spriteBoxes(worldId: string): Record<string, SpriteBox> {
  return WORLD_ASSETS[worldId].spriteIndex as Record<string, SpriteBox>;
}
