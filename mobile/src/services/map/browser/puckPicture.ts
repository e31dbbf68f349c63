import type { Map as LibreMap } from "maplibre-gl";
import type { PuckPose } from "@/lib/map/glide";
import { puckScale } from "@/lib/map/style";
import type { LoadedWorld } from "./worldFiles";

/**
 * The puck is an element over the canvas. Unlike a symbol it needs no trip to a worker, so it keeps
 * exact step with the camera, and it moves across a still map without redrawing it.
 */
export function createPuckPicture(
  map: LibreMap,
): (world: LoadedWorld, puck: PuckPose | null) => void {
  const canvas = map.getContainer().appendChild(document.createElement("canvas"));
  canvas.dataset.testid = "puck";
  canvas.hidden = true;
  Object.assign(canvas.style, { position: "absolute", top: 0, left: 0, pointerEvents: "none" });
  let painted: ImageData | null = null;

  return (world, puck) => {
    const { image, box } = world.sprites.puck;
    if (painted !== image) {
      Object.assign(canvas, { width: image.width, height: image.height });
      canvas.getContext("2d", { willReadFrequently: true })?.putImageData(image, 0, 0);
      painted = image;
    }
    // A point behind a tilted camera would be projected into the sky.
    canvas.hidden = !puck || !map.getBounds().contains(puck);
    if (!puck) return;
    const { x, y } = map.project(puck);
    canvas.style.transform =
      `translate(${x - image.width / 2}px, ${y - image.height / 2}px) ` +
      `rotate(${puck.heading - map.getBearing()}deg) ` +
      `scale(${puckScale(map.getZoom()) / box.pixelRatio})`;
  };
}
