import { useState, type ReactNode } from "react";
import { NOTICES } from "@/data/notices";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { Banner } from "../Banner";

/** The one banner slot of the guidance screen. */
export function NoticeBanner(): ReactNode {
  const { position } = useRuntime();
  const notice = useSelect("guidance", (state) => state.notice);
  const [limitRead, setLimitRead] = useState(false);
  if (!notice) return null;

  if (notice === "foreground-only") {
    if (limitRead) return null;
    const allow = { label: "Allow", onPress: () => position.repair("always") };
    return <Banner {...NOTICES[notice]} action={allow} onDismiss={() => setLimitRead(true)} />;
  }
  const fix = { label: "Turn on", onPress: () => position.repair("while-in-use") };
  return <Banner {...NOTICES[notice]} action={notice.startsWith("location-") ? fix : undefined} />;
}
