import { settingsSchema, type Settings } from "@/lib/records";
import { createPersistedStore, type PersistedStore, type StoreContext } from "./persisted";

interface SettingsActions {
  change(change: Partial<Settings>): void;
}

export type SettingsState = Settings & SettingsActions;

const DEFAULT_SETTINGS: Settings = {
  worldId: "afterglow",
  units: "auto",
  voiceOn: true,
  volume: 1,
  worldSounds: true,
  avoidTolls: false,
  avoidHighways: false,
  analyticsOn: true,
  safetyAcknowledged: false,
  backgroundAsked: false,
};

export function createSettingsStore(context: StoreContext): PersistedStore<SettingsState> {
  return createPersistedStore<Settings, SettingsActions>(context, {
    name: "settings",
    version: 1,
    schema: settingsSchema,
    initial: DEFAULT_SETTINGS,
    actions: (set) => ({ change: set }),
  });
}
