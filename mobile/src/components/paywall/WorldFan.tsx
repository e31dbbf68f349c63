import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { OFFERED_WORLDS, useChooseWorld } from "@/hooks/useChooseWorld";
import { useSize } from "@/hooks/useSize";
import { useWorld } from "@/hooks/useWorld";
import { size, space } from "@/theme";
import { Frame } from "../Frame";
import { Label } from "../Label";
import { Touch } from "../Touch";
import { WorldPicture } from "../worlds/WorldPicture";

const GAP = 3;

/** The worlds side by side. Tapping one opens it out and dresses the paywall in it. */
export function WorldFan(): ReactNode {
  const current = useWorld();
  const choose = useChooseWorld();
  const [box, measuring] = useSize();
  const openWidth = (box?.width ?? 0) - (OFFERED_WORLDS.length - 1) * (size.target + GAP);

  return (
    <Frame kind="panel" style={styles.frame}>
      <View {...measuring} style={styles.room}>
        <View role="radiogroup" aria-label="World" style={[StyleSheet.absoluteFill, styles.strip]}>
          {OFFERED_WORLDS.map((world) => (
            <Touch
              key={world.id}
              role="radio"
              aria-checked={world === current}
              label={world.name}
              onPress={() => choose(world)}
            >
              <WorldPicture
                world={world}
                width={world === current ? Math.max(size.target, openWidth) : size.target}
                height={box?.height ?? 0}
              />
            </Touch>
          ))}
        </View>
      </View>
      <Label variant="kicker" tone="accent" centered>
        {current.name} · {current.tagline}
      </Label>
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, padding: 14, gap: space.sm },
  room: { flexGrow: 1, minHeight: 150 },
  strip: { flexDirection: "row", gap: GAP },
});
