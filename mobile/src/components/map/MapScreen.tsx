import { useIsFocused, usePathname } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSize } from "@/hooks/useSize";
import { useViewport } from "@/hooks/useViewport";
import { useWorld } from "@/hooks/useWorld";
import type { MapPadding } from "@/services/map/types";
import { size, space } from "@/theme";
import { Frame } from "../Frame";
import { layout } from "../layout";
import { outOfReach } from "../outOfReach";
import { StorageBanner } from "../StorageBanner";
import { MapCredit } from "./MapCredit";
import { StatusVeil } from "./StatusVeil";
import { WorldMap, type WorldMapProps } from "./WorldMap";

/** The share of a portrait screen that the bottom panel may take. */
const PANEL_SHARE = 0.56;

interface MapScreenProps {
  map: Omit<WorldMapProps, "display" | "active" | "padding">;
  /** The camera keeps clear of this. */
  top: ReactNode;
  /** Under `top`. It comes and goes without moving the camera. */
  underTop?: ReactNode;
  banner?: ReactNode;
  /** Floating buttons at the right. */
  controls?: ReactNode;
  /** At the left, above the map credit. */
  corner?: ReactNode;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** A full-screen map with cards above and below, or beside it in landscape. */
export function MapScreen({
  map,
  top,
  underTop,
  banner,
  controls,
  corner,
  children,
}: MapScreenProps): ReactNode {
  const { width, height, insets, landscape } = useViewport();
  const focused = useIsFocused();
  // The World Picker takes the lower cards' place over this map.
  const yielded = usePathname() === "/worlds" && styles.hidden;
  const [topSize, measureTop] = useSize();
  const [panelSize, measurePanel] = useSize();

  const paddingTop = insets.top + space.sm;
  const paddingBottom = Math.max(insets.bottom, space.lg);
  const paddingLeft = insets.left + space.lg;
  const paddingRight = insets.right + space.lg;
  const columnWidth = Math.min(size.column - 2 * space.lg, width / 2);
  const padding = useMemo(
    (): MapPadding => ({
      top: paddingTop + (landscape ? 0 : (topSize?.height ?? 0)),
      bottom: paddingBottom + (landscape ? 0 : (panelSize?.height ?? 0)),
      left: paddingLeft + (landscape ? columnWidth : 0),
      right: paddingRight,
    }),
    [
      paddingTop,
      paddingBottom,
      paddingLeft,
      paddingRight,
      landscape,
      columnWidth,
      topSize,
      panelSize,
    ],
  );

  const overMap = (
    <View style={[layout.overlay, styles.overMap]}>
      <View style={[layout.overlay, layout.stack]}>
        {banner}
        <StorageBanner />
      </View>
      <View style={[layout.overlay, layout.stack, yielded]}>
        {corner}
        <MapCredit />
      </View>
      <View
        style={[layout.overlay, styles.controls, height < 640 && !landscape && layout.row, yielded]}
      >
        {controls}
      </View>
    </View>
  );

  return (
    <View style={[layout.fill, { backgroundColor: useWorld().inks.ground.fill }]}>
      <WorldMap {...map} display="phone" active={focused} padding={padding} />
      <StatusVeil depth={map.guiding && !landscape ? 130 : 40} />
      <View
        {...outOfReach(!focused)}
        style={[
          layout.overlay,
          styles.chrome,
          { paddingTop, paddingBottom, paddingLeft, paddingRight },
        ]}
      >
        <View
          style={[layout.overlay, styles.column, landscape ? { width: columnWidth } : layout.fill]}
        >
          <View style={layout.overlay}>
            <View {...measureTop} style={layout.overlay}>
              {top}
            </View>
            {underTop}
          </View>
          {!landscape && overMap}
          <View
            {...measurePanel}
            style={[styles.panel, yielded, !landscape && { maxHeight: height * PANEL_SHARE }]}
          >
            <Frame kind="panel" style={layout.panel}>
              {children}
            </Frame>
          </View>
        </View>
        {landscape && overMap}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chrome: { flex: 1, flexDirection: "row", gap: space.md },
  column: { justifyContent: "space-between", gap: space.sm },
  overMap: { flex: 1, justifyContent: "space-between" },
  controls: {
    position: "absolute",
    right: 0,
    bottom: space.xs,
    gap: space.sm,
    alignItems: "flex-end",
  },
  panel: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
