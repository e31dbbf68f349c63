import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { Label } from "./Label";
import { layout } from "./layout";

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={layout.stack}>
      <Label role="heading" variant="kicker" tone="accent" style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: space.xs } });
