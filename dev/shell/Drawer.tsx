import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { TapSurface } from "@/components/TapSurface";
import { SCRIM } from "@/theme";
import { Pill, shellColors, shellText } from "./parts";

/** Holds the controls on a phone, behind a tab at the screen's left edge. */
export function Drawer({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  if (!open) {
    return (
      <Pressable
        role="button"
        aria-label="Dev controls"
        hitSlop={14}
        onPress={() => setOpen(true)}
        style={styles.tab}
      >
        <Text style={[shellText.body, styles.grip]}>›</Text>
      </Pressable>
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <TapSurface onTap={() => setOpen(false)} style={styles.scrim} />
      <ScrollView style={styles.drawer} contentContainerStyle={styles.content}>
        <Pill label="Back to the app" onPress={() => setOpen(false)} />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "42%",
    left: 0,
    width: 14,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: shellColors.accent,
  },
  grip: { color: shellColors.onAccent },
  scrim: { backgroundColor: SCRIM },
  drawer: { width: "90%", maxWidth: 400, backgroundColor: shellColors.page },
  content: { gap: 12, paddingHorizontal: 12, paddingVertical: 56 },
});
