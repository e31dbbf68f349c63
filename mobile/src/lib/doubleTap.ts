const DOUBLE_TAP_MS = 350;
const SAME_SPOT_POINTS = 30;

export interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
  const apartMs = Math.abs(second.timeMs - first.timeMs);
  const apartPoints = Math.hypot(second.x - first.x, second.y - first.y);
  return apartMs < DOUBLE_TAP_MS && apartPoints < SAME_SPOT_POINTS;
}
