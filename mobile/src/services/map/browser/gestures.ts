import type { Map as LibreMap } from "maplibre-gl";
import type { Scene } from "@/lib/map/scene";
import type { MapViewProps } from "../types";

export interface Gestures {
  /** Moving the camera now would cancel a drag before it has begun. */
  isPressed(): boolean;
  /** Ends the user's move, such as a fling, because the scene is about to move the camera. */
  interrupt(): void;
}

/** Tells the view when the user takes the camera, and the scene where they leave it. */
export function watchGestures(
  map: LibreMap,
  scene: Scene,
  view: () => MapViewProps | null,
  onRelease: () => void,
): Gestures {
  let pressed = false;
  let userMoving = false;

  function handOver(): void {
    const { lat, lng } = map.getCenter().wrap();
    const angles = { zoom: map.getZoom(), bearing: map.getBearing(), pitch: map.getPitch() };
    scene.yieldTo({ center: { lat, lng }, ...angles });
  }

  function begin(): void {
    if (userMoving) return;
    userMoving = true;
    handOver();
    view()?.onUserMove?.();
  }

  function release(): void {
    if (!pressed) return;
    pressed = false;
    onRelease();
  }

  map.getCanvas().addEventListener("pointerdown", () => (pressed = true));
  for (const type of ["pointerup", "pointercancel", "blur"]) window.addEventListener(type, release);
  map.on("wheel", begin);
  map.on("movestart", ({ originalEvent }) => originalEvent && begin());
  map.on("move", () => userMoving && handOver());
  map.on("moveend", () => (userMoving = false));

  return {
    isPressed: () => pressed && !userMoving,
    interrupt: () => void (userMoving = false),
  };
}
