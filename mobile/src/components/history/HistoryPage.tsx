import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { DeleteQuestion, type Deletion } from "../DeleteQuestion";
import { Page } from "../Page";
import { PastSearches } from "../search/PastSearches";
import { Segments } from "../Segments";
import { StateMessage } from "../StateMessage";
import { TextLink } from "../TextLink";
import { TitleBar } from "../TitleBar";
import { PastTrips } from "./PastTrips";

const TABS = [
  { value: "trips", label: "Trips", icon: "flag" },
  { value: "searches", label: "Searches", icon: "search" },
] as const;

const WHAT_STAYS = "Your mileage and saved places stay.";

export function HistoryPage(): ReactNode {
  const { stores } = useRuntime();
  const [tab, setTab] = useState<"trips" | "searches">("trips");
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const hasTrips = useSelect("trips", ({ trips }) => trips.length > 0);
  const hasSearches = useSelect("places", ({ searches }) => searches.length > 0);

  /** Searches go last, since that also drops the places that nothing refers to any more. */
  function forget(matches: (item: { id: string }) => boolean): void {
    stores.trips.getState().forget(matches);
    stores.places.getState().forgetSearches(matches);
  }

  const askOne = (item: { id: string }, name: string): void =>
    setDeletion({
      title: "Delete from history?",
      text: `${name} will leave this list. ${WHAT_STAYS}`,
      run: () => forget(({ id }) => id === item.id),
    });
  const askAll = (): void =>
    setDeletion({
      title: "Clear all history?",
      text: `Every trip and search will be deleted. ${WHAT_STAYS}`,
      run: () => forget(() => true),
    });

  return (
    <Page
      header={
        <>
          <TitleBar title="History">
            {(hasTrips || hasSearches) && <TextLink label="Clear all" onPress={askAll} />}
          </TitleBar>
          <Segments label="Show" options={TABS} value={tab} onChange={setTab} />
        </>
      }
    >
      {tab === "trips" ? (
        <PastTrips onDelete={askOne} />
      ) : (
        <PastSearches
          onDelete={askOne}
          onRepeat={({ id }) => router.navigate(`/search?repeat=${id}`)}
          empty={
            <StateMessage
              icon="search"
              title="No searches yet"
              advice="The places you look up appear here."
            />
          }
        />
      )}
      <DeleteQuestion deletion={deletion} onClose={() => setDeletion(null)} />
    </Page>
  );
}
