import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { useStoredPlaces } from "@/hooks/usePlaces";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { useUnits } from "@/hooks/useUnits";
import type { Trip } from "@/lib/records";
import { formatDistance } from "@/lib/units";
import type { ListRowProps } from "../ListRow";
import { RowList } from "../RowList";
import { StateMessage } from "../StateMessage";

/** Newest first. */
export function PastTrips({ onDelete }: { onDelete(trip: Trip, title: string): void }): ReactNode {
  const { clockText } = useRuntime();
  const trips = useSelect("trips", (state) => state.trips);
  const items = useMemo(() => trips.filter(({ endedAt }) => endedAt).reverse(), [trips]);
  const places = useStoredPlaces();
  const units = useUnits();

  function rowOf(trip: Trip): ListRowProps {
    const title = places.get(trip.destPlaceId)?.name ?? "Trip";
    return {
      icon: trip.mode,
      title,
      detail: `${clockText.formatDate(Date.parse(trip.startedAt))} · ${formatDistance(trip.drivenMeters, units)}`,
      note: trip.mileageEarned > 0 ? `+${trip.mileageEarned}` : undefined,
      onPress: () => router.navigate(`/trip/${trip.id}`),
      actions: [{ icon: "delete", label: `Delete ${title}`, onPress: () => onDelete(trip, title) }],
    };
  }

  return (
    <RowList
      items={items}
      rowOf={rowOf}
      empty={
        <StateMessage
          icon="flag"
          title="No trips yet"
          advice="Each trip you finish appears here, with the mileage it earned."
          action={{ label: "Plan a trip", onPress: () => router.navigate("/search") }}
        />
      }
    />
  );
}
