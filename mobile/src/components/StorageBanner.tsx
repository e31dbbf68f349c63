import type { ReactNode } from "react";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { Banner } from "./Banner";

const TEXT = {
  unreadable: "Some saved data couldn't be read. It has been kept on this phone, untouched.",
  unwritable: "A change couldn't be saved. Free some space, and Elseway will try again.",
  unavailable: "Your saved data couldn't be opened, so changes won't be kept. Restart Elseway.",
};

export function StorageBanner(): ReactNode {
  const { device } = useRuntime().stores;
  const problem = useSelect("device", (state) => state.storageProblem);
  if (!problem) return null;
  return (
    <Banner
      icon="warning"
      text={TEXT[problem]}
      onDismiss={() => device.setState({ storageProblem: null })}
    />
  );
}
