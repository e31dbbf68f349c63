import type { Place } from "@elseway/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MODE_LABELS, TRIP_STATE_LABELS } from "@/data/wording";
import { usePlace, usePlaceCamera } from "@/hooks/usePlaces";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { useUnits } from "@/hooks/useUnits";
import { compassPointOf } from "@/lib/guidance/wording";
import { defaultLabel } from "@/lib/labels";
import type { Trip } from "@/lib/records";
import { distanceOf, durationOf, formatDistance } from "@/lib/units";
import { space } from "@/theme";
import { ActionButton } from "../ActionButton";
import { Banner } from "../Banner";
import { Entrance } from "../Entrance";
import { Figure } from "../Figure";
import { Frame } from "../Frame";
import { Icon } from "../Icon";
import { Label } from "../Label";
import { layout } from "../layout";
import { MapScreen } from "../map/MapScreen";
import { Missing } from "../shell/Missing";
import { Reward } from "./Reward";
import { PanelScroll } from "../PanelScroll";

interface SummaryProps {
  /** The trip has just finished, as opposed to being reopened from History. */
  fresh: boolean;
  onDone(): void;
}

function SaveDestination({ place }: { place: Place }): ReactNode {
  const { kept, save } = useSelect("places", ({ saved, save }) => ({
    kept: saved.some(({ placeId }) => placeId === place.id),
    save,
  }));
  return (
    <ActionButton
      icon={kept ? "check" : "favourite"}
      label={kept ? "Saved" : "Save destination"}
      disabled={kept}
      onPress={() => save(place, "favourite", defaultLabel("favourite", place.name))}
      style={styles.save}
    />
  );
}

/** Says where the pin is when the road ends short of it. */
function LastLegBanner(): ReactNode {
  const leg = useSelect("guidance", ({ lastLeg }) => lastLeg);
  const units = useUnits();
  if (!leg) return null;
  const way = `${formatDistance(leg.meters, units)} ${compassPointOf(leg.bearing)}`;
  return <Banner icon="walk" text={`Your destination is ${way} of the road.`} />;
}

/** A trip keeps its figures and its reward even if its place could not be read. */
function Summary({ trip, fresh, onDone }: SummaryProps & { trip: Trip }): ReactNode {
  const place = usePlace(trip.destPlaceId);
  const { clockText } = useRuntime();
  const startMs = Date.parse(trip.startedAt);
  const endMs = Date.parse(trip.endedAt ?? trip.startedAt);
  const heading = (
    <Frame kind="turn" style={styles.heading}>
      <Icon name={trip.state === "abandoned" ? trip.mode : "flag"} size={48} />
      <View style={layout.fill}>
        <Label variant="kicker" tone="accent">
          {MODE_LABELS[trip.mode]} · {clockText.formatDate(startMs)}
        </Label>
        <Label role="heading" variant="title">
          {TRIP_STATE_LABELS[trip.state]}
        </Label>
        <Label variant="headline" numberOfLines={2}>
          {place?.name}
        </Label>
      </View>
    </Frame>
  );

  return (
    <MapScreen
      map={{ camera: usePlaceCamera(place), destination: place }}
      top={heading}
      banner={fresh && <LastLegBanner />}
    >
      <PanelScroll contentStyle={styles.body}>
        <Entrance style={layout.row}>
          <Figure caption="Distance" parts={[distanceOf(trip.drivenMeters, useUnits())]} />
          <Figure caption="Duration" parts={durationOf((endMs - startMs) / 1000)} />
        </Entrance>
        <Entrance order={1}>
          <Reward trip={trip} fresh={fresh} />
        </Entrance>
      </PanelScroll>
      <Entrance order={2} style={layout.row}>
        {place && <SaveDestination place={place} />}
        <ActionButton kind="primary" label="Done" onPress={onDone} style={layout.fill} />
      </Entrance>
    </MapScreen>
  );
}

/** Only shows a trip: the credit was made when it closed. */
export function TripSummary({
  tripId,
  ...summary
}: SummaryProps & { tripId: string | null }): ReactNode {
  const trip = useSelect("trips", ({ trips }) => trips.find(({ id }) => id === tripId));
  if (!trip) return <Missing what="trip" onBack={summary.onDone} />;
  return <Summary trip={trip} {...summary} />;
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 108,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  body: { gap: space.md },
  save: { flex: 1.6 },
});
