import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PlaceDetail } from "@/components/places/PlaceDetail";
import { Missing } from "@/components/shell/Missing";
import { usePlace } from "@/hooks/usePlaces";

export default function PlaceScreen(): ReactNode {
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  return place ? <PlaceDetail place={place} /> : <Missing what="place" />;
}
