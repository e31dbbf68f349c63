import { useIsFocused } from "expo-router";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useBackButton } from "@/hooks/useBackButton";
import { useViewport } from "@/hooks/useViewport";
import { focusDialog } from "@/services/focus";
import { SCRIM, size, space } from "@/theme";
import { Entrance } from "./Entrance";
import { Frame } from "./Frame";
import { layout } from "./layout";
import { useCoverScreens } from "./shell/OverlayHost";
import { TapSurface } from "./TapSurface";

interface OverlayProps {
  label: string;
  /** A question stays until it is answered. A tap outside closes any other dialog. */
  role: "dialog" | "alertdialog";
  onClose(): void;
  children: ReactNode;
}

function DialogPanel({ label, role, onClose, children }: OverlayProps): ReactNode {
  const { top, bottom } = useViewport().insets;
  const dialog = useRef<View>(null);
  useCoverScreens();
  useLayoutEffect(() => (dialog.current ? focusDialog(dialog.current, label) : undefined), [label]);
  return (
    <View
      ref={dialog}
      role={role}
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={[styles.screen, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
    >
      {role === "dialog" && <TapSurface onTap={onClose} />}
      <Entrance style={styles.holder}>
        <Frame kind="panel" style={layout.panel}>
          {children}
        </Frame>
      </Entrance>
    </View>
  );
}

/** A panel over the whole app, shown while its screen is in front. Back or Escape closes it. */
export function Overlay(props: OverlayProps): ReactNode {
  const inFront = useIsFocused();
  useBackButton(inFront, props.onClose);
  if (!inFront) return null;
  return (
    <Portal>
      <DialogPanel {...props} />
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
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  holder: { width: "100%", maxWidth: size.column - 2 * space.xl, flexShrink: 1 },
});
