import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { size } from "@/theme";
import type { Action } from "./ActionButton";
import { Frame } from "./Frame";
import { Icon } from "./Icon";
import { Touch } from "./Touch";

interface IconButtonProps extends Required<Action> {
  /** Stands on its own, as over the map, and not inside another frame. */
  framed?: boolean;
  repeats?: boolean;
}

export function IconButton({ icon, framed, ...touch }: IconButtonProps): ReactNode {
  const picture = <Icon name={icon} />;
  return (
    <Touch {...touch} style={styles.box}>
      {framed ? (
        <Frame kind="control" style={styles.box}>
          {picture}
        </Frame>
      ) : (
        picture
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  box: { width: size.target, height: size.target, alignItems: "center", justifyContent: "center" },
});
