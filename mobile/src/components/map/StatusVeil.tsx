import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useViewport } from "@/hooks/useViewport";
import { useWorld } from "@/hooks/useWorld";
import { boxPath, element, filled } from "@/worlds/svg";
import { Drawing } from "../Drawing";

const FADE = [0.96, 0.8, 0];

/** Keeps the phone's clock legible over the map, and hides the far distance under a tilt. */
export function StatusVeil({ depth }: { depth: number }): ReactNode {
  const { width, insets } = useViewport();
  const color = useWorld().inks.ground.fill;
  const height = insets.top + depth;
  const stops = FADE.map((opacity, index) =>
    element("stop", { offset: index / 2, "stop-color": color, "stop-opacity": opacity }),
  );
  const gradient = element("linearGradient", { id: "veil", x1: 0, y1: 0, x2: 0, y2: 1 }, ...stops);
  const markup = element("defs", {}, gradient) + filled(boxPath(0, 0, width, height), "url(#veil)");
  return <Drawing markup={markup} width={width} height={height} style={styles.veil} />;
}

const styles = StyleSheet.create({ veil: { position: "absolute", top: 0, left: 0 } });
