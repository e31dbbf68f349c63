import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { LayoutChangeEvent, View } from "react-native";

export interface Size {
  width: number;
  height: number;
}

interface Measuring {
  ref: RefObject<View | null>;
  onLayout(event: LayoutChangeEvent): void;
}

/** A view's size in whole points, known before its first paint. Spread the second value on it. */
export function useSize(): [Size | null, Measuring] {
  const ref = useRef<View & { offsetWidth?: number; offsetHeight?: number }>(null);
  const [size, setSize] = useState<Size | null>(null);

  const take = useCallback((rawWidth = 0, rawHeight = 0) => {
    const [width, height] = [Math.round(rawWidth), Math.round(rawHeight)];
    // A screen under another one measures zero in a browser, and comes back as it was.
    if (width === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);

  useLayoutEffect(() => take(ref.current?.offsetWidth, ref.current?.offsetHeight), [take]);
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => take(layout.width, layout.height),
    [take],
  );
  return [size, { ref, onLayout }];
}
