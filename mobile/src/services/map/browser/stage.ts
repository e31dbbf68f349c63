import type { GeoJSONSource } from "maplibre-gl";
import type { PuckPose } from "@/lib/map/glide";
import { cameraOptions, FOLLOW_PITCH, MAX_ZOOM, MIN_ZOOM, type ViewSize } from "@/lib/map/pose";
import { createScene } from "@/lib/map/scene";
import { answerTap, thumbBox } from "@/lib/map/taps";
import type { MapViewProps } from "../types";
import { adjustLayers, BARE_STYLE, dress, sameRegion, type Outfit } from "./dress";
import { watchGestures } from "./gestures";
import { createPacer, PacedMap, until } from "./pacing";
import { createPuckPicture } from "./puckPicture";
import type { Supplies } from "./supplies";
import { retryFailedTiles } from "./tileRetry";
import { RETRY_MS } from "./tileStore";
import type { LoadedWorld } from "./worldFiles";

/** A display's one map. Its element moves from view to view, and keeps its tiles and camera. */
export interface Stage {
  /** Mirrors what is drawn in `data-world`, `data-routes` and `data-idle`. */
  element: HTMLElement;
  /** Call whenever the props or the fix change. */
  show(view: MapViewProps): void;
}

/** How long the old world may stay up while the new one is laid out. */
const CHANGE_LIMIT_MS = 10_000;
/** How long a change of world waits for tiles that are still downloading. */
const DOWNLOAD_LIMIT_MS = 1000;
/** How long a frame waits for its route line, so that the line and the puck move as one. */
const OVERLAY_LIMIT_MS = { fast: 8, slow: 400 };
const GATHER_LIMIT_MS = 400;
/** A shorter stillness than this is only a wait for the next fix. */
const REST_MS = 1200;

function createMap(container: HTMLElement): PacedMap {
  return new PacedMap({
    container,
    style: BARE_STYLE,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: FOLLOW_PITCH,
    attributionControl: false,
    trackResize: false,
    validateStyle: false,
    // Fading labels would keep drawing frames after every move.
    fadeDuration: 0,
    canvasContextAttributes: { contextType: "webgl2", preserveDrawingBuffer: true },
  });
}

