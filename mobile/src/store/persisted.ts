import type { z } from "zod";
import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Services } from "@/services/types";
import { createPagedStorage, type StorageProblem } from "./pagedStorage";

export interface StoreContext extends Pick<Services, "storage" | "clock" | "newId"> {
  onProblem(problem: StorageProblem): void;
}

export interface PersistedStore<State> extends StoreApi<State> {
  /** Settles when the stored state is in place. Nothing may be set before then. */
  loaded: Promise<void>;
  /** False if something was stored but could not be read, so the state began from its defaults. */
  wasRead(): boolean;
}

interface Definition<Data, Actions> {
  name: string;
  version: number;
  schema: z.ZodType<Data>;
  initial: Data;
  actions(set: (change: Partial<Data>) => void, get: () => Data): Actions;
}

/** A versioned zustand store that is checked against its schema on load. */
export function createPersistedStore<Data extends object, Actions extends object>(
  context: StoreContext,
  { name, version, schema, initial, actions }: Definition<Data, Actions>,
): PersistedStore<Data & Actions> {
  const fields = Object.keys(initial) as (keyof Data)[];
  let read = true;
  function onProblem(problem: StorageProblem): void {
    if (problem !== "unwritable") read = false;
    context.onProblem(problem);
  }

  const store = createStore<Data & Actions>()(
    persist(
      (set, get) => ({
        ...initial,
        ...actions((change) => void set(change as Partial<Data & Actions>), get),
      }),
      {
        name: `elseway.${name}`,
        version,
        storage: createPagedStorage({ ...context, schema, version, onProblem }),
        partialize: (state) =>
          Object.fromEntries(fields.map((field) => [field, state[field]])) as Data,
        skipHydration: true,
      },
    ),
  );
  return Object.assign(store, {
    loaded: Promise.resolve(store.persist.rehydrate()),
    wasRead: () => read,
  });
}
