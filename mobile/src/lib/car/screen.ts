import type { Place, RouteOption, Units } from "@elseway/shared";
import type { IconName } from "@/worlds/types";
import type { GuidanceNotice, GuidanceProgress } from "../guidance/view";

/** What the driver can ask for on the dashboard. */
export type CarIntent =
  | { kind: "choose-place"; place: Place }
  | { kind: "choose-route" | "go"; routeId: string }
  | { kind: "back" | "retry" | "accept-safety" | "mute" | "overview" | "ask-end" | "end" };

export interface CarAction {
  label: string;
  intent: CarIntent;
}

export interface CarMessage {
  icon: IconName | "loading";
  title: string;
  advice: string;
  action?: CarAction;
  /** The label of the button that leaves the message. Without one, it stays while it is true. */
  backLabel?: string;
}

export const CAR_ROW_ICONS = ["home", "work", "history", "favourite"] as const satisfies IconName[];

export interface CarRow {
  icon: (typeof CAR_ROW_ICONS)[number];
  title: string;
  detail: string;
  place: Place;
}

export interface CarSection {
  title: string;
  /** Never empty. */
  rows: CarRow[];
}

export interface CarPreview {
  kind: "preview";
  destination: Place;
  routes: RouteOption[];
  chosen: RouteOption;
}

export interface CarGuidance {
  kind: "guidance";
  tripId: string;
  destination: Place;
  route: RouteOption;
  progress: GuidanceProgress;
  notice: GuidanceNotice | null;
  /** Asks whether to end the trip. */
  question: Required<CarMessage> | null;
  muted: boolean;
  overview: boolean;
}

export type CarScreen =
  | { kind: "message"; message: CarMessage }
  | { kind: "destinations"; sections: CarSection[] }
  | CarPreview
  | CarGuidance;

/** Everything that a dashboard shows at one moment. */
export interface CarView {
  worldId: string;
  units: Units;
  screen: CarScreen;
}
