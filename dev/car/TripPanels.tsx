import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Banner } from "@/components/Banner";
import { Frame } from "@/components/Frame";
import { NextTab } from "@/components/guidance/NextTab";
import { SpeedLimit } from "@/components/guidance/SpeedLimit";
import { TripFigures } from "@/components/guidance/TripFigures";
import { TurnPanel } from "@/components/guidance/TurnPanel";
import { layout } from "@/components/layout";
import { Tag } from "@/components/Tag";
import { NOTICES } from "@/data/notices";
import { useSelect } from "@/hooks/useRuntime";
import type { CarGuidance } from "@/lib/car/screen";
import { space } from "@/theme";
import { MessagePanel, type Sender } from "./Panels";

/** The maneuver panel above, and the estimates or the End question below. */
export function TripCards({ question, send }: Sender & CarGuidance): ReactNode {
  return (
    <>
      <View>
        <TurnPanel />
        <NextTab />
      </View>
      {question ? (
        <MessagePanel message={question} send={send} />
      ) : (
        <Frame kind="panel" style={layout.panel}>
          <TripFigures />
        </Frame>
      )}
    </>
  );
}

export function TripOverMap({ notice, muted, overview, send }: Sender & CarGuidance): ReactNode {
  const speaking = useSelect("guidance", (state) => state.speaking);
  return (
    <View style={styles.overMap}>
      <View style={layout.stack}>
        <View style={[layout.row, styles.buttons]}>
          <ActionButton
            compact
            kind={muted ? "chosen" : "chip"}
            icon={muted ? "muted" : "sound"}
            label={muted ? "Unmute" : "Mute"}
            onPress={() => send({ kind: "mute" })}
          />
          <ActionButton
            compact
            kind={overview ? "chosen" : "chip"}
            icon={overview ? "locate" : "overview"}
            label={overview ? "Resume" : "Overview"}
            onPress={() => send({ kind: "overview" })}
          />
          <ActionButton
            compact
            kind="danger"
            label="End"
            onPress={() => send({ kind: "ask-end" })}
            style={styles.end}
          />
        </View>
        {notice && <Banner {...NOTICES[notice]} />}
      </View>
      <View style={[layout.stack, styles.corner]}>
        {speaking && <Tag text="Voice" />}
        <SpeedLimit />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overMap: { flex: 1, justifyContent: "space-between" },
  buttons: { justifyContent: "flex-end" },
  end: { minWidth: 3 * space.xxl },
  corner: { alignItems: "flex-start" },
});
