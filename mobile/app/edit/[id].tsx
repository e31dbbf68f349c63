import { useLocalSearchParams } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { PlaceEditor } from "@/components/places/PlaceEditor";
import { Missing } from "@/components/shell/Missing";
import { useRuntime } from "@/hooks/useRuntime";

/** `id` is a saved place's, or "home" or "work". */
export default function PlaceEditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { places } = useRuntime().stores;
  // Read once, so that the form stays up while it closes after a deletion.
  const entry = useMemo(
    () => places.getState().saved.find((one) => one.id === id || one.kind === id),
    [places, id],
  );
  const kind = id === "home" || id === "work" ? id : entry?.kind;
  return kind ? <PlaceEditor key={id} kind={kind} entry={entry} /> : <Missing what="saved place" />;
}
