import { shallow } from "zustand/shallow";

/** Returns a function that says whether its arguments differ from those of its last call. */
export function createChangeCheck(): (...values: unknown[]) => boolean {
  let last: unknown[] | null = null;
  return (...values) => {
    const changed = !shallow(last, values);
    last = values;
    return changed;
  };
}
