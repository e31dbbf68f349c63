import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { FIRST_SCREEN } from "@/hooks/useGo";
import { usePhase } from "@/hooks/usePhase";

export default function NotFoundScreen(): ReactNode {
  return <Redirect href={FIRST_SCREEN[usePhase()]} />;
}
