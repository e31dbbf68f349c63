import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { size, space } from "@/theme";
import type { IconName } from "@/worlds/types";
import type { Action } from "./ActionButton";
import { Frame } from "./Frame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Label } from "./Label";
import { TextLink } from "./TextLink";

interface BannerProps {
  icon: IconName;
  text: string;
  action?: Action;
  onDismiss?(): void;
}

export function Banner({ icon, text, action, onDismiss }: BannerProps): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Frame kind="notice" role="alert" aria-live="polite" style={styles.banner}>
      <Icon name={icon} />
      <Label variant="control" style={styles.text}>
        {text}
      </Label>
      {action && <TextLink {...action} />}
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    paddingRight: 6,
  },
  text: { flex: 1, paddingVertical: 10, paddingLeft: 10, paddingRight: space.xs },
});
