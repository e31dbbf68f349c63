import type { ReactNode } from "react";
import { useGo } from "@/hooks/useGo";
import { Page } from "../Page";
import { StateMessage } from "../StateMessage";

/** Where a link leads to something that isn't on this phone. */
export function Missing({ what, onBack }: { what: string; onBack?(): void }): ReactNode {
  const { back } = useGo();
  return (
    <Page>
      <StateMessage
        icon="overview"
        title={`This ${what} isn't here`}
        advice="It may have been deleted, or the link is out of date."
        action={{ label: "Go back", onPress: onBack ?? back }}
      />
    </Page>
  );
}
