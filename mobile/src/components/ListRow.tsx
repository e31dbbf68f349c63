import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/theme";
import type { IconName } from "@/worlds/types";
import type { Action } from "./ActionButton";
import { Frame } from "./Frame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Label } from "./Label";
import { layout } from "./layout";
import { Touch } from "./Touch";

export interface ListRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** A short figure at the end, such as a distance. */
  note?: string;
  onPress(): void;
  /** Buttons beside the row, each a target of its own. */
  actions?: Required<Action>[];
}

/** The one row that every list is made of. */
export function ListRow({ icon, title, detail, note, onPress, actions }: ListRowProps): ReactNode {
  return (
    <Frame kind="row" style={styles.row}>
      <Touch
        label={[title, detail, note].filter(Boolean).join(", ")}
        onPress={onPress}
        style={[styles.main, actions && styles.beforeActions]}
      >
        <Icon name={icon} size={26} />
        <View style={layout.fill}>
          <Label variant="name" numberOfLines={2}>
            {title}
          </Label>
          {!!detail && (
            <Label variant="address" tone="textDim" numberOfLines={2}>
              {detail}
            </Label>
          )}
        </View>
        {!!note && (
          <Label variant="control" tone="accent" style={styles.note}>
            {note}
          </Label>
        )}
      </Touch>
      {actions?.map((action) => (
        <IconButton key={action.icon} {...action} />
      ))}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: 10,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  beforeActions: { paddingRight: 0 },
  note: { flexShrink: 0 },
});
