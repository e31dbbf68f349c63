import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useViewport } from "@/hooks/useViewport";
import type { AppIcon } from "@/lib/iconShop";
import { space } from "@/theme";
import { APP_ICON_PICTURES } from "../../../assets/icons";
import { ActionButton } from "../ActionButton";
import { Frame } from "../Frame";
import { Icon } from "../Icon";
import { Label } from "../Label";
import { layout } from "../layout";

interface IconTileProps {
  icon: AppIcon;
  balance: number;
  onUnlock(): void;
  onApply(): void;
}

export function IconTile({ icon, balance, onUnlock, onApply }: IconTileProps): ReactNode {
  const { id, name, cost, owned, active } = icon;
  const shortfall = owned ? 0 : Math.max(0, cost - balance);
  const label = active ? "Active" : owned ? "Apply" : "Unlock";
  return (
    <Frame kind={active ? "chosen" : "row"} role="group" aria-label={name} style={styles.tile}>
      <Image source={APP_ICON_PICTURES[id]} aria-hidden style={styles.picture} />
      <Label variant={useViewport().narrow ? "control" : "name"} centered style={layout.grow}>
        {name}
      </Label>
      <View style={styles.status}>
        <Icon name={owned ? "check" : "mileage"} size={16} />
        <Label variant={owned ? "caption" : "count"}>{owned ? "Owned" : cost}</Label>
        {shortfall > 0 && (
          <Label variant="caption" tone="textDim">
            ({shortfall} short)
          </Label>
        )}
      </View>
      <ActionButton
        compact
        kind={owned ? "button" : "primary"}
        icon={shortfall > 0 ? "lock" : undefined}
        label={label}
        spokenLabel={`${label} ${name}`}
        disabled={active || shortfall > 0}
        onPress={owned ? onApply : onUnlock}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 6, margin: 6, padding: space.md, paddingTop: space.lg },
  picture: { width: 84, height: 84, borderRadius: 19, alignSelf: "center" },
  status: {
    minHeight: 22,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
  },
});
