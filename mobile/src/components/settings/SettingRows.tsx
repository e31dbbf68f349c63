import { clamp } from "@elseway/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { useSelect } from "@/hooks/useRuntime";
import { useInk } from "@/hooks/useWorld";
import { useWorldSound } from "@/hooks/useWorldSound";
import { size, space } from "@/theme";
import type { IconName } from "@/worlds/types";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Label } from "../Label";
import { layout } from "../layout";
import { TapSurface } from "../TapSurface";

const VOLUME_STEPS = 5;

interface SwitchRowProps {
  setting: "voiceOn" | "worldSounds" | "avoidTolls" | "avoidHighways" | "analyticsOn";
  icon: IconName;
  title: string;
  detail?: string;
}

/** The whole row is the target; the switch is what a screen reader finds. */
export function SwitchRow({ setting, icon, title, detail }: SwitchRowProps): ReactNode {
  const { on, change } = useSelect("settings", (state) => ({
    on: state[setting],
    change: state.change,
  }));
  const ink = useInk();
  const toggle = (): void => change({ [setting]: !on });
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Label variant="name">{title}</Label>
        {detail && (
          <Label variant="caption" tone="textDim">
            {detail}
          </Label>
        )}
      </View>
      <TapSurface onTap={toggle} />
      <Switch
        aria-label={title}
        value={on}
        onValueChange={toggle}
        color={ink.accent}
        thumbColor={on ? ink.accent : ink.textDim}
        trackColor={{ true: `${ink.accent}66`, false: `${ink.textDim}55` }}
      />
    </View>
  );
}

export function VolumeRow(): ReactNode {
  const { volume, change } = useSelect("settings", ({ volume, change }) => ({ volume, change }));
  const ink = useInk();
  const play = useWorldSound();
  const level = Math.round(volume * VOLUME_STEPS);

  function nudge(by: number): void {
    change({ volume: clamp(level + by, 0, VOLUME_STEPS) / VOLUME_STEPS });
    play("sample");
  }

  return (
    <View style={[styles.row, styles.volume]}>
      <Icon name={level > 0 ? "sound" : "muted"} />
      <Label variant="name" style={layout.fill}>
        Volume
      </Label>
      <View style={styles.stepper}>
        <IconButton repeats icon="minus" label="Quieter" onPress={() => nudge(-1)} />
        <View
          accessible
          role="img"
          aria-label={`Volume ${Math.round(volume * 100)}%`}
          style={styles.meter}
        >
          {Array.from({ length: VOLUME_STEPS }, (_, step) => (
            <View
              key={step}
              style={{
                width: 7,
                height: 8 + 4 * step,
                backgroundColor: step < level ? ink.accent : `${ink.textDim}55`,
              }}
            />
          ))}
        </View>
        <IconButton repeats icon="plus" label="Louder" onPress={() => nudge(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.bar, flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, paddingVertical: space.sm },
  volume: { marginRight: -space.sm },
  stepper: { flexDirection: "row", alignItems: "center" },
  meter: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
});
