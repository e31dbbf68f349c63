import { z } from "zod";
import type { PersistStorage, StorageValue } from "zustand/middleware";
import type { Clock, KeyValueStorage, Unsubscribe } from "@/services/types";

const PAGE_SIZE = 200;
const RETRY_MS = 10_000;

const headSchema = z.object({
  version: z.int(),
  state: z.record(z.string(), z.unknown()),
  pages: z.record(z.string(), z.array(z.string())),
});

interface Page {
  key: string;
  items: unknown[];
}

/** A stored value was set aside, a save failed, or storage did not answer at launch. */
export type StorageProblem = "unreadable" | "unwritable" | "unavailable";

export interface PagedStorageOptions<Data> {
  storage: KeyValueStorage;
  clock: Clock;
  schema: z.ZodType<Data>;
  version: number;
  newId(): string;
  onProblem(problem: StorageProblem): void;
}

/**
 * Keeps one store under a head key. The full pages of each list go under keys of their own, so no
 * value grows with use. Pages never change and the head is written last, which makes each save
 * atomic. A value that fails its schema is set aside with its pages, and never overwritten.
 * A save that fails is tried again until it goes through.
 */
export function createPagedStorage<Data extends object>({
  storage,
  clock,
  schema,
  version,
  newId,
  onProblem,
}: PagedStorageOptions<Data>): PersistStorage<Data> {
  let storedPages = new Map<string, Page[]>();
  /** Every page that may be on disk. A write that reports failure may still have landed. */
  const pageKeys = new Set<string>();
  let stopRetry: Unsubscribe | undefined;
  let writable = false;
  let waiting: Data | null = null;
  let queue = Promise.resolve(true);

  async function load(name: string): Promise<StorageValue<Data> | null> {
    const text = await storage.getItem(name);
    if (text === null) return null;
    const head = headSchema.safeParse(parseJson(text)).data;
    const pages = head?.version === version ? await loadPages(head.pages) : null;
    if (head && pages) {
      const whole = { ...head.state };
      for (const [field, list] of pages) {
        whole[field] = [...list.map((page) => page.items), whole[field]].flat();
      }
      const state = schema.safeParse(whole).data;
      if (state) {
        storedPages = pagesOf(state, head.pages);
        for (const key of Object.values(head.pages).flat()) pageKeys.add(key);
        return { state, version };
      }
    }
    await storage.setItem(`${name}.unreadable.${newId()}`, text);
    await storage.removeItem(name);
    onProblem("unreadable");
    return null;
  }

  async function loadPages(keys: Record<string, string[]>): Promise<Map<string, Page[]> | null> {
    const pages = new Map<string, Page[]>();
    for (const [field, list] of Object.entries(keys)) {
      const values = await Promise.all(list.map((key) => storage.getItem(key).then(parseJson)));
      if (!values.every(Array.isArray)) return null;
      pages.set(
        field,
        values.map((items, index) => ({ key: list[index], items })),
      );
    }
    return pages;
  }

  async function save(name: string, data: Data): Promise<void> {
    const head: z.infer<typeof headSchema> = {
      version,
      state: Object.fromEntries(Object.entries(data)),
      pages: {},
    };
    const fresh: Page[] = [];
    for (const [field, list] of Object.entries(data)) {
      if (!Array.isArray(list) || list.length < PAGE_SIZE) continue;
      const count = Math.floor(list.length / PAGE_SIZE);
      head.state[field] = list.slice(count * PAGE_SIZE);
      head.pages[field] = Array.from({ length: count }, (_, index) => {
        const items = pageItems(list, index);
        const stored = storedPages.get(field)?.[index];
        if (stored?.items.every((item, at) => item === items[at])) return stored.key;
        const key = `${name}.page.${newId()}`;
        fresh.push({ key, items });
        return key;
      });
    }

    await writePages(fresh);
    storedPages = pagesOf(data, head.pages);
    await storage.setItem(name, JSON.stringify(head));
    const inUse = new Set(Object.values(head.pages).flat());
    await removePages([...pageKeys].filter((key) => !inUse.has(key)));
  }

  /** Writes all of them or none, so that a full disk is left no fuller. */
  async function writePages(pages: Page[]): Promise<void> {
    try {
      for (const { key, items } of pages) {
        pageKeys.add(key);
        await storage.setItem(key, JSON.stringify(items));
      }
    } catch (error) {
      await removePages(pages.map(({ key }) => key));
      throw error;
    }
  }

  /** A page that can't be removed now goes after the next save. */
  async function removePages(keys: string[]): Promise<void> {
    await Promise.allSettled(
      keys.map((key) => storage.removeItem(key).then(() => pageKeys.delete(key))),
    );
  }

  /** Saves the latest state in its turn, and resolves to whether that worked. */
  function flush(name: string): Promise<boolean> {
    queue = queue.then(async () => {
      const latest = waiting;
      if (!latest) return true;
      waiting = null;
      stopRetry?.();
      try {
        await save(name, latest);
        return true;
      } catch {
        retryLater(name, latest);
        return false;
      }
    });
    return queue;
  }

  function retryLater(name: string, unsaved: Data): void {
    const dueMs = clock.nowMs() + RETRY_MS;
    stopRetry = clock.onTick((nowMs) => {
      if (nowMs < dueMs) return;
      waiting ??= unsaved;
      void flush(name);
    });
  }

  return {
    async getItem(name) {
      try {
        const value = await load(name);
        writable = true;
        return value;
      } catch {
        // The data may be sound and only out of reach, so this run must not write over it.
        onProblem("unavailable");
        return null;
      }
    },
    async setItem(name, { state }) {
      if (!writable) return onProblem("unavailable");
      waiting = state;
      if (!(await flush(name))) onProblem("unwritable");
    },
    removeItem: (name) => storage.removeItem(name),
  };
}

function pageItems(list: unknown[], index: number): unknown[] {
  return list.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE);
}

function pagesOf(data: object, keys: Record<string, string[]>): Map<string, Page[]> {
  return new Map(
    Object.entries(data).map(([field, list]) => [
      field,
      (keys[field] ?? []).map((key, index) => ({ key, items: pageItems(list, index) })),
    ]),
  );
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
}
