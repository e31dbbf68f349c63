import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useInk } from "@/hooks/useWorld";

export function Spinner({ large }: { large?: boolean }): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={useInk().accent}
      size={large ? "large" : "small"}
    />
  );
}
