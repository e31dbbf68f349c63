import type { FoundPlace } from "@elseway/shared";
import type { ReactElement, ReactNode } from "react";
import { CATEGORIES } from "@/data/wording";
import type { PlaceResults } from "@/hooks/usePlaceSearch";
import { useUnits } from "@/hooks/useUnits";
import { formatDistance } from "@/lib/units";
import { RowList } from "../RowList";
import { FailureMessage, StateMessage } from "../StateMessage";

interface PlaceListProps {
  results: PlaceResults;
  /** What to say when nothing was found. */
  nothing: { title: string; advice: string };
  onPick(place: FoundPlace): void;
  compact?: boolean;
}

/** Found places with their distances, or the loading, empty or failed state in their place. */
export function PlaceList({ results, nothing, onPick, compact }: PlaceListProps): ReactNode {
  const { places = [], error, loading, retry } = results;
  const units = useUnits();

  function message(): ReactElement {
    if (loading) return <StateMessage icon="loading" title="Searching" compact={compact} />;
    if (error) return <FailureMessage error={error} onRetry={retry} compact={compact} />;
    return <StateMessage icon="search" {...nothing} compact={compact} />;
  }

  return (
    <RowList
      // A new best match starts the list again from its top.
      key={places[0]?.id}
      items={error ? [] : places}
      empty={message()}
      rowOf={(place) => ({
        icon: CATEGORIES[place.category].icon,
        title: place.name,
        detail: [place.kind, place.address].filter(Boolean).join(" · "),
        note:
          place.distanceMeters === null ? undefined : formatDistance(place.distanceMeters, units),
        onPress: () => onPick(place),
      })}
    />
  );
}
