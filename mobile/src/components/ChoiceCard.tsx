import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Frame } from "./Frame";
import { Touch } from "./Touch";

interface ChoiceCardProps {
  label: string;
  chosen: boolean;
  onPress(): void;
  children: ReactNode;
}

/** One of several full-width options, such as a route or a plan. */
export function ChoiceCard({ chosen, children, ...touch }: ChoiceCardProps): ReactNode {
  return (
    <Touch role="radio" aria-checked={chosen} {...touch}>
      <Frame kind={chosen ? "chosen" : "row"} style={styles.card}>
        {children}
      </Frame>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 58,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
});
