import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Frame } from "./Frame";
import { Label } from "./Label";

export function Tag({ text }: { text: string }): ReactNode {
  return (
    <Frame kind="badge" style={styles.tag}>
      <Label variant="kicker" numberOfLines={1}>
        {text}
      </Label>
    </Frame>
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: 22, paddingHorizontal: 10, justifyContent: "center" },
});
