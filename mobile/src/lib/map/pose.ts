import { clamp, toLatLng, toLngLat, turnBetween, type Bounds, type LatLng } from "@elseway/shared";
import type { MapPadding } from "./content";
import { mercator, scaleAt } from "./mercator";

export interface ViewSize {
  width: number;
  height: number;
}

export interface CameraPose {
  center: LatLng;
  zoom: number;
  bearing: number;
  pitch: number;
  /** Where `center` is drawn, in points right of and below the middle of the view. */
  shiftX: number;
  shiftY: number;
}

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
export const FOLLOW_PITCH = 55;

const FOLLOW_SHARE_DOWN = 0.71;
/** Room between the puck's centre and a card below it. */
const PUCK_CLEARANCE = 52;
const FIT_MAX_ZOOM = 17;
/** Room round fitted bounds. Pins and plates stand above their points, so the top has more. */
const FIT_MARGIN: MapPadding = { top: 56, right: 40, bottom: 28, left: 40 };
/** The least share of the view's width or height that padding leaves open. */
const MIN_OPEN_SHARE = 0.15;

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

export function mixBearing(from: number, to: number, share: number): number {
  return (from + turnBetween(from, to) * share + 360) % 360;
}

/** The stretch between two paddings, measured from the middle. Paddings too large shrink to fit. */
function openSpan(length: number, before: number, after: number): [start: number, end: number] {
  const shrink = Math.min(1, (length * (1 - MIN_OPEN_SHARE)) / Math.max(1, before + after));
  return [before * shrink - length / 2, length / 2 - after * shrink];
}

/** Flat and north-up, with the point in the middle of the padded area. */
export function pointPose(
  center: LatLng,
  zoom: number,
  size: ViewSize,
  padding: MapPadding,
): CameraPose {
  return {
    center: { lat: center.lat, lng: center.lng },
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
    bearing: 0,
    pitch: 0,
    shiftX: mix(...openSpan(size.width, padding.left, padding.right), 0.5),
    shiftY: mix(...openSpan(size.height, padding.top, padding.bottom), 0.5),
  };
}

export function boundsPose(bounds: Bounds, size: ViewSize, padding: MapPadding): CameraPose {
  const [west, south] = mercator.forward([bounds[0], bounds[1]]);
  const [east, north] = mercator.forward([bounds[2], bounds[3]]);
  const edges: MapPadding = {
    top: padding.top + FIT_MARGIN.top,
    right: padding.right + FIT_MARGIN.right,
    bottom: padding.bottom + FIT_MARGIN.bottom,
    left: padding.left + FIT_MARGIN.left,
  };
  const [left, right] = openSpan(size.width, edges.left, edges.right);
  const [top, bottom] = openSpan(size.height, edges.top, edges.bottom);
  const scale = Math.min((right - left) / (east - west), (bottom - top) / (north - south));
  const center = toLatLng(mercator.inverse([(west + east) / 2, (south + north) / 2]));
  return pointPose(center, Math.min(FIT_MAX_ZOOM, Math.log2(scale / scaleAt(0))), size, edges);
}

export function followPose(
  puck: LatLng & { heading: number },
  zoom: number,
  size: ViewSize,
  padding: MapPadding,
): CameraPose {
  const flat = pointPose(puck, zoom, size, padding);
  const [, bottom] = openSpan(size.height, padding.top, padding.bottom);
  const low = Math.min((FOLLOW_SHARE_DOWN - 0.5) * size.height, bottom - PUCK_CLEARANCE);
  return {
    ...flat,
    bearing: puck.heading,
    pitch: FOLLOW_PITCH,
    shiftY: Math.max(flat.shiftY, low),
  };
}

/** How far apart two poses' centres look from the higher of the two. */
export function pointsApart(a: CameraPose, b: CameraPose): number {
  const [ax, ay] = mercator.forward(toLngLat(a.center));
  const [bx, by] = mercator.forward(toLngLat(b.center));
  return Math.hypot(bx - ax, by - ay) * scaleAt(Math.min(a.zoom, b.zoom));
}

/** Whether an eye could tell the two apart. */
export function posesDiffer(a: CameraPose, b: CameraPose): boolean {
  return (
    Math.abs(a.zoom - b.zoom) > 0.003 ||
    Math.abs(turnBetween(a.bearing, b.bearing)) + Math.abs(a.pitch - b.pitch) > 0.1 ||
    Math.hypot(a.shiftX - b.shiftX, a.shiftY - b.shiftY) + pointsApart(a, b) > 0.3
  );
}

/** A pose on the way. Most of the ground is covered while high up, so the pace looks even. */
export function mixPoses(from: CameraPose, to: CameraPose, share: number): CameraPose {
  const zoomIn = to.zoom - from.zoom;
  const covered =
    zoomIn > 0 ? 1 - (1 - share) * 2 ** (-zoomIn * share) : share * 2 ** (zoomIn * (1 - share));
  return {
    center: {
      lat: mix(from.center.lat, to.center.lat, covered),
      lng: mix(from.center.lng, to.center.lng, covered),
    },
    zoom: mix(from.zoom, to.zoom, share),
    bearing: mixBearing(from.bearing, to.bearing, share),
    pitch: mix(from.pitch, to.pitch, share),
    shiftX: mix(from.shiftX, to.shiftX, share),
    shiftY: mix(from.shiftY, to.shiftY, share),
  };
}

export interface CameraOptions extends Pick<CameraPose, "zoom" | "bearing" | "pitch"> {
  center: [lng: number, lat: number];
  padding: MapPadding;
}

/** A pose as both MapLibre renderers take it. */
export function cameraOptions({ center, shiftX, shiftY, ...angles }: CameraPose): CameraOptions {
  const edge = (shift: number): number => Math.max(0, Math.round(2 * shift));
  return {
    ...angles,
    center: toLngLat(center),
    padding: { top: edge(shiftY), right: edge(-shiftX), bottom: edge(-shiftY), left: edge(shiftX) },
  };
}
