import type { Place } from "@elseway/shared";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { Page } from "@/components/Page";
import { PastSearches } from "@/components/search/PastSearches";
import { SearchField, SearchResults } from "@/components/search/PlaceSearch";
import { Section } from "@/components/Section";
import { StateMessage } from "@/components/StateMessage";
import { BackButton } from "@/components/TitleBar";
import { useGo } from "@/hooks/useGo";
import { useRuntime } from "@/hooks/useRuntime";
import { isSearchable, tidyText } from "@/lib/labels";

const RECENT_COUNT = 12;

export default function SearchScreen(): ReactNode {
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  const { searches, recordSearch } = useRuntime().stores.places.getState();
  const [text, setText] = useState(() => searches.find(({ id }) => id === repeat)?.query ?? "");
  const go = useGo();
  const query = tidyText(text);

  function submit(): void {
    if (isSearchable(query)) recordSearch(query, null);
  }

  function pick(place: Place): void {
    recordSearch(query, place);
    go.toPlace(place);
  }

  return (
    <Page
      header={
        <SearchField
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          leading={<BackButton />}
        />
      }
    >
      <SearchResults text={text} onPick={pick}>
        <PastSearches
          limit={RECENT_COUNT}
          header={<Section title="Recent" />}
          onRepeat={(entry) => setText(entry.query)}
          empty={
            <StateMessage
              icon="search"
              title="Where to?"
              advice="Type a name, an address, or a kind of place such as pharmacy."
            />
          }
        />
      </SearchResults>
    </Page>
  );
}
