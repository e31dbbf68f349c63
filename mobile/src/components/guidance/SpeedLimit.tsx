import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSelect } from "@/hooks/useRuntime";
import { FALLBACK_FONT } from "@/worlds/types";

/** Drawn as the road's own sign in every world, and in the unit that the road uses. */
export function SpeedLimit(): ReactNode {
  const { limit, unit, side } = useSelect("guidance", ({ progress, trip }) => ({
    limit: progress?.speedLimit?.limit,
    unit: progress?.speedLimit?.unit,
    side: trip?.route.steps[0].drivingSide,
  }));
  if (!limit) return null;
  const plate = unit === "mph" && side === "right";
  return (
    <View
      accessible
      role="img"
      aria-label={`Speed limit ${limit} ${unit}`}
      style={[styles.sign, plate && styles.plate]}
    >
      {plate && (
        <Text allowFontScaling={false} style={[styles.figure, styles.word]}>
          LIMIT
        </Text>
      )}
      <Text allowFontScaling={false} style={[styles.figure, limit > 99 && styles.wide]}>
        {limit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 26,
    borderWidth: 6,
    borderColor: "#D81E1E",
    backgroundColor: "#FFFFFF",
    boxShadow: "0 0 0 1.5px #FFFFFF, 0 2px 5px rgba(0, 0, 0, 0.5)",
  },
  plate: { width: 46, borderRadius: 6, borderWidth: 2.5, borderColor: "#111111" },
  figure: {
    fontFamily: FALLBACK_FONT,
    fontSize: 22,
    lineHeight: 26,
    color: "#111111",
    includeFontPadding: false,
  },
  wide: { fontSize: 18 },
  word: { fontSize: 10, lineHeight: 12 },
});
