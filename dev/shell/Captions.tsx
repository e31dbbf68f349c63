import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import type { PanelStore } from "../panelStore";
import { ControlGroup, shellColors, shellText } from "./parts";

export function Captions({ panel }: { panel: PanelStore }): ReactNode {
  const [latest, ...earlier] = useStore(panel, (state) => state.captions)
    .slice(-3)
    .reverse();
  return (
    <ControlGroup title="Spoken">
      <View style={styles.lines}>
        <Text style={latest ? [shellText.body, styles.latest] : shellText.dim}>
          {latest ?? "Directions are captioned here as they are spoken."}
        </Text>
        {earlier.map((text, index) => (
          <Text key={index} numberOfLines={1} style={shellText.dim}>
            {text}
          </Text>
        ))}
      </View>
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: 116, gap: 6 },
  latest: { fontSize: 15, lineHeight: 22, color: shellColors.accent },
});
