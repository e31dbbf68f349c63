import { metersBetween, toLngLat, type LatLng, type RouteOption } from "@elseway/shared";
import type { Feature, FeatureCollection } from "geojson";
import { lineOf, pointAt } from "../guidance/line";
import { chosenRoute, type MapContent, type MapRoute } from "./content";
import { collection, lineFeature, pointFeature } from "./geoJson";
import { plateSide } from "./plateSide";
import { plateSpots } from "./plateSpots";
import { ROUTE_BANDS } from "./routeBands";
import { SOURCES } from "./styleContract";

const MARKINGS = [
  SOURCES.otherRoutes,
  SOURCES.lastLeg,
  SOURCES.plates,
  SOURCES.pins,
  SOURCES.destination,
] as const;

/** The GeoJSON sources that a scene fills. */
export const OVERLAY_IDS = [...ROUTE_BANDS, ...MARKINGS] as const;
/** Exact to a hand's width, and coarse enough that a change redoes only a tile or two. */
export const OVERLAY_MAX_ZOOM = 15;

export type OverlayId = (typeof OVERLAY_IDS)[number];
export type Overlays = Record<OverlayId, FeatureCollection>;
type Markings = Pick<Overlays, (typeof MARKINGS)[number]>;

/** Any closer, and the destination's marker already stands on the route's end. */
const LAST_LEG_MIN_METERS = 5;
const LABEL_MAX_LENGTH = 28;

function shorten(text: string): string {
  const letters = [...text];
  if (letters.length <= LABEL_MAX_LENGTH) return text;
  const kept = letters.slice(0, LABEL_MAX_LENGTH - 1).join("");
  return `${kept.trimEnd()}…`;
}

function lastLeg(route: RouteOption, destination: LatLng): Feature[] {
  const end = pointAt(lineOf(route), Infinity);
  return metersBetween(end, destination) < LAST_LEG_MIN_METERS
    ? []
    : [lineFeature([toLngLat(end), toLngLat(destination)])];
}

function timePlates(routes: readonly MapRoute[]): Feature[] {
  if (!routes.some(({ label }) => label)) return [];
  const spots = plateSpots(routes.map(({ option }) => lineOf(option)));
  return routes.flatMap(({ option, chosen, label }, index) =>
    label ? [pointFeature(spots[index], { id: option.id, text: label, chosen })] : [],
  );
}

function streetPlate(route?: RouteOption, turn?: MapContent["turnPlate"]): Feature[] {
  if (!route || !turn?.text) return [];
  const side = plateSide(lineOf(route), turn.pointIndex);
  return [pointFeature(turn, { text: shorten(turn.text), side })];
}

/** Everything drawn over the streets but the chosen route. What is unchanged is the same object. */
export function createMarkings(): (content: MapContent) => Markings {
  const made = new Map<keyof Markings, { inputs: unknown[]; data: FeatureCollection }>();

  function kept(id: keyof Markings, inputs: unknown[], draw: () => Feature[]): FeatureCollection {
    const last = made.get(id);
    const same =
      last?.inputs.length === inputs.length &&
      last.inputs.every((input, index) => input === inputs[index]);
    const data = same ? last.data : collection(draw());
    made.set(id, { inputs, data });
    return data;
  }

  return (content) => {
    const { routes = [], pins = [], destination, turnPlate } = content;
    const route = chosenRoute(content);
    const others = routes.filter(({ chosen }) => !chosen).map(({ option }) => option);
    const goal = [destination?.lat, destination?.lng];
    return {
      [SOURCES.otherRoutes]: kept(SOURCES.otherRoutes, others, () =>
        others.map((option) => lineFeature(lineOf(option).points, { id: option.id })),
      ),
      [SOURCES.lastLeg]: kept(SOURCES.lastLeg, [route?.geometry, ...goal], () =>
        route && destination ? lastLeg(route, destination) : [],
      ),
      [SOURCES.plates]: kept(
        SOURCES.plates,
        [...routes, turnPlate ?? {}].flatMap(Object.values),
        () => [...timePlates(routes), ...streetPlate(route, turnPlate)],
      ),
      [SOURCES.pins]: kept(SOURCES.pins, [...pins], () =>
        pins.map((pin) =>
          pointFeature(pin, { id: pin.id, category: pin.category, label: shorten(pin.name) }),
        ),
      ),
      [SOURCES.destination]: kept(SOURCES.destination, goal, () =>
        destination ? [pointFeature(destination)] : [],
      ),
    };
  };
}
