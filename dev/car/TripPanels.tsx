import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Banner } from "@/components/Banner";
import { Frame } from "@/components/Frame";
import { NextTab } from "@/components/guidance/NextTab";
import { SpeedLimit } from "@/components/guidance/SpeedLimit";
import { TripFigures } from "@/components/guidance/TripFigures";
import { TurnPanel } from "@/components/guidance/TurnPanel";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { layout } from "@/components/layout";
import { NOTICES } from "@/data/notices";
import type { CarGuidance } from "@/lib/car/screen";
import { space } from "@/theme";
import { MessagePanel, type Sender } from "./Panels";
import type { Heard } from "./standInCar";

/** A caption lasts by distance, so that it keeps pace with the simulator at any speed. */
const CAPTION_METERS = 50;

/** The maneuver panel above, and the estimates or the End question below. */
export function TripCards({ question, notice, send }: Sender & CarGuidance): ReactNode {
  return (
    <>
      <View>
        <TurnPanel />
        <NextTab />
      </View>
      {question ? (
        <MessagePanel message={question} send={send} />
      ) : (
        <View style={layout.stack}>
          {notice && <Banner {...NOTICES[notice]} />}
          <Frame kind="panel" style={layout.panel}>
            <TripFigures />
          </Frame>
        </View>
      )}
    </>
  );
}

export function TripOverMap({
  heard,
  progress,
  muted,
  overview,
  send,
}: Sender & CarGuidance & { heard: Heard | null }): ReactNode {
  const caption =
    heard && !muted && progress.drivenMeters - heard.atMeters < CAPTION_METERS && heard.text;
  return (
    <View style={styles.overMap}>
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
      <View style={[layout.row, styles.foot]}>
        <SpeedLimit />
        {caption && (
          <Frame kind="chip" testID="car-voice" style={styles.caption}>
            <Icon name="sound" size={18} />
            <Label variant="address" numberOfLines={2}>
              {caption}
            </Label>
          </Frame>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overMap: { flex: 1, justifyContent: "space-between" },
  buttons: { justifyContent: "flex-end" },
  end: { minWidth: 3 * space.xxl },
  foot: { alignItems: "flex-end", justifyContent: "space-between", marginBottom: space.xl },
  caption: {
    ...layout.row,
    flexShrink: 1,
    minHeight: 38,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
