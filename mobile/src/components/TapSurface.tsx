import type { ReactNode } from "react";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { oncePerTap } from "./oncePerTap";

interface TapSurfaceProps {
  onTap(): void;
  style?: StyleProp<ViewStyle>;
}

/** Takes taps anywhere on its parent. It is not a control: a real one must do the same job. */
export function TapSurface({ onTap, style }: TapSurfaceProps): ReactNode {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={oncePerTap(onTap)}
      style={[StyleSheet.absoluteFill, styles.plain, style]}
    />
  );
}

const styles = StyleSheet.create({
  plain: { cursor: "auto", outlineStyle: "solid", outlineWidth: 0 },
});
