import type { FoundPlace } from "@elseway/shared";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import { isSearchable, tidyText } from "@/lib/labels";
import { usePosition } from "./usePosition";
import { useRuntime } from "./useRuntime";

const DEBOUNCE_MS = 300;

export interface PlaceResults {
  /** Undefined until there is an answer. */
  places: FoundPlace[] | undefined;
  error: unknown;
  loading: boolean;
  retry(): void;
}

/** Results for typed text, or null while it is too short. Each reply belongs to its own text. */
export function usePlaceSearch(text: string): PlaceResults | null {
  const { api } = useRuntime().services;
  const near = usePosition(500);
  const typed = tidyText(text);
  const [query] = useDebounce(typed, DEBOUNCE_MS);
  const enabled = isSearchable(query);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["search", query, near],
    queryFn: ({ signal }) => (enabled ? api.search(query, near, signal) : []),
    placeholderData: keepPreviousData,
  });
  if (!isSearchable(typed)) return null;
  return { places: data, error, loading: isFetching || typed !== query, retry: () => refetch() };
}
