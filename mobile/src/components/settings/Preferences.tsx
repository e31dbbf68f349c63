import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { useSelect } from "@/hooks/useRuntime";
import { space } from "@/theme";
import { Frame } from "../Frame";
import { Section } from "../Section";
import { Segments } from "../Segments";
import { SwitchRow, VolumeRow } from "./SettingRows";

const UNITS = [
  { value: "auto", label: "Auto" },
  { value: "km", label: "km" },
  { value: "mi", label: "mi" },
] as const;

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Frame kind="row" style={styles.group}>
        {children}
      </Frame>
    </Section>
  );
}

export function Preferences(): ReactNode {
  const { units, change } = useSelect("settings", ({ units, change }) => ({ units, change }));
  return (
    <>
      <Group title="Sound">
        <SwitchRow setting="voiceOn" icon="directions" title="Voice guidance" />
        <Divider />
        <SwitchRow setting="worldSounds" icon="worlds" title="World sounds" />
        <Divider />
        <VolumeRow />
      </Group>
      <Group title="Driving">
        <SwitchRow setting="avoidTolls" icon="toll" title="Avoid tolls" />
        <Divider />
        <SwitchRow setting="avoidHighways" icon="highway" title="Avoid highways" />
      </Group>
      <Section title="Units">
        <Segments
          label="Units"
          options={UNITS}
          value={units}
          onChange={(chosen) => change({ units: chosen })}
        />
      </Section>
      <Group title="Privacy">
        <SwitchRow
          setting="analyticsOn"
          icon="lock"
          title="Share crash reports"
          detail="Never with a place, search or position"
        />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
