import { clamp, toLatLng } from "@elseway/shared";
import type { CameraRef, ViewState } from "@maplibre/maplibre-react-native";
import type { FeatureCollection } from "geojson";
import { createStore, type StoreApi } from "zustand";
import { collection, NOTHING, pointFeature } from "@/lib/map/geoJson";
import { DEVICE_PACE_MS } from "@/lib/map/glide";
import type { Overlays } from "@/lib/map/overlays";
import { cameraOptions, pointsApart, type CameraPose, type ViewSize } from "@/lib/map/pose";
import { createScene, type Frame } from "@/lib/map/scene";
import { puckScale } from "@/lib/map/style";
import type { MapViewProps } from "../types";

/** What changes from frame to frame. Each part has its own subscriber, so little re-renders. */
export interface Drawn extends Partial<Overlays> {
  /** The puck as a symbol on the map. Empty while the camera rides with it. */
  puck: FeatureCollection;
  /** The puck as a picture fixed to the screen, where a symbol would shake against the camera. */
  pinnedPuck: { x: number; y: number; scale: number } | null;
  firstPose: CameraPose | null;
}

/** Plays a scene on a native map. MapLibre eases between the frames, at the screen's own rate. */
export interface Driver {
  drawn: StoreApi<Drawn>;
  attachCamera(camera: CameraRef | null): void;
  show(view: MapViewProps, size: ViewSize, reducedMotion: boolean): void;
  stop(): void;
  /** MapLibre drops the camera moves that it is sent before its style has loaded. */
  resendCamera(): void;
  yieldTo(state: ViewState): void;
}

const FRAME_MS = 80;
/** Each ease outlasts its frame, so a late frame doesn't stop the camera. */
const EASE_OVERLAP = 1.5;
const CUT_POINTS = 1000;

export function createDriver(
  startPose: CameraPose | null,
  onPose: (pose: CameraPose) => void,
): Driver {
  const scene = createScene(startPose);
  const drawn = createStore<Drawn>(() => ({
    puck: NOTHING,
    pinnedPuck: null,
    firstPose: startPose,
  }));
  let camera: CameraRef | null = null;
  let screen: { size: ViewSize; reducedMotion: boolean } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let drawnMs = -Infinity;
  let sent: CameraPose | null = null;
  let tilting = false;

  function send(pose: CameraPose, duration: number): void {
    // iOS works out the zoom at the pitch that it is leaving, so a change of pitch is sent again.
    tilting = pose.pitch !== (sent?.pitch ?? 0);
    sent = pose;
    // The call is refused only when the view has gone.
    camera?.setStop({ ...cameraOptions(pose), duration, easing: "linear" }).catch(() => {});
  }

  function pucksOf({ puck, riding }: Frame, { width, height }: ViewSize): Partial<Drawn> {
    const pose = scene.pose();
    if (riding && pose) {
      const place = { x: width / 2 + pose.shiftX, y: height / 2 + pose.shiftY };
      return { puck: NOTHING, pinnedPuck: { ...place, scale: puckScale(pose.zoom) } };
    }
    const symbol = puck && pointFeature(puck, { rotation: puck.heading - (pose?.bearing ?? 0) });
    return { puck: symbol ? collection([symbol]) : NOTHING, pinnedPuck: null };
  }

  function draw(): void {
    if (!screen) return;
    const nowMs = performance.now();
    const frameMs =
      timer === undefined ? FRAME_MS : clamp(nowMs - drawnMs, FRAME_MS, DEVICE_PACE_MS);
    drawnMs = nowMs;
    const frame = scene.frame(screen.size, nowMs, screen.reducedMotion);
    const pose = frame.camera ?? (tilting ? sent : null);
    if (pose) {
      const cut = screen.reducedMotion || !sent || pointsApart(sent, pose) > CUT_POINTS;
      send(pose, cut ? 0 : Math.round(frameMs * EASE_OVERLAP));
      onPose(pose);
    }
    drawn.setState({
      ...Object.fromEntries(frame.overlays),
      ...pucksOf(frame, screen.size),
      firstPose: drawn.getState().firstPose ?? pose,
    });
    clearTimeout(timer);
    timer = frame.moving || tilting ? setTimeout(draw, FRAME_MS) : undefined;
  }

  /** Timers stop on a locked iPhone while the car's map is still up. Each fix then draws a frame. */
  function wake(): void {
    if (timer === undefined || performance.now() - drawnMs > 2 * FRAME_MS) draw();
  }

  return {
    drawn,
    attachCamera: (attached) => void (camera = attached),
    show(view, size, reducedMotion) {
      screen = { size, reducedMotion };
      scene.update(view, view.puck.get(), performance.now());
      wake();
    },
    stop() {
      clearTimeout(timer);
      timer = undefined;
      screen = null;
    },
    resendCamera() {
      if (!sent) return;
      send(sent, 0);
      tilting = sent.pitch > 0;
      wake();
    },
    yieldTo({ center, zoom, bearing, pitch }) {
      scene.yieldTo({ center: toLatLng(center), zoom, bearing, pitch });
      sent = scene.pose();
      tilting = false;
      if (sent) onPose(sent);
      wake();
    },
  };
}
