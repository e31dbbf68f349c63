import type { ReactNode } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { space } from "@/theme";

interface PanelScrollProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The part of a panel that scrolls when room runs out. It leaves space for its frames' glow. */
export function PanelScroll({ contentStyle, children }: PanelScrollProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      style={styles.window}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  window: { margin: -space.sm, flexGrow: 0 },
  content: { padding: space.sm, gap: space.sm, overflow: "hidden" },
});
