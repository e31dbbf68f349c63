import type { GestureResponderEvent, NativeTouchEvent } from "react-native";
import { isDoubleTap, type Tap } from "@/lib/doubleTap";

/** A browser counts clicks in `detail`, and gives 0 for a key. */
type Press = NativeTouchEvent & { detail?: number };

/** Shared by all controls, since the first tap often puts another control under the finger. */
let lastTap: Tap | null = null;

/** A press handler for which a double tap counts once. */
export function oncePerTap(act: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    if (event) {
      const { pageX, pageY, timestamp = event.timeStamp, detail }: Press = event.nativeEvent;
      const tap = { x: pageX, y: pageY, timeMs: timestamp };
      const single = detail !== undefined && detail < 2;
      if (!single && lastTap && isDoubleTap(lastTap, tap)) return;
      lastTap = tap;
    }
    act();
  };
}
