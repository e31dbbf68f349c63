import { MAX_QUERY_LENGTH, type FoundPlace } from "@elseway/shared";
import type { ReactNode } from "react";
import { usePlaceSearch } from "@/hooks/usePlaceSearch";
import { TextField } from "../TextField";
import { PlaceList } from "./PlaceList";

const NOTHING = {
  title: "Nothing found",
  advice: "Check the spelling, or try a street or a kind of place.",
};

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
  leading?: ReactNode;
}

export function SearchField(field: SearchFieldProps): ReactNode {
  return (
    <TextField
      {...field}
      label="Search"
      placeholder="Place or address"
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCorrect={false}
      autoComplete="off"
      autoFocus
    />
  );
}

interface SearchResultsProps {
  text: string;
  onPick(place: FoundPlace): void;
  /** Shown until the text is long enough to search for. */
  children: ReactNode;
}

export function SearchResults({ text, onPick, children }: SearchResultsProps): ReactNode {
  const results = usePlaceSearch(text);
  return results ? <PlaceList results={results} nothing={NOTHING} onPick={onPick} /> : children;
}
