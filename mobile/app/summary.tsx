import type { ReactNode } from "react";
import { TripSummary } from "@/components/summary/TripSummary";
import { useBackButton } from "@/hooks/useBackButton";
import { useRuntime, useSelect } from "@/hooks/useRuntime";

export default function SummaryScreen(): ReactNode {
  const { device } = useRuntime().stores;
  const tripId = useSelect("guidance", ({ finishedTripId }) => finishedTripId);
  const done = (): void => device.setState({ reviewedTripId: tripId });
  useBackButton(true, done);
  return <TripSummary fresh tripId={tripId} onDone={done} />;
}
