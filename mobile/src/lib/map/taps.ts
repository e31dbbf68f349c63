import { metersBetween, placeSchema, type LatLng, type Place } from "@elseway/shared";
import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Feature } from "geojson";
import { lineOf } from "../guidance/line";
import type { MapContent, MapRoute } from "./content";
import { metersToLine } from "./plateSpots";
import { sourceOf } from "./style";
import { LAYERS, SOURCES } from "./styleContract";

export interface TapHandlers {
  onPressPlace?(place: Place): void;
  onPressRoute?(routeId: string): void;
  /** A tap that hit no place or route. */
  onPressGround?(point: LatLng): void;
}

type ScreenPoint = [x: number, y: number];

const THUMB_POINTS = 44;
/** Routes closer together than this share a road. */
const SAME_ROAD_METERS = 3;
const TAPPED_SOURCES = new Set<unknown>([SOURCES.pins, SOURCES.plates, SOURCES.otherRoutes]);

export function thumbBox([x, y]: ScreenPoint): [ScreenPoint, ScreenPoint] {
  const reach = THUMB_POINTS / 2;
  return [
    [x - reach, y - reach],
    [x + reach, y + reach],
  ];
}

export function tappableLayerIds(layers: readonly LayerSpecification[]): string[] {
  return layers
    .filter((layer) => layer.id === LAYERS.places || TAPPED_SOURCES.has(sourceOf(layer)))
    .map(({ id }) => id);
}

function placeOf({ properties }: Feature, pins: readonly Place[]): Place | undefined {
  return (
    pins.find(({ id }) => id === properties?.id) ??
    placeSchema.safeParse({
      address: "",
      ...properties,
      providerId: properties?.providerId || null,
    }).data
  );
}

function nearest<T>(items: T[], metersTo: (item: T) => number): T | undefined {
  const meters = items.map(metersTo);
  return items[meters.indexOf(Math.min(...meters))];
}

/** A plate names its route. On a road that the chosen route shares, the choice stands. */
function tappedRoute(
  hits: Feature[],
  at: LatLng,
  routes: readonly MapRoute[],
): MapRoute | undefined {
  const routesOf = (features: Feature[]): MapRoute[] =>
    routes.filter(({ option }) => features.some(({ properties }) => properties?.id === option.id));
  const plated = routesOf(hits.filter(({ geometry }) => geometry.type === "Point"));
  const touched = routesOf(hits);
  if (touched.length === 0) return undefined;
  return nearest(
    plated.length > 0 ? plated : [...touched, ...routes.filter(({ chosen }) => chosen)],
    ({ option, chosen }) =>
      metersToLine(at, [...lineOf(option).points]) - (chosen ? SAME_ROAD_METERS : 0),
  );
}

/** Calls one handler for the features under a thumb: a place's, else a route's, else the ground's. */
export function answerTap(hits: Feature[], at: LatLng, view: MapContent & TapHandlers): void {
  const places = hits.flatMap((hit) => placeOf(hit, view.pins ?? []) ?? []);
  const place = nearest(places, (candidate) => metersBetween(at, candidate));
  const route = tappedRoute(hits, at, view.routes ?? []);
  if (place && view.onPressPlace) view.onPressPlace(place);
  else if (route && view.onPressRoute) view.onPressRoute(route.option.id);
  else view.onPressGround?.(at);
}
