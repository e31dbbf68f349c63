import type { Place } from "@elseway/shared";
import { useState, type ReactNode } from "react";
import { defaultLabel } from "@/lib/labels";
import type { SavedKind } from "@/lib/records";
import { IconButton } from "../IconButton";
import { Page } from "../Page";
import { SearchField, SearchResults } from "../search/PlaceSearch";
import { StateMessage } from "../StateMessage";

interface PlaceChooserProps {
  kind: SavedKind;
  onPick(place: Place): void;
  onCancel(): void;
}

/** The step of Place Edit that finds the place. */
export function PlaceChooser({ kind, onPick, onCancel }: PlaceChooserProps): ReactNode {
  const [text, setText] = useState("");
  const back = <IconButton icon="back" label="Back" onPress={onCancel} />;
  return (
    <Page header={<SearchField value={text} onChangeText={setText} leading={back} />}>
      <SearchResults text={text} onPick={onPick}>
        <StateMessage
          icon={kind}
          title={`Where is ${kind === "favourite" ? "it" : defaultLabel(kind)}?`}
          advice="Search for its address or name, then pick it from the list."
        />
      </SearchResults>
    </Page>
  );
}
