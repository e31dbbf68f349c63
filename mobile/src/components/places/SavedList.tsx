import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGo } from "@/hooks/useGo";
import { useStoredPlaces } from "@/hooks/usePlaces";
import { useSelect } from "@/hooks/useRuntime";
import { defaultLabel } from "@/lib/labels";
import type { SavedPlace } from "@/lib/records";
import { space } from "@/theme";
import { DeleteQuestion, type Deletion } from "../DeleteQuestion";
import { layout } from "../layout";
import { ListRow, type ListRowProps } from "../ListRow";
import { RowList } from "../RowList";
import { Section } from "../Section";
import { StateMessage } from "../StateMessage";

export function deletionOf({ label }: SavedPlace, run: () => void): Deletion {
  return { title: "Delete this place?", text: `${label} will leave your saved places.`, run };
}

export function SavedList(): ReactNode {
  const { saved, unsave } = useSelect("places", ({ saved, unsave }) => ({ saved, unsave }));
  const places = useStoredPlaces();
  const go = useGo();
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const favourites = saved.filter(({ kind }) => kind === "favourite").reverse();

  function rowOf(entry: SavedPlace): ListRowProps {
    const { id, kind, label, placeId } = entry;
    const place = places.get(placeId);
    const edit = (): void => router.navigate(`/edit/${id}`);
    return {
      icon: kind,
      title: label,
      detail: place?.name === label ? place.address : place?.name,
      onPress: () => (place ? go.toPlace(place) : edit()),
      actions: [
        { icon: "edit", label: `Edit ${label}`, onPress: edit },
        {
          icon: "delete",
          label: `Delete ${label}`,
          onPress: () => setDeletion(deletionOf(entry, () => unsave(id))),
        },
      ],
    };
  }

  function shortcutRow(kind: "home" | "work"): ListRowProps {
    const entry = saved.find((one) => one.kind === kind);
    if (entry) return rowOf(entry);
    return {
      icon: kind,
      title: `Set ${defaultLabel(kind)}`,
      detail: "Get there with one tap from the map",
      onPress: () => router.navigate(`/edit/${kind}`),
    };
  }

  return (
    <>
      <RowList
        items={favourites}
        rowOf={rowOf}
        header={
          <View style={styles.header}>
            <View style={layout.stack}>
              <ListRow {...shortcutRow("home")} />
              <ListRow {...shortcutRow("work")} />
            </View>
            {favourites.length > 0 && <Section title="Favourites" />}
          </View>
        }
        empty={
          <StateMessage
            icon="favourite"
            title="No saved places yet"
            advice="Open any place and tap Save to keep it here."
            action={{ label: "Find a place", onPress: () => router.navigate("/search") }}
          />
        }
      />
      <DeleteQuestion deletion={deletion} onClose={() => setDeletion(null)} />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.xl } });
