import { clamp } from "@elseway/shared";
import type { MapContent } from "./content";
import { DEVICE_PACE_MS, type PuckPose } from "./glide";
import {
  boundsPose,
  followPose,
  mixBearing,
  mixPoses,
  pointPose,
  pointsApart,
  posesDiffer,
  type CameraPose,
  type ViewSize,
} from "./pose";

export interface RigMoment {
  content: MapContent;
  size: ViewSize;
  puck: PuckPose | null;
  nowMs: number;
  /** Since the last frame, or since the change that ended a rest. */
  stepMs: number;
  /** The usual time between fixes. The camera turns faster when they come faster. */
  paceMs: number;
  reducedMotion: boolean;
}

export interface RigStep {
  /** Null when the camera stays where it is. */
  pose: CameraPose | null;
  /** The camera is locked on the puck, which therefore stands still on the screen. */
  riding: boolean;
  moving: boolean;
}

/** Moves the camera to what the screen asks for, and leaves it alone once the user has moved it. */
export interface CameraRig {
  step(moment: RigMoment): RigStep;
  /** The user has the camera, until the screen gives a new one. */
  yieldTo(pose: Omit<CameraPose, "shiftX" | "shiftY">): void;
  pose(): CameraPose | null;
}

const FLIGHT_MS = 800;
/** Further than this, a flight would only be a blur of tiles that nobody reads. */
const LONGEST_FLIGHT_POINTS = 2500;
const TURN_LAG_MS = 350;
const ZOOM_LAG_MS = 600;

function targetOf({ content, size, puck }: RigMoment): CameraPose | null {
  const { camera, padding } = content;
  switch (camera.kind) {
    case "point":
      return { ...pointPose(camera.center, camera.zoom, size, padding), pitch: camera.pitch ?? 0 };
    case "bounds":
      return camera.bounds.every(Number.isFinite) ? boundsPose(camera.bounds, size, padding) : null;
    case "follow":
      return puck && followPose(puck, camera.zoom, size, padding);
    case "free":
      return null;
  }
}

/** Keeps the centre on the puck, while the bearing and the zoom trail a little behind. */
function trail(from: CameraPose, to: CameraPose, { stepMs, paceMs }: RigMoment): CameraPose {
  const hurry = clamp(DEVICE_PACE_MS / paceMs, 1, 3);
  const share = (lagMs: number): number => 1 - Math.exp((-stepMs * hurry) / lagMs);
  const next = {
    ...mixPoses(from, to, share(ZOOM_LAG_MS)),
    center: to.center,
    bearing: mixBearing(from.bearing, to.bearing, share(TURN_LAG_MS)),
  };
  return posesDiffer(next, to) ? next : to;
}

export function createCameraRig(start: CameraPose | null): CameraRig {
  let pose = start;
  let asked: MapContent | null = null;
  let flight: { from: CameraPose; to: CameraPose; startMs: number } | null = null;
  let state: "seeking" | "riding" | "yielded" = "seeking";

  function fly(
    from: CameraPose,
    to: CameraPose,
    { content, nowMs, stepMs }: RigMoment,
  ): CameraPose {
    if (!posesDiffer(from, to) || pointsApart(from, to) > LONGEST_FLIGHT_POINTS) return to;
    if (!flight || (content.camera.kind !== "follow" && posesDiffer(flight.to, to))) {
      flight = { from, to, startMs: nowMs - stepMs };
    }
    const share = (nowMs - flight.startMs) / FLIGHT_MS;
    return share >= 1 ? to : mixPoses(flight.from, to, share * share * (3 - 2 * share));
  }

  /** A free camera inherited from a trip comes back to flat and north-up. */
  function levelTarget(content: MapContent): CameraPose | null {
    if (content.camera.kind !== "free" || !pose) return null;
    return asked?.guiding && !content.guiding
      ? { ...pose, bearing: 0, pitch: 0, shiftX: 0, shiftY: 0 }
      : (flight?.to ?? null);
  }

  return {
    pose: () => pose,
    yieldTo(moved) {
      pose = { shiftX: 0, shiftY: 0, ...pose, ...moved };
      state = "yielded";
      flight = null;
    },
    step(moment) {
      const { content, reducedMotion } = moment;
      const following = content.camera.kind === "follow";
      const stillFollowing = following && asked?.camera.kind === "follow" && state !== "yielded";
      if (content.camera !== asked?.camera && !stillFollowing) {
        state = "seeking";
        flight = null;
      }
      const target = (state === "yielded" ? null : targetOf(moment)) ?? levelTarget(content);
      asked = content;
      if (!target) return { pose: null, riding: false, moving: false };

      const before = pose;
      if (!before || reducedMotion) pose = target;
      else if (state !== "riding") pose = fly(before, target, moment);
      else pose = trail(before, target, moment);

      const moving = pose !== target;
      if (!moving) flight = null;
      if (!moving && following) state = "riding";
      const unchanged =
        before && !moving && !posesDiffer(before, pose) && !pointsApart(before, pose);
      return { pose: unchanged ? null : pose, riding: state === "riding", moving };
    },
  };
}
