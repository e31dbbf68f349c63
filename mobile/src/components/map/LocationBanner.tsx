import type { ReactNode } from "react";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { locationNeed } from "@/lib/locationNeed";
import { Banner } from "../Banner";
import { StateMessage } from "../StateMessage";
import type { Action } from "../ActionButton";

function useLocationNeed(): { text: string; action: Action } | null {
  const { position } = useRuntime();
  const need = useSelect("device", ({ locationAccess }) => locationNeed(locationAccess));
  const onPress = (): Promise<void> => position.repair("while-in-use");
  return need && { text: need.text, action: { label: need.action, onPress } };
}

/** Asks for location over the map. Shows its children when there is nothing to ask. */
export function LocationBanner({ children }: { children?: ReactNode }): ReactNode {
  const need = useLocationNeed();
  return need ? <Banner icon="signal" {...need} /> : children;
}

/** In place of content that can't be had without a position. */
export function PositionWanted(): ReactNode {
  const need = useLocationNeed();
  return need ? (
    <StateMessage
      compact
      icon="signal"
      title="Where are you?"
      advice={need.text}
      action={need.action}
    />
  ) : (
    <StateMessage
      compact
      icon="loading"
      title="Finding your position"
      advice="A clear view of the sky helps."
    />
  );
}
