import type { ReactNode } from "react";
import { View } from "react-native";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { useViewport } from "@/hooks/useViewport";
import { ActionButton } from "../ActionButton";
import { layout } from "../layout";
import { EndButton } from "./EndButton";
import { TripFigures } from "./TripFigures";

interface TripControlsProps {
  overview: boolean;
  onToggleOverview(): void;
}

/** The trip card. After a stop near the destination, an offer to finish replaces its figures. */
export function TripControls({ overview, onToggleOverview }: TripControlsProps): ReactNode {
  const { guidance } = useRuntime();
  const muted = useSelect("guidance", (state) => state.muted);
  const offerEnd = useSelect("guidance", ({ progress }) => progress?.offerEnd);
  const { narrow } = useViewport();
  return (
    <>
      {offerEnd ? (
        <ActionButton
          compact
          kind="primary"
          icon="flag"
          label="Finish here"
          onPress={guidance.end}
        />
      ) : (
        <TripFigures />
      )}
      <View style={layout.row}>
        <ActionButton
          compact
          kind={muted ? "chosen" : "button"}
          icon={narrow ? undefined : muted ? "muted" : "sound"}
          label={muted ? "Unmute" : "Mute"}
          onPress={() => guidance.setMuted(!muted)}
          style={layout.grow}
        />
        <ActionButton
          compact
          kind={overview ? "chosen" : "button"}
          icon={narrow ? undefined : overview ? "locate" : "overview"}
          label={overview ? "Resume" : "Overview"}
          onPress={onToggleOverview}
          style={layout.grow}
        />
        <EndButton />
      </View>
    </>
  );
}
