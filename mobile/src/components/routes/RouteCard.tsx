import type { RouteOption } from "@elseway/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMinute } from "@/hooks/useMinute";
import { useRuntime } from "@/hooks/useRuntime";
import { useUnits } from "@/hooks/useUnits";
import { routeWay } from "@/lib/routeChoice";
import { durationOf, formatDuration, wholeMinutes } from "@/lib/units";
import { ChoiceCard } from "../ChoiceCard";
import { Figure } from "../Figure";
import { Icon } from "../Icon";
import { Label } from "../Label";
import { layout } from "../layout";
import { Tag } from "../Tag";

const MARKS = [
  { field: "hasTolls", icon: "toll", word: "Toll" },
  { field: "hasHighways", icon: "highway", word: "Highway" },
] as const;

interface RouteCardProps {
  route: RouteOption;
  chosen: boolean;
  onPress(): void;
}

export function RouteCard({ route, ...choice }: RouteCardProps): ReactNode {
  const arrival = useRuntime().clockText.formatTime(
    useMinute() + wholeMinutes(route.seconds) * 60_000,
  );
  const way = routeWay(route, useUnits());
  const marks = MARKS.filter(({ field }) => route[field]);
  const spoken = [
    formatDuration(route.seconds),
    route.isFastest && "Fastest",
    `arrive ${arrival}`,
    way,
    ...marks.map(({ word }) => word),
  ];

  return (
    <ChoiceCard label={spoken.filter(Boolean).join(", ")} {...choice}>
      <View style={layout.row}>
        <View style={[layout.row, styles.lead]}>
          <Figure parts={durationOf(route.seconds)} />
          {route.isFastest && <Tag text="Fastest" />}
        </View>
        <Label variant="control">{arrival}</Label>
      </View>
      <View style={layout.row}>
        <Label variant="address" tone="textDim" numberOfLines={1} style={layout.fill}>
          {way}
        </Label>
        {marks.map(({ icon, word }) => (
          <View key={icon} style={styles.mark}>
            <Icon name={icon} size={15} />
            <Label variant="caption">{word}</Label>
          </View>
        ))}
      </View>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  lead: { flex: 1, flexWrap: "wrap", rowGap: 0 },
  mark: { flexDirection: "row", alignItems: "center", gap: 3 },
});
