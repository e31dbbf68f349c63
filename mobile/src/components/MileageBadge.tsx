import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Frame } from "./Frame";
import { Icon } from "./Icon";
import { Label } from "./Label";

export function MileageBadge({ balance }: { balance: number }): ReactNode {
  return (
    <Frame kind="badge" style={styles.badge}>
      <Icon name="mileage" size={20} />
      <Label variant="count">{balance}</Label>
    </Frame>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
  },
});
