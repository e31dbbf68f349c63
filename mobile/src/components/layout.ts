import { StyleSheet } from "react-native";
import { space } from "@/theme";

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  stack: { gap: space.sm },
  /** Lets touches through to the map, except on its children. */
  overlay: { pointerEvents: "box-none" },
  panel: { padding: space.lg, gap: space.md, flexShrink: 1 },
});
