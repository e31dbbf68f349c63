import type { ReactNode } from "react";
import { Text } from "react-native";
import { useStore } from "zustand";
import type { LocationAccess } from "@/lib/fix";
import type { Rig } from "../rig";
import type { Simulator } from "../simulator";
import { ControlGroup, Pill, PillRow, shellText } from "./parts";

const MULTIPLIERS = [1, 2, 4, 16];
const PERMISSIONS = {
  always: "Always",
  "while-in-use": "In use",
  denied: "Denied",
  unasked: "Never asked",
} as const;

interface SimulatorProps {
  rig: Rig;
  simulator: Simulator;
}

export function DriveControls({ rig, simulator }: SimulatorProps): ReactNode {
  const { multiplier, paused, standing, wrongTurn } = useStore(simulator.controls);
  const onTrip = useStore(rig.runtime.stores.guidance, ({ trip }) => trip !== null);
  const set = simulator.controls.setState;
  const straying = wrongTurn === "searching" || wrongTurn === "taking";
  return (
    <ControlGroup title="Trip">
      <PillRow label="Speed">
        {MULTIPLIERS.map((times) => (
          <Pill
            key={times}
            label={`${times}×`}
            on={times === multiplier}
            onPress={() => set({ multiplier: times })}
          />
        ))}
        <Pill label="Pause" on={paused} onPress={() => set({ paused: !paused })} />
      </PillRow>
      <PillRow label="Driver">
        <Pill
          label="Wrong turn"
          on={straying}
          disabled={!onTrip}
          onPress={simulator.takeWrongTurn}
        />
        <Pill label="Stand still" on={standing} onPress={() => set({ standing: !standing })} />
      </PillRow>
      {wrongTurn === "unavailable" && (
        <Text style={shellText.dim}>No side street here. Try again further on.</Text>
      )}
    </ControlGroup>
  );
}

export function LocationControls({ rig, simulator }: SimulatorProps): ReactNode {
  const { weakSignal, useDevice, access } = useStore(simulator.controls);
  const placing = useStore(rig.panel, (state) => state.placing);
  const set = simulator.controls.setState;
  const setAccess = (change: Partial<LocationAccess>): void =>
    set({ access: { ...access, ...change } });
  return (
    <ControlGroup title="Location">
      <PillRow label="Position">
        <Pill
          label={placing ? "Tap the map" : "Put me here"}
          on={placing}
          onPress={() => rig.panel.setState({ placing: !placing })}
        />
        <Pill label="Real position" on={useDevice} onPress={() => set({ useDevice: !useDevice })} />
      </PillRow>
      <PillRow label="Access">
        {(Object.keys(PERMISSIONS) as (keyof typeof PERMISSIONS)[]).map((permission) => (
          <Pill
            key={permission}
            label={PERMISSIONS[permission]}
            on={access.permission === permission}
            onPress={() => setAccess({ permission, canAskAgain: true })}
          />
        ))}
      </PillRow>
      <PillRow label="GPS">
        <Pill
          label="Weak signal"
          on={weakSignal}
          onPress={() => set({ weakSignal: !weakSignal })}
        />
        <Pill
          label="Approximate"
          on={!access.precise}
          onPress={() => setAccess({ precise: !access.precise })}
        />
        <Pill
          label="Off"
          on={!access.switchedOn}
          onPress={() => setAccess({ switchedOn: !access.switchedOn })}
        />
      </PillRow>
    </ControlGroup>
  );
}
