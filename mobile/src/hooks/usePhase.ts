import { phaseOf, type Phase } from "@/lib/phase";
import { useSelect } from "./useRuntime";

export function usePhase(): Phase {
  const entitled = useSelect("device", (device) => device.entitled);
  const reviewed = useSelect("device", (device) => device.reviewedTripId);
  return useSelect("guidance", ({ trip, finishedTripId }) =>
    phaseOf({
      entitled,
      onTrip: trip !== null,
      summaryDue: finishedTripId !== null && finishedTripId !== reviewed,
    }),
  );
}
