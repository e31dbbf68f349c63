import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { MAP_CREDIT } from "@/data/wording";
import { useWorld } from "@/hooks/useWorld";
import { FALLBACK_FONT } from "@/worlds/types";

export function MapCredit(): ReactNode {
  const { inks, cornerRadius } = useWorld();
  const plate = {
    color: inks.panel.text,
    backgroundColor: inks.panel.fill,
    borderRadius: Math.min(cornerRadius, 9),
  };
  return (
    <Text maxFontSizeMultiplier={1.2} style={[styles.credit, plate]}>
      {MAP_CREDIT}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    alignSelf: "flex-start",
    overflow: "hidden",
    paddingHorizontal: 6,
    fontFamily: FALLBACK_FONT,
    fontSize: 10,
    lineHeight: 18,
  },
});
