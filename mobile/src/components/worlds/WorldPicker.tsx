import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useBackButton } from "@/hooks/useBackButton";
import { OFFERED_WORLDS, useChooseWorld } from "@/hooks/useChooseWorld";
import { useGo } from "@/hooks/useGo";
import { useViewport } from "@/hooks/useViewport";
import { useWorld, WorldContext } from "@/hooks/useWorld";
import { useWorldSound } from "@/hooks/useWorldSound";
import { size, space } from "@/theme";
import type { World } from "@/worlds/types";
import { ActionButton } from "../ActionButton";
import { Entrance } from "../Entrance";
import { Frame } from "../Frame";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { MapCredit } from "../map/MapCredit";
import { TapSurface } from "../TapSurface";
import { Touch } from "../Touch";
import { WorldCarousel } from "./WorldCarousel";

function WorldToken({ world, chosen }: { world: World; chosen: boolean }): ReactNode {
  const choose = useChooseWorld();
  return (
    <WorldContext value={world}>
      <Touch
        role="radio"
        aria-checked={chosen}
        label={`${world.name}, ${world.tagline}`}
        onPress={() => choose(world)}
      >
        <Frame kind={chosen ? "primary" : "control"} style={styles.token}>
          <Icon name={chosen ? "check" : "mileage"} size={24} />
        </Frame>
      </Touch>
    </WorldContext>
  );
}

/** Lies over the live map, which changes as the user browses. */
export function WorldPicker(): ReactNode {
  const current = useWorld();
  const choose = useChooseWorld();
  const play = useWorldSound();
  const { back } = useGo();
  const { height, insets, landscape } = useViewport();
  const safe = { paddingBottom: Math.max(insets.bottom, space.lg), paddingLeft: insets.left };
  useBackButton(true, back);

  return (
    <View onAccessibilityEscape={back} collapsable={false} style={styles.screen}>
      <TapSurface onTap={back} />
      <Entrance style={[safe, landscape && styles.sideBySide]}>
        <View style={landscape && layout.fill}>
          <WorldCarousel
            worlds={OFFERED_WORLDS}
            chosenIndex={OFFERED_WORLDS.indexOf(current)}
            pictureHeight={landscape || height > 740 ? 200 : 120}
            onChoose={(index) => choose(OFFERED_WORLDS[index])}
          />
        </View>
        <View style={styles.column}>
          <MapCredit />
          <Frame kind="panel" style={layout.panel}>
            <View role="radiogroup" aria-label="World" style={styles.tokens}>
              {OFFERED_WORLDS.map((world) => (
                <WorldToken key={world.id} world={world} chosen={world === current} />
              ))}
            </View>
            <View style={layout.row}>
              <ActionButton
                icon="sound"
                label="Play sound"
                onPress={() => play("sample")}
                style={layout.fill}
              />
              <ActionButton kind="primary" label="Done" onPress={back} style={layout.fill} />
            </View>
          </Frame>
        </View>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "flex-end" },
  sideBySide: { flexDirection: "row-reverse", alignItems: "flex-end" },
  column: {
    width: size.column,
    maxWidth: "100%",
    marginHorizontal: "auto",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  tokens: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  token: {
    width: size.action,
    height: size.action,
    alignItems: "center",
    justifyContent: "center",
  },
});
