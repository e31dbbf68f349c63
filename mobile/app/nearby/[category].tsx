import { nearbyCategorySchema } from "@elseway/shared";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NearbyMap } from "@/components/search/NearbyMap";
import { Missing } from "@/components/shell/Missing";

export default function NearbyScreen(): ReactNode {
  const category = nearbyCategorySchema.safeParse(useLocalSearchParams().category).data;
  return category ? <NearbyMap category={category} /> : <Missing what="category" />;
}
