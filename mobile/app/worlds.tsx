import { Redirect } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { WorldPicker } from "@/components/worlds/WorldPicker";
import { FIRST_SCREEN } from "@/hooks/useGo";
import { usePhase } from "@/hooks/usePhase";

/** The picker lies over a map. With none under it, as after a reload, the map takes its place. */
export default function WorldsScreen(): ReactNode {
  const alone = useNavigationState(({ routes }) => routes[0].name === "worlds");
  const phase = usePhase();
  return alone ? <Redirect href={FIRST_SCREEN[phase]} /> : <WorldPicker />;
}
