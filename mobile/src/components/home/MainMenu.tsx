import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { IconButton } from "../IconButton";
import { Label } from "../Label";
import { layout } from "../layout";
import { ListRow } from "../ListRow";
import { Overlay } from "../Overlay";
import { PanelScroll } from "../PanelScroll";

const ENTRIES = [
  { path: "/saved", icon: "favourite", title: "Saved Places", detail: "Home, Work and favourites" },
  { path: "/history", icon: "history", title: "History", detail: "Past trips and searches" },
  { path: "/worlds", icon: "worlds", title: "Worlds", detail: "Change how the map looks" },
  { path: "/icons", icon: "mileage", title: "Icon Shop", detail: "Spend your mileage" },
  { path: "/settings", icon: "settings", title: "Settings", detail: "Voice, units and routes" },
] as const;

export function MainMenu({ onClose }: { onClose(): void }): ReactNode {
  const open = (path: string): void => {
    onClose();
    router.navigate(path);
  };
  return (
    <Overlay role="dialog" label="Menu" onClose={onClose}>
      <View style={layout.row}>
        <Label role="heading" variant="title" style={styles.title}>
          Elseway
        </Label>
        <IconButton icon="close" label="Close menu" onPress={onClose} />
      </View>
      <PanelScroll>
        {ENTRIES.map(({ path, ...row }) => (
          <ListRow key={path} {...row} onPress={() => open(path)} />
        ))}
      </PanelScroll>
    </Overlay>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingLeft: space.sm } });
