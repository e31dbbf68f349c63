import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RoutePlanner } from "@/components/routes/RoutePlanner";
import { Missing } from "@/components/shell/Missing";
import { usePlace } from "@/hooks/usePlaces";

export default function RoutePreviewScreen(): ReactNode {
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  return place ? <RoutePlanner destination={place} /> : <Missing what="place" />;
}
