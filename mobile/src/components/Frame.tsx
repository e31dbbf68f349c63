import { useMemo, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSize } from "@/hooks/useSize";
import { SurfaceContext, useWorld } from "@/hooks/useWorld";
import { FRAME_BLEED, type Surface } from "@/worlds/types";
import { Drawing } from "./Drawing";

interface FrameProps extends Omit<ViewProps, "onLayout"> {
  kind: Surface;
}

/** A box that the world draws. The text and icons inside take the colours that read on it. */
export function Frame({ kind, children, ...view }: FrameProps): ReactNode {
  const world = useWorld();
  const [size, measuring] = useSize();
  const markup = useMemo(() => {
    if (!size) return "";
    return kind === "ground"
      ? world.backdrop(size.width, size.height)
      : world.frame(kind, size.width, size.height);
  }, [world, kind, size]);

  // A phone drops a view that has no colour of its own, and touches would reach the map under it.
  return (
    <View {...view} {...measuring} collapsable={false}>
      {size && (
        <Drawing
          markup={markup}
          {...size}
          bleed={kind === "ground" ? 0 : FRAME_BLEED}
          style={styles.art}
        />
      )}
      <SurfaceContext value={kind}>{children}</SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({ art: { position: "absolute", top: 0, left: 0 } });
