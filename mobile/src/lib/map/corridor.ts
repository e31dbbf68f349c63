import {
  boundsOf,
  clamp,
  rulerAt,
  type Bounds,
  type RouteOption,
  type TileJson,
} from "@elseway/shared";
import { lineOf, sliceLine, type MeasuredLine } from "../guidance/line";
import { mercator } from "./mercator";

/** A box of tiles beside the route. The phone stores each as one offline pack. */
export interface CorridorArea {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface Corridor {
  /** Nearest first. */
  areas: CorridorArea[];
  /** The address of each tile in the areas, once, in the same order. */
  tileUrls: string[];
}

export const MAX_CORRIDOR_TILES = 2000;

/** The higher the camera, the longer and wider the boxes. The first is what guidance draws. */
const LEVELS = [
  { minZoom: 15, maxZoom: 22, stretchMeters: 1500, marginMeters: 500 },
  { minZoom: 13, maxZoom: 14, stretchMeters: 6000, marginMeters: 2500 },
  { minZoom: 11, maxZoom: 12, stretchMeters: 24_000, marginMeters: 10_000 },
  { minZoom: 9, maxZoom: 10, stretchMeters: 96_000, marginMeters: 40_000 },
  { minZoom: 0, maxZoom: 8, stretchMeters: 768_000, marginMeters: 160_000 },
];

function overlap(a: Bounds, b: Bounds): Bounds | null {
  const [west, south] = [Math.max(a[0], b[0]), Math.max(a[1], b[1])];
  const [east, north] = [Math.min(a[2], b[2]), Math.min(a[3], b[3])];
  return west < east && south < north ? [west, south, east, north] : null;
}

/** Stretches are counted from the route's start, so a later call finds the same boxes again. */
function areasAhead(line: MeasuredLine, tiles: TileJson, fromMeters: number): CorridorArea[] {
  const found: { area: CorridorArea; aheadMeters: number }[] = [];
  for (const { stretchMeters, marginMeters, ...zooms } of LEVELS) {
    const minZoom = Math.max(zooms.minZoom, tiles.minzoom);
    const maxZoom = Math.min(zooms.maxZoom, tiles.maxzoom);
    if (minZoom > maxZoom) continue;
    const first = fromMeters - (fromMeters % stretchMeters);
    for (let start = first; start <= line.lengthMeters; start += stretchMeters) {
      const tight = boundsOf(sliceLine(line, start, start + stretchMeters));
      const bounds = overlap(rulerAt(tight[1]).bufferBBox(tight, marginMeters), tiles.bounds);
      const aheadMeters = Math.max(0, start - fromMeters);
      if (bounds) found.push({ area: { bounds, minZoom, maxZoom }, aheadMeters });
    }
  }
  return found.sort((a, b) => a.aheadMeters - b.aheadMeters).map(({ area }) => area);
}

function tileUrlsIn({ bounds, minZoom, maxZoom }: CorridorArea, template: string): string[] {
  const urls: string[] = [];
  for (let z = maxZoom; z >= minZoom; z--) {
    const { minX, maxX, minY, maxY } = mercator.xyz(bounds, z);
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) {
        urls.push(template.replace("{z}", `${z}`).replace("{x}", `${x}`).replace("{y}", `${y}`));
      }
    }
  }
  return urls;
}

/** The tiles that guidance and its overview will draw from here on, as far as the cap reaches. */
export function corridorOf(route: RouteOption, tiles: TileJson, fromMeters: number): Corridor {
  const line = lineOf(route);
  const areas: CorridorArea[] = [];
  const urls = new Set<string>();
  for (const area of areasAhead(line, tiles, clamp(fromMeters, 0, line.lengthMeters))) {
    const added = tileUrlsIn(area, tiles.tiles[0]).filter((url) => !urls.has(url));
    if (urls.size + added.length > MAX_CORRIDOR_TILES) break;
    if (added.length > 0) areas.push(area);
    added.forEach((url) => urls.add(url));
  }
  return { areas, tileUrls: [...urls] };
}