export function createStage({ tiles, files }: Supplies, firstView: MapViewProps): Stage {
  const element = document.createElement("div");
  element.dataset.testid = `map-${firstView.display}`;
  Object.assign(element.style, { position: "absolute", inset: 0 });
  const map = createMap(element);
  const pacer = createPacer(map);
  const scene = createScene();
  const placePuck = createPuckPicture(map);
  const gestures = watchGestures(map, scene, () => view, advance);
  const reducedMotion = matchMedia("(prefers-reduced-motion: reduce)");

  let view = firstView;
  let world: LoadedWorld | null = null;
  let outfit: Outfit | null = null;
  let adjustedFor: MapViewProps | null = null;
  let puck: PuckPose | null = null;
  let cameraMovedMs = 0;
  let restZoom = map.getZoom();
  /** Null while the element is hidden or has no parent. */
  let size: ViewSize | null = null;
  const is = {
    /** False before the style has loaded, and while the WebGL context is lost. */
    styled: false,
    /** Every world's files are in memory. */
    stocked: false,
    running: false,
    /** The scene has more to show. */
    moving: false,
    /** The canvas is behind the map. */
    stale: false,
    /** The scene has moved the camera since the map was last at rest. */
    inMotion: false,
  };

  const waitFor: typeof until = (holds, limitMs) =>
    until((waitedMs) => !is.styled || holds(waitedMs), limitMs);

  function mirror(name: string, value: unknown): void {
    if (element.dataset[name] !== String(value)) element.dataset[name] = String(value);
  }

  function fetchWorld(): void {
    const id = view.worldId;
    const arrive = (loaded: LoadedWorld): void => {
      if (view.worldId === id) world = loaded;
      void run();
    };
    files.world(id).then(arrive, () => setTimeout(fetchWorld, RETRY_MS));
  }

  async function moveScene(within: ViewSize): Promise<void> {
    const frame = scene.frame(within, performance.now(), reducedMotion.matches);
    const { camera, overlays } = frame;
    is.moving = frame.moving;
    puck = frame.puck;
    if (camera) {
      gestures.interrupt();
      map.jumpTo(cameraOptions(camera));
      is.inMotion = true;
      cameraMovedMs = performance.now();
    }
    overlays.forEach(([id, data]) => map.getSource<GeoJSONSource>(id)?.setData(data));
    await waitFor(
      () => overlays.every(([id]) => map.isSourceLoaded(id)),
      OVERLAY_LIMIT_MS[pacer.isSlow() ? "slow" : "fast"],
    );
  }

  /** The old picture stays on the canvas until every tile is ready in the new world. */
  async function layOutUnseen(): Promise<void> {
    pacer.drawUnseen();
    await waitFor(
      (waitedMs) => map.areTilesLoaded() || (waitedMs > DOWNLOAD_LIMIT_MS && tiles.isLoading()),
      CHANGE_LIMIT_MS,
    );
    is.stale = true;
  }

  /** Saves a slow renderer from drawing a still map once for each tile that arrives. */
  function gatherTiles(): Promise<void> {
    return waitFor(() => is.moving || map.isMoving() || map.areTilesLoaded(), GATHER_LIMIT_MS);
  }

  async function drawFrame(within: ViewSize, wanted: LoadedWorld): Promise<void> {
    const shown = view;
    const worn = outfit;
    if (outfit?.world !== wanted || !sameRegion(outfit.tiles, shown.tiles)) {
      outfit = dress(map, worn, wanted, shown.tiles);
    }
    if (outfit !== worn || adjustedFor !== shown) adjustLayers(map, outfit, shown);
    adjustedFor = shown;
    if (is.moving && !gestures.isPressed()) await moveScene(within);
    if (worn && worn.world !== wanted) await layOutUnseen();
    else if (pacer.isSlow()) await gatherTiles();
    if (!is.styled) return;
    if (needsResample()) map.setPixelRatio(pacer.pixelRatio(is.inMotion));
    if (is.stale) {
      is.stale = false;
      pacer.draw();
      // New labels make MapLibre ask for one more frame, which without fading is the same again.
      is.stale &&= !map.loaded() || map.isMoving();
    }
    placePuck(wanted, puck);
    mirror("world", wanted.id);
    mirror("routes", shown.routes?.length ?? 0);
  }

  const isLoaded = (): boolean => is.styled && map.loaded() && map.areTilesLoaded();

  const needsResample = (): boolean =>
    map.getPixelRatio() !== pacer.pixelRatio(is.inMotion) &&
    !gestures.isPressed() &&
    !map.isMoving();

  const hasWork = (): boolean =>
    is.stale ||
    needsResample() ||
    outfit?.world !== world ||
    adjustedFor !== view ||
    (is.moving && !gestures.isPressed());

  async function comeToRest(): Promise<void> {
    const rested = (): boolean => performance.now() - cameraMovedMs > REST_MS;
    const coarse = map.getPixelRatio() !== pacer.pixelRatio(false);
    if (coarse) await until(() => rested() || hasWork(), Infinity);
    is.inMotion &&= coarse && !rested();
    if (is.inMotion || map.getZoom() === restZoom) return;
    // The labels of the zoom that was left stay up until the tiles are next chosen.
    restZoom = map.getZoom();
    map.reviewTiles();
  }

  async function run(): Promise<void> {
    mirror("idle", false);
    if (is.running) return;
    is.running = true;
    try {
      do {
        await pacer.nextTurn();
        if (!is.styled || !size || !world) return;
        await drawFrame(size, world);
        if (isLoaded()) await comeToRest();
        if (!hasWork() && pacer.isSlow()) await pacer.finish();
      } while (hasWork());
      mirror("idle", is.stocked && world.id === view.worldId && isLoaded());
    } finally {
      is.running = false;
    }
  }

  function advance(): void {
    is.moving = true;
    void run();
  }

  function resize(): void {
    const { clientWidth: width, clientHeight: height } = element;
    size = width > 0 && height > 0 ? { width, height } : null;
    const canvas = map.getCanvas();
    if (
      size &&
      pacer.hasContext() &&
      (canvas.clientWidth !== width || canvas.clientHeight !== height)
    ) {
      map.resize();
      // A resized canvas is blank, and the browser is about to paint it.
      if (outfit) pacer.draw();
    }
    advance();
  }

  map.onRepaintWanted = () => {
    is.stale = true;
    void run();
  };
  map.on("style.load", () => {
    is.styled = true;
    resize();
  });
  map.on("webglcontextlost", () => (is.styled = false));
  map.on("click", ({ point, lngLat }) => {
    const layers = outfit?.tappable ?? [];
    const { lat, lng } = lngLat.wrap();
    answerTap(
      map.queryRenderedFeatures(thumbBox([point.x, point.y]), { layers }),
      { lat, lng },
      view,
    );
  });
  void map.once("render", async () => {
    await files.stock();
    is.stocked = true;
    void run();
  });
  retryFailedTiles(map, tiles, () => outfit?.tiles?.tiles);
  new ResizeObserver(resize).observe(element);
  fetchWorld();

  return {
    element,
    show(next) {
      const worldChanged = next.worldId !== view.worldId;
      view = next;
      if (worldChanged) fetchWorld();
      scene.update(view, view.puck.get(), performance.now());
      advance();
    },
  };
}
