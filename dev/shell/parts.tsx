import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { FALLBACK_FONT } from "@/worlds/types";

/** The dev controls have a look of their own, so that nobody takes them for the app. */
export const shellColors = {
  page: "#0D0B1A",
  card: "#171429",
  line: "#2C2747",
  raised: "#241F3E",
  text: "#F2EFFF",
  dim: "#ABA4CE",
  accent: "#FFCB47",
  onAccent: "#1B1400",
};

export const shellText = StyleSheet.create({
  heading: { fontFamily: FALLBACK_FONT, fontSize: 26, lineHeight: 34, color: shellColors.text },
  body: { fontFamily: FALLBACK_FONT, fontSize: 13, lineHeight: 19, color: shellColors.text },
  dim: { fontFamily: FALLBACK_FONT, fontSize: 12.5, lineHeight: 19, color: shellColors.dim },
  kicker: {
    fontFamily: FALLBACK_FONT,
    fontSize: 11,
    letterSpacing: 1.2,
    textTransform: "uppercase",
    color: shellColors.dim,
  },
});

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <Text style={shellText.kicker}>{title}</Text>
      {children}
    </View>
  );
}

export function PillRow({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {label && <Text style={[shellText.dim, styles.rowLabel]}>{label}</Text>}
      <View style={styles.pills}>{children}</View>
    </View>
  );
}

interface PillProps {
  label: string;
  onPress(): void;
  /** Makes it a switch. */
  on?: boolean;
  main?: boolean;
  disabled?: boolean;
}

export function Pill({ label, on, main, ...press }: PillProps): ReactNode {
  const lit = on || main;
  return (
    <Pressable
      {...press}
      role={on === undefined ? "button" : "switch"}
      aria-checked={on}
      hitSlop={3}
      style={({ pressed }) => [
        styles.pill,
        lit && styles.lit,
        main && styles.main,
        (pressed || press.disabled) && styles.faded,
      ]}
    >
      <Text style={[shellText.body, lit && styles.litText, main && styles.mainText]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    padding: 16,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: shellColors.line,
    backgroundColor: shellColors.card,
  },
  row: { flexDirection: "row", alignItems: "flex-start" },
  rowLabel: { width: 68, lineHeight: 36 },
  pills: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 6 },
  pill: {
    minHeight: 36,
    minWidth: 44,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 11,
    borderRadius: 10,
    backgroundColor: shellColors.raised,
  },
  lit: { backgroundColor: shellColors.accent },
  litText: { color: shellColors.onAccent },
  main: { flexGrow: 1, minHeight: 46 },
  mainText: { fontSize: 15 },
  faded: { opacity: 0.5 },
});
