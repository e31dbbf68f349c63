import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Portal } from "react-native-paper";
import { useBackButton } from "@/hooks/useBackButton";
import { useViewport } from "@/hooks/useViewport";
import { SCRIM, size, space } from "@/theme";
import { Entrance } from "./Entrance";
import { Frame } from "./Frame";
import { layout } from "./layout";

/** Closes what lies over it when tapped. It is not a control: each overlay has a button for that. */
export function TapAway({
  onTap,
  style,
}: {
  onTap(): void;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View
      style={[StyleSheet.absoluteFill, style]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onTap}
    />
  );
}

interface OverlayProps {
  label: string;
  /** A question stays until it is answered, so the second tap of a double tap can't close it. */
  role: "dialog" | "alertdialog";
  onClose(): void;
  children: ReactNode;
}

/** A panel over the whole app. Android's back button closes it. */
export function Overlay({ label, role, onClose, children }: OverlayProps): ReactNode {
  const { top, bottom } = useViewport().insets;
  useBackButton(true, onClose);
  return (
    <Portal>
      <View
        style={[styles.screen, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
      >
        {role === "dialog" && <TapAway onTap={onClose} />}
        <Entrance role={role} aria-modal aria-label={label} style={styles.holder}>
          <Frame kind="panel" style={layout.panel}>
            {children}
          </Frame>
        </Entrance>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    backgroundColor: SCRIM,
  },
  holder: { width: "100%", maxWidth: size.column - 2 * space.xl, flexShrink: 1 },
});
