import { z } from "zod";
import type { PersistStorage, StorageValue } from "zustand/middleware";
import type { KeyValueStorage } from "@/services/types";

export const PAGE_SIZE = 200;

const headSchema = z.object({
  version: z.int(),
  state: z.record(z.string(), z.unknown()),
  pages: z.record(z.string(), z.array(z.string())),
});

interface Page {
  key: string;
  items: unknown[];
}

export type StorageProblem = "unreadable" | "unwritable";

export interface PagedStorageOptions<Data> {
  storage: KeyValueStorage;
  schema: z.ZodType<Data>;
  version: number;
  newId(): string;
  onProblem(problem: StorageProblem): void;
}

/**
 * Keeps one store under a head key. The full pages of each list go under keys of their own, so no
 * value grows with use. Pages never change and the head is written last, which makes each save
 * atomic. A value that fails its schema is set aside with its pages, and never overwritten.
 */
export function createPagedStorage<Data extends object>({
  storage,
  schema,
  version,
  newId,
  onProblem,
}: PagedStorageOptions<Data>): PersistStorage<Data> {
  let storedPages = new Map<string, Page[]>();
  let writable = false;
  let waiting: Data | null = null;
  let queue = Promise.resolve();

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

    let unused = fresh;
    try {
      for (const { key, items } of fresh) await storage.setItem(key, JSON.stringify(items));
      await storage.setItem(name, JSON.stringify(head));
      const inUse = new Set(Object.values(head.pages).flat());
      unused = [...storedPages.values()].flat().filter(({ key }) => !inUse.has(key));
      storedPages = pagesOf(data, head.pages);
    } finally {
      await Promise.all(unused.map(({ key }) => storage.removeItem(key)));
    }
  }

  return {
    async getItem(name) {
      try {
        const value = await load(name);
        writable = true;
        return value;
      } catch {
        // The data may be sound and only out of reach, so this run must not write over it.
        onProblem("unreadable");
        return null;
      }
    },
    setItem(name, { state }) {
      if (!writable) return onProblem("unwritable");
      waiting = state;
      queue = queue
        .then(() => {
          const latest = waiting;
          waiting = null;
          return latest ? save(name, latest) : undefined;
        })
        .catch(() => onProblem("unwritable"));
      return queue;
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
