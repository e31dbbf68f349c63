import type { ViewProps } from "react-native";

/**
 * Props that keep screen readers and the keyboard out of a covered view. It always has a native
 * view of its own, so that its children are not mounted again when this changes.
 */
export function outOfReach(covered: boolean): ViewProps & { inert: boolean } {
  return { "aria-hidden": covered, inert: covered, collapsable: false };
}
