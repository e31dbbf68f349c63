import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TripSummary } from "@/components/summary/TripSummary";
import { useGo } from "@/hooks/useGo";

export default function PastTripScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TripSummary fresh={false} tripId={id} onDone={useGo().back} />;
}
