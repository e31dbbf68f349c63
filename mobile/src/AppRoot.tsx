import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { PhoneScope, type PhoneProps } from "@/components/shell/PhoneScope";

const screens = require.context("../app", true, /\.tsx$/);

/** The phone app, running on whichever services its entry point built the runtime from. */
export function AppRoot(props: PhoneProps): ReactNode {
  return (
    <PhoneScope {...props}>
      <ExpoRoot context={screens} />
    </PhoneScope>
  );
}
