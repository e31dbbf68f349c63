import type { Step } from "@elseway/shared";
import { useMemo, type ReactNode } from "react";
import { useInk, useWorld } from "@/hooks/useWorld";
import { maneuverShape, type ArrowShape } from "@/worlds/arrowShapes";
import type { ArrowVariant } from "@/worlds/types";
import { Drawing } from "../Drawing";

const BOX = 100;

interface ArrowProps {
  variant: ArrowVariant;
  size: number;
}

export function Arrow({ shape, variant, size }: ArrowProps & { shape: ArrowShape }): ReactNode {
  const world = useWorld();
  const ink = useInk();
  const markup = useMemo(() => world.arrow(shape, variant, ink), [world, shape, variant, ink]);
  return <Drawing markup={markup} width={BOX} height={BOX} bleed={10} scale={size / BOX} />;
}

export function ManeuverArrow({ step, ...arrow }: ArrowProps & { step: Step }): ReactNode {
  return <Arrow shape={useMemo(() => maneuverShape(step), [step])} {...arrow} />;
}
