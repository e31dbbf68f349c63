import { metersBetween, type Place } from "@elseway/shared";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CATEGORIES } from "@/data/wording";
import { useGo } from "@/hooks/useGo";
import { usePlace, usePlaceCamera } from "@/hooks/usePlaces";
import { usePosition } from "@/hooks/usePosition";
import { useSelect } from "@/hooks/useRuntime";
import { useUnits } from "@/hooks/useUnits";
import { defaultLabel } from "@/lib/labels";
import type { SavedKind } from "@/lib/records";
import { formatDistance } from "@/lib/units";
import { space } from "@/theme";
import { ActionButton } from "../ActionButton";
import { Icon } from "../Icon";
import { Label } from "../Label";
import { layout } from "../layout";
import { MapScreen } from "../map/MapScreen";
import { Question } from "../Question";
import { BackButton } from "../TitleBar";
import { PanelScroll } from "../PanelScroll";

const KEEP_WORDS: Record<SavedKind, { offer: string; short: string; done: string }> = {
  favourite: { offer: "Save", short: "Save", done: "Saved" },
  home: { offer: "Set as Home", short: "Home", done: "Home" },
  work: { offer: "Set as Work", short: "Work", done: "Work" },
};

/** Saves the place as one kind, and opens Place Edit once it is. Replacing Home or Work asks first. */
function KeepButton({ place, kind }: { place: Place; kind: SavedKind }): ReactNode {
  const { saved, save } = useSelect("places", ({ saved, save }) => ({ saved, save }));
  const [asking, setAsking] = useState(false);
  const ofKind = saved.filter((entry) => entry.kind === kind);
  const kept = ofKind.find((entry) => entry.placeId === place.id);
  const replaced = usePlace(kind === "favourite" ? undefined : ofKind[0]?.placeId);
  const { offer, short, done } = KEEP_WORDS[kind];

  function keep(): void {
    setAsking(false);
    save(place, kind, defaultLabel(kind, place.name));
  }

  function press(): void {
    if (kept) router.navigate(`/edit/${kept.id}`);
    else if (replaced) setAsking(true);
    else keep();
  }

  return (
    <>
      <ActionButton
        compact
        kind={kept ? "chosen" : "button"}
        icon={kept ? "check" : kind}
        label={kept ? done : short}
        spokenLabel={kept ? `${done}. Edit` : offer}
        onPress={press}
        style={layout.grow}
      />
      {asking && (
        <Question
          icon={kind}
          title={`Replace ${short}?`}
          text={`${short} is set to ${replaced?.name}.`}
          confirm={{ label: "Replace", onPress: keep }}
          cancel={{ label: "Cancel", onPress: () => setAsking(false) }}
        />
      )}
    </>
  );
}

export function PlaceDetail({ place }: { place: Place }): ReactNode {
  const go = useGo();
  const here = usePosition(20);
  const units = useUnits();
  const { label, icon } = CATEGORIES[place.category];
  const distance = here && formatDistance(metersBetween(here, place), units);

  return (
    <MapScreen
      map={{ camera: usePlaceCamera(place), destination: place }}
      top={<BackButton framed />}
    >
      <PanelScroll contentStyle={styles.heading}>
        <Icon name={icon} size={38} />
        <View style={styles.words}>
          <View style={layout.row}>
            <Label variant="kicker" tone="accent" style={layout.fill}>
              {place.kind ?? label}
            </Label>
            {distance && (
              <Label variant="control" tone="accent">
                {distance} away
              </Label>
            )}
          </View>
          <Label role="heading" variant={place.name.length > 22 ? "headline" : "street"}>
            {place.name}
          </Label>
          {place.address !== "" && (
            <Label variant="address" tone="textDim">
              {place.address}
            </Label>
          )}
        </View>
      </PanelScroll>
      <ActionButton
        kind="primary"
        icon="directions"
        label="Directions"
        onPress={() => go.toRoutes(place)}
      />
      <View style={layout.row}>
        <KeepButton place={place} kind="favourite" />
        <KeepButton place={place} kind="home" />
        <KeepButton place={place} kind="work" />
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.xs },
  words: { flex: 1, gap: 2 },
});
