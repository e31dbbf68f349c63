import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import type { Action } from "./ActionButton";
import { Label } from "./Label";
import { Touch } from "./Touch";

export function TextLink({ label, ...touch }: Action & { disabled?: boolean }): ReactNode {
  return (
    <Touch label={label} {...touch} style={styles.box}>
      <Label variant="control" tone="accent" centered style={styles.text}>
        {label}
      </Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.sm },
  text: { textDecorationLine: "underline" },
});
