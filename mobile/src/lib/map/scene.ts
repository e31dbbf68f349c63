/**
 * Everything that moves on a map, with no renderer and no clock of its own. The phone and the
 * browser each ask for frames at a pace that suits them, and stop when a frame isn't `moving`.
 */
import type { FeatureCollection } from "geojson";
import { lineOf, type MeasuredLine } from "../guidance/line";
import { createCameraRig, type CameraRig } from "./cameraRig";
import { chosenRoute, type MapContent, type MapPuck } from "./content";
import { createGlide, type PuckPose } from "./glide";
import { createMarkings, OVERLAY_IDS, type OverlayId, type Overlays } from "./overlays";
import type { CameraPose, ViewSize } from "./pose";
import { createRouteCutter, NO_BANDS } from "./routeBands";

export interface Frame {
  /** Null when the camera stays where it is. */
  camera: CameraPose | null;
  puck: PuckPose | null;
  /** The camera is locked on the puck, which therefore stands still on the screen. */
  riding: boolean;
  /** Only those that changed since the last frame. */
  overlays: [OverlayId, FeatureCollection][];
  moving: boolean;
}

export interface Scene extends Pick<CameraRig, "yieldTo" | "pose"> {
  /** Call whenever the content or the fix changes. */
  update(content: MapContent, fix: MapPuck | null, nowMs: number): void;
  frame(size: ViewSize, nowMs: number, reducedMotion: boolean): Frame;
}

interface Journey {
  geometry: string;
  line: MeasuredLine;
  cut: ReturnType<typeof createRouteCutter>;
  /** Where the puck last was on the line. Off the route, the fade stays there. */
  travelledMeters: number;
}

export function createScene(startPose: CameraPose | null = null): Scene {
  const rig = createCameraRig(startPose);
  const glide = createGlide();
  const markings = createMarkings();
  let content: MapContent | null = null;
  let journey: Journey | null = null;
  let sent: Partial<Overlays> = {};
  /** Null while at rest. */
  let steppedMs: number | null = null;

  function changedOverlays(next: Overlays): Frame["overlays"] {
    const isEmpty = (data?: FeatureCollection): boolean => !data?.features.length;
    const ids = OVERLAY_IDS.filter(
      (id) => next[id] !== sent[id] && !(isEmpty(next[id]) && isEmpty(sent[id])),
    );
    sent = next;
    return ids.map((id) => [id, next[id]]);
  }

  return {
    yieldTo: rig.yieldTo,
    pose: rig.pose,
    update(next, fix, nowMs) {
      content = next;
      steppedMs ??= nowMs;
      const route = chosenRoute(content);
      if (!route) {
        journey = null;
      } else if (route.geometry !== journey?.geometry) {
        const line = lineOf(route);
        const cut = createRouteCutter(line);
        journey = { geometry: route.geometry, line, cut, travelledMeters: 0 };
      }
      glide.aim(fix, journey?.line ?? null, nowMs);
    },
    frame(size, nowMs, reducedMotion) {
      if (!content) return { camera: null, puck: null, riding: false, overlays: [], moving: false };
      if (reducedMotion) glide.finish();
      const puck = glide.poseAt(nowMs);
      const timing = { nowMs, stepMs: nowMs - (steppedMs ?? nowMs), paceMs: glide.paceMs() };
      const step = rig.step({ content, size, puck, reducedMotion, ...timing });
      const moving = step.moving || glide.isMoving(nowMs);
      steppedMs = moving ? nowMs : null;
      if (journey) journey.travelledMeters = puck?.alongMeters ?? journey.travelledMeters;
      const bands = journey?.cut(content.guiding ? journey.travelledMeters : null) ?? NO_BANDS;
      return {
        camera: step.pose,
        puck,
        riding: step.riding,
        overlays: changedOverlays({ ...bands, ...markings(content) }),
        moving,
      };
    },
  };
}
