import { createContext, useContext } from "react";
import type { EdgeInsets } from "react-native-safe-area-context";

/** The app's own box, which in a browser may be smaller than the window. */
export interface Viewport {
  width: number;
  height: number;
  insets: EdgeInsets;
  landscape: boolean;
  /** As narrow as the smallest phones. */
  narrow: boolean;
}

export function viewportOf(width: number, height: number, insets: EdgeInsets): Viewport {
  return { width, height, insets, landscape: width > height && width > 520, narrow: width < 360 };
}

export const ViewportContext = createContext(
  viewportOf(390, 844, { top: 0, right: 0, bottom: 0, left: 0 }),
);

export function useViewport(): Viewport {
  return useContext(ViewportContext);
}
