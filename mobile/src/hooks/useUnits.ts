import type { Units } from "@elseway/shared";
import { resolveUnits } from "@/lib/units";
import { useRuntime, useSelect } from "./useRuntime";

export function useUnits(): Units {
  const { locale } = useRuntime().services;
  return useSelect("settings", ({ units }) => resolveUnits(units, locale));
}
