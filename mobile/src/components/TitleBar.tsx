import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useGo } from "@/hooks/useGo";
import { size, space, type TypeVariant } from "@/theme";
import { Frame } from "./Frame";
import { IconButton } from "./IconButton";
import { Label } from "./Label";
import { layout } from "./layout";

export function BackButton({ framed }: { framed?: boolean }): ReactNode {
  return <IconButton icon="back" label="Back" framed={framed} onPress={useGo().back} />;
}

interface TitleBarProps {
  title: string;
  variant?: TypeVariant;
  /** At the right end. */
  children?: ReactNode;
}

export function TitleBar({ title, variant = "title", children }: TitleBarProps): ReactNode {
  return (
    <Frame kind="bar" style={styles.bar}>
      <BackButton />
      <Label role="heading" variant={variant} numberOfLines={1} style={layout.fill}>
        {title}
      </Label>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.bar,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 6,
    paddingRight: space.sm,
  },
});
