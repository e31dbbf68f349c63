import type { Category } from "@elseway/shared";
import type { SoundName, SvgMarkup } from "@/worlds/types";
import type { MapDesign } from "./style/design";

/** A picture or a pattern tile for the map, sized in points. resvg draws it, so filters work. */
export interface Sprite {
  width: number;
  height: number;
  markup: SvgMarkup;
  /** For a plate behind text: the margins that don't stretch. The text goes inside them. */
  stretch?: { x: number; y: number };
}

/** The pictures that the app itself places. A world adds its own for its style to use. */
export type RequiredSprite =
  /** Points up, anchored at its centre. 64 to 84 across; drawn smaller outside guidance. */
  | "puck"
  /** Anchored at the foot. */
  | "destination"
  | `pin-${Category}`
  /** A direction mark on the route, pointing right, at its size in guidance. */
  | "route-mark"
  /** Behind the next street's name and a route's time. */
  | "plate";

export const SAMPLE_RATE = 24_000;

/** What `npm run art` builds for a world: the default export of its `art/index.ts`. */
export interface WorldArt {
  map: MapDesign;
  sprites: Record<RequiredSprite, Sprite> & Record<string, Sprite>;
  /** Mono samples at SAMPLE_RATE. The build evens out their loudness. */
  sounds: Record<SoundName, () => Float32Array>;
  /** Two home-screen icons in this world's manner, full bleed in a 100 × 100 box. */
  appIcons: [SvgMarkup, SvgMarkup];
}
