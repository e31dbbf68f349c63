import { useMemo, type ReactNode } from "react";
import { useInk, useWorld } from "@/hooks/useWorld";
import type { IconName } from "@/worlds/types";
import { Drawing } from "./Drawing";

const BOX = 24;

export function Icon({ name, size = 22 }: { name: IconName; size?: number }): ReactNode {
  const world = useWorld();
  const ink = useInk();
  const markup = useMemo(() => world.icon(name, ink), [world, name, ink]);
  return <Drawing markup={markup} width={BOX} height={BOX} bleed={3} scale={size / BOX} />;
}
