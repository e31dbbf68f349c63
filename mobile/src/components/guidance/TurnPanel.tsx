import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSelect } from "@/hooks/useRuntime";
import { useTurnCard } from "@/hooks/useTurnCard";
import { useUnits } from "@/hooks/useUnits";
import { useViewport } from "@/hooks/useViewport";
import { distanceOf } from "@/lib/units";
import { space } from "@/theme";
import { Entrance } from "../Entrance";
import { Figure } from "../Figure";
import { Frame } from "../Frame";
import { Label } from "../Label";
import { layout } from "../layout";
import { ManeuverArrow } from "./Arrow";

/** Names longer than this are set smaller, on up to two lines. */
const SHORT_NAME = 16;

function DistanceToTurn(): ReactNode {
  const units = useUnits();
  const { value, unit, estimated } = useSelect("guidance", ({ progress }) => ({
    ...distanceOf(progress?.metersToTurn ?? 0, units),
    estimated: progress?.estimated,
  }));
  if (value === "0" && !estimated) return <Label variant="hero">Now</Label>;
  return <Figure variant="hero" parts={[{ value: estimated ? `~${value}` : value, unit }]} />;
}

/** The large card: the arrow, how far, and onto which street. */
export function TurnPanel(): ReactNode {
  const card = useTurnCard();
  const { narrow } = useViewport();
  if (!card) return null;
  const { step, kicker, title, sign } = card;
  const long = title.length > SHORT_NAME - (narrow ? 3 : 0);

  return (
    <Frame kind="turn" testID="turn-card" style={styles.card}>
      <Entrance key={`${step.lat},${step.lng}`} accessible role="img" aria-label={step.instruction}>
        <ManeuverArrow step={step} variant="hero" size={narrow ? 72 : 92} />
      </Entrance>
      <View style={layout.fill}>
        <Label variant="kicker" tone="accent" numberOfLines={1}>
          {kicker}
        </Label>
        <DistanceToTurn />
        <Label variant={long ? "headline" : "street"} numberOfLines={2}>
          {title}
        </Label>
        {sign && (
          <Label variant="address" tone="textDim" numberOfLines={1}>
            {sign}
          </Label>
        )}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 132,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingVertical: 15,
    paddingLeft: 20,
    paddingRight: space.md,
  },
});
