import {
  encodeLine,
  movePoint,
  toLngLat,
  type LatLng,
  type Place,
  type RouteOption,
  type TileJson,
} from "@elseway/shared";
import { bearingAt, lineOf, pointAt } from "@/lib/guidance/line";
import type { MapContent, MapPuck } from "@/lib/map/content";

export const ORIGIN: LatLng = { lat: 49.28, lng: -123.12 };
export const PHONE = { width: 390, height: 844 };
export const CARDS = { top: 240, right: 0, bottom: 150, left: 0 };

export const TILES: TileJson = {
  tilejson: "3.0.0",
  name: "Test",
  tiles: ["https://api.test/tiles/{z}/{x}/{y}.mvt?v=one"],
  bounds: [-130, 45, -115, 55],
  center: [ORIGIN.lng, ORIGIN.lat, 14],
  minzoom: 6,
  maxzoom: 16,
  attribution: "",
};

export const CAFE: Place = {
  id: "0b0e5f0a-6f55-4c3e-9d53-6c1d1a7a2b11",
  name: "Kettle & Crumb",
  address: "4 Quay Street",
  category: "coffee",
  kind: "Cafe",
  providerId: "node/7",
  ...ORIGIN,
};

/** A route from ORIGIN by straight legs, with a point every 20 m or so and a street for each leg. */
export function routeBy(id: string, ...legs: [bearing: number, meters: number][]) {
  const points = [ORIGIN];
  for (const [bearing, meters] of legs) {
    const count = Math.ceil(meters / 20);
    for (let index = 0; index < count; index++) {
      points.push(movePoint(points.at(-1)!, meters / count, bearing));
    }
  }
  const steps = [...legs.map((_, index) => `Street ${index + 1}`), ""];
  return {
    id,
    geometry: encodeLine(points.map(toLngLat)),
    steps: steps.map((streetName) => ({ streetName })),
  } as RouteOption;
}

export function fixOn(route: RouteOption, alongMeters: number): MapPuck {
  const line = lineOf(route);
  return { ...pointAt(line, alongMeters), heading: bearingAt(line, alongMeters), alongMeters };
}

export function guidingOn(option: RouteOption): MapContent {
  const routes = [{ option, chosen: true }];
  return { camera: { kind: "follow", zoom: 17 }, padding: CARDS, guiding: true, routes };
}
