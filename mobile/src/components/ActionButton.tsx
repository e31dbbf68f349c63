import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { size, space } from "@/theme";
import type { IconName } from "@/worlds/types";
import { Frame } from "./Frame";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { Spinner } from "./Spinner";
import { Touch } from "./Touch";

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
}

interface ActionButtonProps extends Action {
  kind?: "primary" | "button" | "chosen" | "danger" | "chip";
  /** For a screen reader, where the label alone doesn't say what it acts on. */
  spokenLabel?: string;
  disabled?: boolean;
  busy?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  icon,
  kind = "button",
  spokenLabel = label,
  disabled,
  busy,
  compact,
  ...touch
}: ActionButtonProps): ReactNode {
  const loud = (kind === "primary" || kind === "danger") && !disabled;
  return (
    <Touch {...touch} label={spokenLabel} disabled={disabled || busy} aria-busy={busy}>
      <Frame kind={disabled ? "row" : kind} style={[styles.face, compact && styles.compact]}>
        {busy ? <Spinner /> : icon && <Icon name={icon} size={20} />}
        <Label
          variant={loud ? "action" : "control"}
          tone={disabled ? "textDim" : "text"}
          centered
          numberOfLines={2}
        >
          {label}
        </Label>
      </Frame>
    </Touch>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: size.action,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  compact: { minHeight: size.target },
});
