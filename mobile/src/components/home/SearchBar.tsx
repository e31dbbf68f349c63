import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSelect } from "@/hooks/useRuntime";
import { size, space } from "@/theme";
import { Frame } from "../Frame";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Label } from "../Label";
import { MileageBadge } from "../MileageBadge";
import { Touch } from "../Touch";
import { MainMenu } from "./MainMenu";

export function SearchBar(): ReactNode {
  const balance = useSelect("trips", ({ wallet }) => wallet.balance);
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <Frame kind="bar" style={styles.bar}>
      <Touch
        label="Where to? Search"
        onPress={() => router.navigate("/search")}
        style={styles.prompt}
      >
        <Icon name="search" />
        <Label variant="name" numberOfLines={1}>
          Where to?
        </Label>
      </Touch>
      <Touch label={`${balance} mileage. Icon Shop`} onPress={() => router.navigate("/icons")}>
        <MileageBadge balance={balance} />
      </Touch>
      <IconButton icon="menu" label="Menu" onPress={() => setMenuOpen(true)} />
      {menuOpen && <MainMenu onClose={() => setMenuOpen(false)} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.bar, flexDirection: "row", alignItems: "center", paddingRight: space.sm },
  prompt: {
    flex: 1,
    minHeight: size.bar,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: space.md,
    paddingLeft: space.lg + 2,
  },
});
