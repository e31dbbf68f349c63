import { metersBetween } from "@elseway/shared";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { useStoredPlaces } from "@/hooks/usePlaces";
import { usePosition } from "@/hooks/usePosition";
import { useSelect } from "@/hooks/useRuntime";
import { useUnits } from "@/hooks/useUnits";
import type { SearchEntry } from "@/lib/records";
import { formatDistance } from "@/lib/units";
import type { ListRowProps } from "../ListRow";
import { RowList } from "../RowList";

interface PastSearchesProps {
  limit?: number;
  header?: ReactElement;
  empty: ReactElement;
  /** A search that led to no place was tapped. */
  onRepeat(entry: SearchEntry): void;
  /** Gives each row a Delete button in place of its distance. */
  onDelete?(entry: SearchEntry, title: string): void;
}

/** Newest first. */
export function PastSearches({
  limit = Infinity,
  header,
  empty,
  onRepeat,
  onDelete,
}: PastSearchesProps): ReactNode {
  const searches = useSelect("places", (state) => state.searches);
  const items = useMemo(() => searches.slice(-limit).reverse(), [searches, limit]);
  const places = useStoredPlaces();
  const here = usePosition(50);
  const units = useUnits();
  const go = useGo();

  function rowOf(entry: SearchEntry): ListRowProps {
    const place = places.get(entry.placeId);
    const title = place?.name ?? entry.query;
    return {
      icon: place ? "history" : "search",
      title,
      detail: place?.address,
      note:
        place && here && !onDelete ? formatDistance(metersBetween(here, place), units) : undefined,
      onPress: () => (place ? go.toPlace(place) : onRepeat(entry)),
      actions: onDelete && [
        { icon: "delete", label: `Delete ${title}`, onPress: () => onDelete(entry, title) },
      ],
    };
  }

  return (
    <RowList
      items={items}
      rowOf={rowOf}
      header={items.length > 0 ? header : undefined}
      empty={empty}
    />
  );
}
