import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/theme";
import type { IconName } from "@/worlds/types";
import { Frame } from "./Frame";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";
import { Touch } from "./Touch";

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among a few, side by side. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={layout.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        const icon = option.icon ?? (chosen ? "check" : undefined);
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={layout.fill}
          >
            <Frame kind={chosen ? "chosen" : "button"} style={styles.segment}>
              {icon && <Icon name={icon} size={option.icon ? 20 : 16} />}
              <Label variant="control" numberOfLines={1}>
                {option.label}
              </Label>
            </Frame>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.xs,
  },
});
