import { readFile } from "node:fs/promises";
import { boundsOf, type LatLng, type RouteOption, toLatLng } from "@elseway/shared";
import type { LayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { GeoJSON } from "geojson";
import { bearingAt, lineOf, pointAt, segmentAt } from "@/lib/guidance/line";
import type { MapContent, MapPuck } from "@/lib/map/content";
import { NOTHING, pointFeature } from "@/lib/map/geoJson";
import { OVERLAY_IDS, OVERLAY_MAX_ZOOM } from "@/lib/map/overlays";
import { type CameraOptions, cameraOptions } from "@/lib/map/pose";
import { createScene } from "@/lib/map/scene";
import { drawnLayers, layerSettings, streetsSource } from "@/lib/map/style";
import { LAYERS, SOURCES } from "@/lib/map/styleContract";
import { createApi } from "@/services/api";
import { assetPath } from "../output";
import { GUIDANCE_ZOOM, HOME_ZOOM } from "../style/expressions";
import type { View } from "./view";

export interface Scene {
  style: StyleSpecification;
  camera: CameraOptions;
}

interface Moment {
  content: Omit<MapContent, "padding">;
  puck: MapPuck;
}

const API_PATIENCE_MS = 60_000;
const MID_ATLANTIC: LatLng = { lat: 35, lng: -35 };

function browsing(center: LatLng): Moment {
  return {
    content: { camera: { kind: "point", center, zoom: HOME_ZOOM } },
    puck: { ...center, heading: 315, alongMeters: null },
  };
}

function puckOn(route: RouteOption, alongMeters: number): MapPuck {
  const line = lineOf(route);
  return { ...pointAt(line, alongMeters), heading: bearingAt(line, alongMeters), alongMeters };
}

function comparing(options: RouteOption[]): Moment {
  const bounds = boundsOf(options.flatMap((option) => lineOf(option).points));
  const routes = options.map((option, index) => ({
    option,
    chosen: index === 0,
    label: options.length > 1 ? `${Math.ceil(option.seconds / 60)} min` : undefined,
  }));
  return { content: { camera: { kind: "bounds", bounds }, routes }, puck: puckOn(options[0], 0) };
}

function guiding(option: RouteOption, alongMeters: number): Moment {
  const passed = segmentAt(lineOf(option), alongMeters);
  const turn = option.steps.find((step) => step.pointIndex > passed);
  return {
    content: {
      camera: { kind: "follow", zoom: GUIDANCE_ZOOM },
      routes: [{ option, chosen: true }],
      guiding: true,
      turnPlate: turn && { ...turn, text: turn.streetName },
    },
    puck: puckOn(option, alongMeters),
  };
}

async function momentOf(view: View, here: LatLng): Promise<Moment> {
  if (!view.api) return browsing(here);
  const api = createApi(view.api, API_PATIENCE_MS);
  if (!view.to) {
    const { content, puck } = browsing(here);
    return {
      content: { ...content, pins: view.pins && (await api.nearby(view.pins, here)) },
      puck,
    };
  }
  const options = await api.routes({
    origin: here,
    destination: view.to,
    mode: view.mode,
    avoidTolls: false,
    avoidHighways: false,
    units: "km",
    alternatives: !view.at,
  });
  const { content, puck } =
    view.along === undefined ? comparing(options) : guiding(options[0], view.along);
  return { content: { ...content, destination: view.to }, puck };
}

function settled(style: StyleSpecification, content: MapContent, view: View): StyleSpecification {
  const { night, places, streetNames } = layerSettings(style, { ...content, dimmed: view.night });
  const layers = style.layers.flatMap((layer) => {
    if (view.grey && layer.type === "symbol" && layer.layout?.["text-field"]) return [];
    if (layer.id === LAYERS.places && places === "none") return [];
    if (layer.id === LAYERS.night) return { ...layer, layout: { visibility: night } };
    return layer.id === LAYERS.streetNames ? { ...layer, filter: streetNames } : layer;
  });
  return { ...style, layers: layers as LayerSpecification[] };
}

/** Sets a view up with the app's own map logic, so that it shows what a user would see. */
export async function stage(style: StyleSpecification, view: View): Promise<Scene> {
  const tiles = view.api ? await createApi(view.api, API_PATIENCE_MS).tileJson() : null;
  const middle = tiles ? toLatLng([tiles.center[0], tiles.center[1]]) : MID_ATLANTIC;
  const moment = await momentOf(view, view.from ?? view.at ?? middle);
  const content = { ...moment.content, padding: { top: 0, right: 0, bottom: 0, left: 0 } };
  const scene = createScene();
  scene.update(content, moment.puck, 0);
  const { camera: pose, overlays } = scene.frame(
    { width: view.size[0], height: view.size[1] },
    0,
    true,
  );
  if (!pose) throw new Error("The view gives the camera nowhere to go.");
  const {
    at: center = pose.center,
    zoom = pose.zoom,
    pitch = pose.pitch,
    bearing = pose.bearing,
  } = view;

  const data: Record<string, GeoJSON> = {
    ...Object.fromEntries([...OVERLAY_IDS.map((id) => [id, NOTHING]), ...overlays]),
    [SOURCES.puck]: pointFeature(moment.puck, { rotation: (moment.puck.heading ?? 0) - bearing }),
    [SOURCES.overview]: JSON.parse(await readFile(assetPath("overview.json"), "utf8")),
  };
  const sources: StyleSpecification["sources"] = tiles
    ? { [SOURCES.streets]: streetsSource(tiles) }
    : {};
  for (const id in data)
    sources[id] = { type: "geojson", data: data[id], maxzoom: OVERLAY_MAX_ZOOM };
  return {
    style: { ...style, sources, layers: drawnLayers(settled(style, content, view), tiles) },
    camera: cameraOptions({ ...pose, center, zoom, pitch, bearing }),
  };
}
