import { Map as LibreMap } from "maplibre-gl";

/** A map that asks for a frame instead of drawing one, so that its owner sets the pace. */
export class PacedMap extends LibreMap {
  onRepaintWanted?: () => void;

  override triggerRepaint(): void {
    this.onRepaintWanted?.();
  }

  /** Has a still map choose its tiles again. Any setter would, but this one disturbs no gesture. */
  reviewTiles(): void {
    this.setRenderWorldCopies(this.getRenderWorldCopies());
  }
}

export interface Pacer {
  draw(): void;
  /** Runs a frame's bookkeeping while the last picture stays on the canvas. */
  drawUnseen(): void;
  /** Settles when the next frame may start. */
  nextTurn(): Promise<void>;
  /** Settles when the renderer has finished the last frame. */
  finish(): Promise<void>;
  isSlow(): boolean;
  /** Resizing a map whose context is lost would leave its canvas with no size for good. */
  hasContext(): boolean;
  /** Software WebGL pays for every pixel, so on a dense screen it draws fewer while in motion. */
  pixelRatio(inMotion: boolean): number;
}

const POLL_MS = 4;
/** Longer than a frame spends in a graphics card's queue: the renderer is the bottleneck. */
const SLOW_FRAME_MS = 60;
const LONGEST_FRAME_MS = 3000;
/** On a slow renderer, the share of each frame's cost that is then left free for the page. */
const REST_SHARE = 0.3;
const SOFTWARE_RENDERERS = /swiftshader|llvmpipe|software|basic render/i;

/** Settles as soon as the condition holds, or when the time is up. */
export async function until(holds: (waitedMs: number) => boolean, limitMs: number): Promise<void> {
  const startMs = performance.now();
  for (
    let waitedMs = 0;
    waitedMs < limitMs && !holds(waitedMs);
    waitedMs = performance.now() - startMs
  ) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

/** Times each frame to its end on the renderer, and never queues frames behind a slow one. */
export function createPacer(map: PacedMap): Pacer {
  const gl = map.getCanvas().getContext("webgl2")!;
  const about = gl.getExtension("WEBGL_debug_renderer_info");
  const software = about && SOFTWARE_RENDERERS.test(gl.getParameter(about.UNMASKED_RENDERER_WEBGL));
  let frameMs = 0;
  let timing: Promise<void> | null = null;

  const isSlow = (): boolean => software || frameMs > SLOW_FRAME_MS;

  async function timeFrame(startMs: number): Promise<void> {
    const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
    if (!fence) return;
    gl.flush();
    await until(
      () => gl.getSyncParameter(fence, gl.SYNC_STATUS) !== gl.UNSIGNALED,
      LONGEST_FRAME_MS,
    );
    gl.deleteSync(fence);
    frameMs = performance.now() - startMs;
  }

  return {
    isSlow,
    hasContext: () => !gl.isContextLost(),
    finish: async () => void (await timing),
    pixelRatio: (inMotion) => Math.min(devicePixelRatio, software && inMotion ? 1 : Infinity),
    draw() {
      const startMs = performance.now();
      map.redraw();
      timing ??= timeFrame(startMs).finally(() => (timing = null));
    },
    drawUnseen() {
      gl.enable(gl.SCISSOR_TEST);
      gl.scissor(0, 0, 0, 0);
      map.redraw();
      gl.disable(gl.SCISSOR_TEST);
    },
    async nextTurn() {
      if (timing && isSlow()) {
        await timing;
        await until(() => map.isMoving(), frameMs * REST_SHARE);
      }
      await new Promise(requestAnimationFrame);
    },
  };
}
