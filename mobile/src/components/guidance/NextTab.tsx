import type { DrivingSide, Lane } from "@elseway/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSelect } from "@/hooks/useRuntime";
import { useTurnCard } from "@/hooks/useTurnCard";
import { useInk } from "@/hooks/useWorld";
import { size, space } from "@/theme";
import { laneShape } from "@/worlds/arrowShapes";
import { Frame } from "../Frame";
import { Label } from "../Label";
import { Arrow, ManeuverArrow } from "./Arrow";

/** The room for lanes on the narrowest phone. */
const LANES_WIDTH = 236;

/** The lanes to take are underlined as well as bright. */
function Lanes({ lanes, side }: { lanes: Lane[]; side: DrivingSide }): ReactNode {
  const { text } = useInk();
  const good = lanes.flatMap(({ use }, index) => (use ? [index + 1] : []));
  const arrowSize = Math.min(34, LANES_WIDTH / lanes.length - 4);
  return (
    <View
      accessible
      role="img"
      aria-label={`Use lane ${good.join(" or ")} of ${lanes.length}, from the left`}
      style={styles.lanes}
    >
      {lanes.map((lane, index) => (
        <View key={index} style={[styles.lane, lane.use && { borderBottomColor: text }]}>
          <Arrow
            shape={laneShape(lane, side)}
            variant={lane.use ? "small" : "faint"}
            size={arrowSize}
          />
        </View>
      ))}
    </View>
  );
}

/** Under the turn card: the lanes when the turn is near, and otherwise the turn after it. */
export function NextTab(): ReactNode {
  const card = useTurnCard();
  const showLanes = useSelect("guidance", ({ progress }) => progress?.showLanes);
  if (showLanes && card?.step.lanes) {
    return (
      <Frame kind="tab" style={styles.tab}>
        <Lanes lanes={card.step.lanes} side={card.step.drivingSide} />
      </Frame>
    );
  }
  if (!card?.next) return null;
  const { step, title } = card.next;
  return (
    <Frame
      key={title}
      kind="tab"
      accessible
      role="group"
      aria-label={`Then: ${step.instruction}`}
      style={styles.tab}
    >
      <Label variant="kicker" style={styles.then}>
        Then
      </Label>
      <ManeuverArrow step={step} variant="small" size={28} />
      <Label variant="name" numberOfLines={1}>
        {title}
      </Label>
    </Frame>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignSelf: "flex-start",
    maxWidth: "94%",
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginTop: 6,
    marginLeft: space.sm,
    paddingHorizontal: space.lg,
  },
  then: { flexShrink: 0 },
  lanes: { flexDirection: "row", gap: space.xs, paddingVertical: space.sm },
  lane: { paddingBottom: 1, borderBottomWidth: 3, borderBottomColor: "transparent" },
});
