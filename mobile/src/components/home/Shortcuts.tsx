import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGo } from "@/hooks/useGo";
import { usePlace } from "@/hooks/usePlaces";
import { useSelect } from "@/hooks/useRuntime";
import { defaultLabel } from "@/lib/labels";
import { size, space } from "@/theme";
import { Frame } from "../Frame";
import { Icon } from "../Icon";
import { Label } from "../Label";
import { layout } from "../layout";
import { Touch } from "../Touch";

function Shortcut({ kind }: { kind: "home" | "work" }): ReactNode {
  const go = useGo();
  const saved = useSelect("places", (state) => state.saved.find((entry) => entry.kind === kind));
  const place = usePlace(saved?.placeId);
  const title = saved && place ? saved.label : `Set ${defaultLabel(kind)}`;
  return (
    <Touch
      label={place ? `${title}, ${place.name}` : title}
      onPress={() => (place ? go.toRoutes(place) : router.navigate(`/edit/${kind}`))}
      style={layout.fill}
    >
      <Frame kind="button" style={styles.face}>
        <Icon name={kind} size={24} />
        <View style={styles.words}>
          <Label variant="name" numberOfLines={1}>
            {title}
          </Label>
          {place && (
            <Label variant="address" tone="textDim" numberOfLines={1} style={styles.detail}>
              {place.name}
            </Label>
          )}
        </View>
      </Frame>
    </Touch>
  );
}

export function Shortcuts(): ReactNode {
  return (
    <View style={layout.row}>
      <Shortcut kind="home" />
      <Shortcut kind="work" />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: size.bar,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  words: { flexShrink: 1 },
  detail: { marginTop: -3 },
});
